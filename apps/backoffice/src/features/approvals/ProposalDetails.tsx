import type { Proposal, SecondedCommand } from '@lepta/domain';
import { Banner, DividedList, LabelValueRow, Stack, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ChangesTable, Link, listed } from '../../components';
import { isAboutPayment, ProposedPayment } from '../payments/ProposedPayment';
import { PROPOSALS } from './proposals';
import { approvalsStrings } from './strings';
import { useProposalWords } from './useProposalWords';

interface ProposalProps {
  proposal: Proposal;
}

export function SubjectLink({ proposal: { command, subjectId, subjectName } }: ProposalProps): ReactNode {
  return <Link to={PROPOSALS[command].page(subjectId)}>{subjectName}</Link>;
}

export function ProposalChanges({
  proposal: { command, before, after, createdAt },
}: ProposalProps): ReactNode {
  const t = useStrings(approvalsStrings);
  const { changesOf } = useProposalWords();
  return <ChangesTable label={t('asOf', { date: createdAt })} changes={changesOf(command, before, after)} />;
}

/** Who proposed what, when and why, and who decided. */
export function ProposalFacts({ proposal }: ProposalProps): ReactNode {
  const t = useStrings(approvalsStrings);
  const { dateTime } = useFormat();
  const { inputOf } = useProposalWords();
  const { proposedByName, createdAt, decidedByName, decidedAt } = proposal;
  return (
    <Stack gap={4}>
      {isAboutPayment(proposal) && <ProposedPayment proposal={proposal} />}
      <DividedList>
        <LabelValueRow label={t('about')} value={<SubjectLink proposal={proposal} />} />
        {inputOf<SecondedCommand>(proposal).map((fact) => (
          <LabelValueRow key={fact.label} {...fact} />
        ))}
        <LabelValueRow label={t('proposedBy')} value={listed(proposedByName, dateTime(createdAt))} />
        {decidedAt !== null && (
          <LabelValueRow label={t('closedBy')} value={listed(decidedByName, dateTime(decidedAt))} />
        )}
      </DividedList>
    </Stack>
  );
}

export function LapsedBanner({ proposal, children }: ProposalProps & { children?: ReactNode }): ReactNode {
  const t = useStrings(approvalsStrings);
  const what = useProposalWords().titleOf(proposal);
  return (
    <Banner tone="warning" title={t('lapsed', { what })} message={t('lapsedHint')} testID="lapsed">
      {children}
    </Banner>
  );
}
