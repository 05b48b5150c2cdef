import { useLoanRecords } from '@lepta/client';
import { reviseLoan, type Day, type IssuedLoan, type Kopecks } from '@lepta/domain';
import { Card, DividedList, LabelValueRow, LoanStatusBadge, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks';
import { PaymentForm } from '../payments/PaymentForm';
import { loanFieldStrings, loanStrings } from './strings';

/** What the server will do with the payment, by the same function. */
function Preview({
  loan,
  payment,
}: {
  loan: IssuedLoan;
  payment: { amount: Kopecks; date: Day };
}): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const { money } = useFormat();
  const today = useToday();
  const records = useLoanRecords(loan).data;
  if (!records || payment.date > today || payment.date < loan.issuedAt) return null;
  const events = records.journal.events.concat({ kind: 'payment', ...payment });
  const { state: after, toHolders, toBorrower } = reviseLoan(records, { events }, today);
  const sums: [string, Kopecks][] = [
    [field('principal'), toHolders.principal],
    [field('interest'), toHolders.interest],
    [t('payment.stays'), after.waiting],
    [t('payment.excess'), toBorrower],
  ];
  return (
    <Card gap={4} title={t('payment.preview')} testID="payment-preview">
      <DividedList>
        {sums.map(
          ([label, amount]) =>
            amount > 0 && <LabelValueRow key={label} label={label} value={money(amount)} />,
        )}
        <LabelValueRow label={t('payment.after')} value={<LoanStatusBadge status={after.status} />} />
      </DividedList>
    </Card>
  );
}

export function RepaymentForm({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(loanStrings);
  return (
    <PaymentForm
      to="loan"
      targetId={loan.id}
      subject={loan.companyName}
      title={t(loan.status === 'default' ? 'payment.recovery' : 'payment.repayment')}
      preview={(payment) => <Preview loan={loan} payment={payment} />}
    />
  );
}
