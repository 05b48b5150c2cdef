import { applyPayment, type Day, type IssuedLoan, type Kopecks } from '@lepta/domain';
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
  if (payment.date > today || payment.date < loan.issuedAt) return null;
  const { loan: after, installments, principal, interest, excess } = applyPayment(loan, payment, today);
  const sums: [string, Kopecks][] = [
    [field('principal'), principal],
    [field('interest'), interest],
    [t('payment.stays'), after.servicing.waiting],
    [t('payment.excess'), excess],
  ];
  return (
    <Card gap={4} title={t('payment.preview')} testID="payment-preview">
      <DividedList>
        {installments.length > 0 && (
          <LabelValueRow label={t('payment.installments')} value={installments.length} />
        )}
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
