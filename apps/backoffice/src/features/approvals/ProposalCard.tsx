import type { Proposal } from '@lepta/domain';
import { Badge, Banner, Card, Grid, Row, Text, useFailureText, useStrings } from '@lepta/ui';
import { use, type ReactNode } from 'react';
import { announce, CommandButton, listed } from '../../components';
import { useStaff } from '../../hooks';
import { isAboutPayment, ProposedLoanPreview } from '../payments/ProposedPayment';
import { ProposedPayouts } from '../payouts/ProposedPayouts';
import { ProposalChanges, ProposalFacts } from './ProposalDetails';
import { WatchProposalContext } from './ProposalWatch';
import { approvalsStrings } from './strings';
import { useIsOvertaken } from './useIsOvertaken';
import { useProposalWords } from './useProposalWords';

interface ProposalCardProps {
  proposal: Proposal;
  /** Called once the server has answered, whatever became of the proposal. */
  onDecided?: () => void;
}

function Answers({ proposal, overtaken, onDecided }: ProposalCardProps & { overtaken: boolean }): ReactNode {
  const t = useStrings(approvalsStrings);
  const failureText = useFailureText();
  const { titleOf, effectOf } = useProposalWords();
  const watch = use(WatchProposalContext);
  const isOwn = useStaff().id === proposal.proposedBy;
  const refusal = isOwn ? 'takeBack' : 'decline';
  const shared = {
    subject: listed(titleOf(proposal), proposal.subjectName),
    input: () => ({ approvalId: proposal.id }),
    onOpen: () => watch(proposal.id),
  };
  return (
    <Row wrap gap={12}>
      {!isOwn && (
        <CommandButton
          {...shared}
          command="approveProposal"
          title={t('approve')}
          disabled={overtaken}
          message={effectOf(proposal)}
          preview={() =>
            isAboutPayment(proposal) && proposal.after.target?.kind === 'loan' ? (
              <ProposedLoanPreview proposal={proposal} loanId={proposal.after.target.id} />
            ) : (
              <ProposalChanges proposal={proposal} />
            )
          }
          onDone={({ status }) => {
            announce(status === 'approved' ? t('approved') : null);
            onDecided?.();
          }}
        />
      )}
      <CommandButton
        {...shared}
        command="declineProposal"
        variant="danger"
        title={t(`${refusal}.title`)}
        message={t('declineMessage')}
        done={t(`${refusal}.done`)}
        onDone={onDecided}
      />
      {isOwn && !overtaken && <Text color="secondary">{failureText({ reason: 'own-proposal' })}</Text>}
    </Row>
  );
}

/** A proposal that waits. Staff who may not decide it only read it. */
export function ProposalCard({ proposal, onDecided }: ProposalCardProps): ReactNode {
  const t = useStrings(approvalsStrings);
  const { titleOf } = useProposalWords();
  const { mayCall } = useStaff();
  const overtaken = useIsOvertaken(proposal);
  return (
    <Card
      gap={16}
      title={titleOf(proposal)}
      action={
        <Badge
          label={t(overtaken ? 'overtaken' : 'outcome.pending')}
          tone={overtaken ? 'neutral' : 'warning'}
        />
      }
      testID="proposal"
    >
      {overtaken && <Banner tone="warning" message={t('overtakenHint')} />}
      <Grid minWidth={440} gap={20}>
        <ProposalFacts proposal={proposal} />
        <ProposalChanges proposal={proposal} />
      </Grid>
      <ProposedPayouts proposal={proposal} />
      {mayCall(proposal.command) && (
        <Answers proposal={proposal} overtaken={overtaken} onDecided={onDecided} />
      )}
    </Card>
  );
}
