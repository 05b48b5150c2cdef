import { pendingPaymentApprovals } from '@lepta/client';
import { SOLE_ENTRY_LIMIT, type PaymentApproval } from '@lepta/domain';
import { Card, DividedList, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Queue, SecondApproval } from '../../components';
import { RepaymentPreview } from '../loanPreviews/previews';
import { paymentsStrings } from './strings';
import { TargetLink } from './TargetLink';

function ApprovalCard({ approval }: { approval: PaymentApproval }): ReactNode {
  const t = useStrings(paymentsStrings);
  const { money, numericDay, dateTime } = useFormat();
  return (
    <Card title={money(approval.amount)} subtitle={dateTime(approval.createdAt)} gap={16}>
      <DividedList>
        <LabelValueRow label={t('target.label')} value={<TargetLink target={approval.target} />} />
        <LabelValueRow label={t('date')} value={numericDay(approval.date)} />
        <LabelValueRow label={t('number')} value={approval.number} />
        <LabelValueRow label={t('payerAccount')} value={approval.payerAccount} />
        <LabelValueRow label={t('approval.enteredBy')} value={approval.proposedByName} />
      </DividedList>
      <SecondApproval
        of="Payment"
        proposedBy={approval.proposedBy}
        subject={money(approval.amount)}
        input={{ approvalId: approval.id }}
        preview={
          approval.target.kind === 'loan' && (
            <RepaymentPreview loanId={approval.target.id} payment={approval} />
          )
        }
        wording={(key) => t(`approval.${key}`)}
      />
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
