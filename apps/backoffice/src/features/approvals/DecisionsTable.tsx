import { decidedProposals, proposalById, useDocument } from '@lepta/client';
import type { Proposal } from '@lepta/domain';
import { Badge, Sheet, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PagedTable } from '../../components';
import { useUrlText } from '../../hooks';
import { LapsedBanner, ProposalChanges, ProposalFacts, SubjectLink } from './ProposalDetails';
import { outcomeOf } from './proposals';
import { approvalsStrings } from './strings';
import { useDecidable } from './useDecidable';
import { useProposalWords } from './useProposalWords';

const TONES = {
  pending: 'warning',
  approved: 'success',
  declined: 'error',
  takenBack: 'neutral',
  lapsed: 'warning',
} as const;

export function DecisionsTable(): ReactNode {
  const t = useStrings(approvalsStrings);
  const { dateTime } = useFormat();
  const { titleOf } = useProposalWords();
  const [openedId, open] = useUrlText('decision');
  const opened = useDocument(openedId ? proposalById(openedId) : null).data;
  const outcome = (proposal: Proposal): string => t(`outcome.${outcomeOf(proposal)}`);
  return (
    <>
      <PagedTable
        label={t('view.decided')}
        list={decidedProposals(useDecidable())}
        csvName="decisions"
        empty={{ title: t('noDecisions') }}
        onOpen={({ id }) => open(id)}
        columns={[
          { title: t('what'), value: titleOf },
          {
            title: t('about'),
            value: ({ subjectName }) => subjectName,
            cell: (proposal) => <SubjectLink proposal={proposal} />,
          },
          {
            title: t('result'),
            value: outcome,
            cell: (proposal) => <Badge label={outcome(proposal)} tone={TONES[outcomeOf(proposal)]} />,
          },
          { title: t('proposedBy'), value: ({ proposedByName }) => proposedByName },
          { title: t('closedBy'), value: ({ decidedByName }) => decidedByName },
          { title: t('when'), kind: 'code', value: ({ decidedAt }) => decidedAt && dateTime(decidedAt) },
        ]}
      />
      {opened && (
        <Sheet visible title={titleOf(opened)} subtitle={outcome(opened)} onClose={() => open(null)}>
          {opened.status === 'lapsed' && <LapsedBanner proposal={opened} />}
          <ProposalFacts proposal={opened} />
          <ProposalChanges proposal={opened} />
        </Sheet>
      )}
    </>
  );
}
