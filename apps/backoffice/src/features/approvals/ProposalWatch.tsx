import { proposalById, useDocument } from '@lepta/client';
import { Banner, useStrings } from '@lepta/ui';
import { createContext, useState, type ReactNode } from 'react';
import { listed } from '../../components';
import { useStaff } from '../../hooks';
import { outcomeOf } from './proposals';
import { approvalsStrings } from './strings';
import { useProposalWords } from './useProposalWords';

export const WatchProposalContext = createContext<(approvalId: string) => void>(() => {});

/** A decided proposal leaves the screen with its open dialog. If a colleague decided it, this says so. */
export function ProposalWatch({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(approvalsStrings);
  const { titleOf } = useProposalWords();
  const staff = useStaff();
  const [openedId, setOpenedId] = useState<string>();
  const opened = useDocument(openedId ? proposalById(openedId) : null).data;
  return (
    <WatchProposalContext value={setOpenedId}>
      {opened && opened.status !== 'pending' && opened.decidedBy !== staff.id && (
        <Banner
          testID="closed-meanwhile"
          tone="warning"
          title={t('closedMeanwhile')}
          message={listed(
            titleOf(opened),
            opened.subjectName,
            t(`outcome.${outcomeOf(opened)}`),
            opened.decidedByName,
          )}
        />
      )}
      {children}
    </WatchProposalContext>
  );
}
