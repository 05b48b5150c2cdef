import { pendingProposals, proposalById, useDocument } from '@lepta/client';
import type { Proposal } from '@lepta/domain';
import { Badge, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { listed, Page, Queue, SectionTabs } from '../../components';
import { DecisionsTable } from './DecisionsTable';
import { ProposalCard } from './ProposalCard';
import { LapsedBanner, SubjectLink } from './ProposalDetails';
import { outcomeOf } from './proposals';
import { approvalsStrings } from './strings';
import { useDecidable, usePendingCount } from './useDecidable';
import { useIsOvertaken } from './useIsOvertaken';
import { useProposalWords } from './useProposalWords';

function OvertakenBadge({ proposal }: { proposal: Proposal }): ReactNode {
  const t = useStrings(approvalsStrings);
  return useIsOvertaken(proposal) && <Badge label={t('overtaken')} tone="neutral" />;
}

function PendingQueue(): ReactNode {
  const t = useStrings(approvalsStrings);
  const { day } = useFormat();
  const { titleOf } = useProposalWords();
  // A proposal that lapses leaves the queue just as an approved one does, so the difference must be said.
  const [decidedId, setDecidedId] = useState<string>();
  const decided = useDocument(decidedId ? proposalById(decidedId) : null).data;
  return (
    <>
      {decided?.status === 'lapsed' && (
        <LapsedBanner proposal={decided}>
          <SubjectLink proposal={decided} />
        </LapsedBanner>
      )}
      <Queue
        label={t('view.pending')}
        list={pendingProposals(useDecidable())}
        row={(proposal) => ({
          title: proposal.subjectName,
          caption: listed(titleOf(proposal), proposal.proposedByName),
          value: <OvertakenBadge proposal={proposal} />,
          valueCaption: day(proposal.createdAt),
        })}
        empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
        decidedBy={['approveProposal', 'declineProposal']}
        fate={(proposal) => ({
          message: listed(titleOf(proposal), t(`outcome.${outcomeOf(proposal)}`), proposal.decidedByName),
          record: ['Approvals', { view: 'decided', decision: proposal.id }],
        })}
      >
        {(proposal) => <ProposalCard proposal={proposal} onDecided={() => setDecidedId(proposal.id)} />}
      </Queue>
    </>
  );
}

export function ApprovalsScreen(): ReactNode {
  const t = useStrings(approvalsStrings);
  return (
    <Page subtitle={t('subtitle')}>
      <SectionTabs
        views={[
          { value: 'pending', label: t('view.pending'), count: usePendingCount(), content: <PendingQueue /> },
          { value: 'decided', label: t('view.decided'), content: <DecisionsTable /> },
        ]}
      />
    </Page>
  );
}
