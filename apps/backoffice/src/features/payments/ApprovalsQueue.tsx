import { pendingPaymentApprovals } from '@lepta/client';
import { SOLE_ENTRY_LIMIT, type PaymentApproval } from '@lepta/domain';
import { Banner, Card, Fact, Row, Ruled, useFailureText, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, Queue } from '../../components';
import { useStaff } from '../../hooks';
import { paymentsStrings } from './strings';
import { TargetLink } from './TargetLink';

function ApprovalCard({ approval }: { approval: PaymentApproval }): ReactNode {
  const t = useStrings(paymentsStrings);
  const failureText = useFailureText();
  const { money, numericDay, dateTime } = useFormat();
  const isOwn = useStaff().id === approval.proposedBy;
  const decision = { subject: money(approval.amount), input: () => ({ approvalId: approval.id }) };
  return (
    <Card title={money(approval.amount)} subtitle={dateTime(approval.createdAt)} gap={16}>
      <Ruled>
        <Fact label={t('target.label')} value={<TargetLink target={approval.target} />} />
        <Fact label={t('date')} value={numericDay(approval.date)} />
        <Fact label={t('number')} value={approval.number} />
        <Fact label={t('payerAccount')} value={approval.payerAccount} />
        <Fact label={t('approval.enteredBy')} value={approval.proposedByName} />
      </Ruled>
      {isOwn && <Banner message={failureText({ reason: 'own-proposal' })} />}
      <Row wrap>
        <CommandButton
          {...decision}
          command="approvePayment"
          title={t('approval.approve')}
          disabled={isOwn}
          message={t('approval.approveMessage')}
          done={t('entry.credited')}
        />
        <CommandButton
          {...decision}
          command="declinePayment"
          title={t('approval.decline')}
          variant="danger"
          message={t('approval.declineMessage')}
          done={t('approval.declined')}
        />
      </Row>
    </Card>
  );
}

export function ApprovalsQueue(): ReactNode {
  const t = useStrings(paymentsStrings);
  const { money } = useFormat();
  return (
    <Queue
      label={t('view.approvals')}
      list={pendingPaymentApprovals()}
      row={({ target, proposedByName, amount }) => ({
        title: target.name || t('target.operator'),
        caption: proposedByName,
        value: money(amount),
      })}
      empty={{
        state: 'success',
        title: t('approval.empty'),
        hint: t('approval.emptyHint', { limit: SOLE_ENTRY_LIMIT }),
      }}
    >
      {(approval) => <ApprovalCard approval={approval} />}
    </Queue>
  );
}
