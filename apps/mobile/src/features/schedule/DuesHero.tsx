import {
  daysOverdue,
  debtOn,
  duesOf,
  type Day,
  type IssuedLoan,
  type Kopecks,
  type Payable,
} from '@lepta/domain';
import { Button, commonStrings, DividedList, Hero, LabelValueRow, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { scheduleStrings } from './strings';

interface Headline {
  label: string;
  amount: Kopecks;
  caption: string;
  payable?: Payable;
}

/** The one sum that matters now: arrears if there are any, and otherwise the next payment. */
export function DuesHero({ loan, today }: { loan: IssuedLoan; today: Day }): ReactNode {
  const t = useStrings(scheduleStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { navigate } = useNavigation();
  const { arrears, next } = duesOf(loan, today);
  const { repaidAt, interestPaid, paidInstallments } = loan.servicing;
  const due = (dueDate: Day): string => (dueDate === today ? t('dueToday') : t('dueBy', { dueDate }));

  function headline(): Headline {
    if (repaidAt)
      return {
        label: t('repaid'),
        amount: loan.amount + interestPaid,
        caption: t('repaidCaption', { repaidAt }),
      };
    if (arrears > 0) {
      const caption = t('lateFor', { days: common('days', { count: daysOverdue(loan, today) }) });
      return {
        label: t(loan.status === 'default' ? 'wholeDebt' : 'arrears'),
        amount: arrears,
        caption,
        payable: 'arrears',
      };
    }
    if (next)
      return {
        label: t('nextPayment'),
        amount: next.toPay,
        caption: due(next.dueDate),
        payable: next.number,
      };
    return { label: t('toPay'), amount: 0, caption: t('allCovered') };
  }

  const { amount, payable, ...texts } = headline();
  return (
    <Hero testID="dues" value={format.money(amount)} {...texts}>
      <DividedList>
        <LabelValueRow label={t('principalLeft')} value={format.money(loan.principalOutstanding)} />
        {loan.status === 'default' && (
          <LabelValueRow label={t('bill.interest')} value={format.money(debtOn(loan, today).interest)} />
        )}
        <LabelValueRow
          label={t('paidCount')}
          value={t('outOf', { paid: paidInstallments, all: loan.termMonths })}
        />
        {arrears > 0 && next && (
          <LabelValueRow label={`${t('then')} ${due(next.dueDate)}`} value={format.money(next.toPay)} />
        )}
      </DividedList>
      {payable !== undefined && (
        <Button
          icon="qrcode"
          title={t('pay')}
          onPress={() => navigate('PaymentDetails', { loanId: loan.id, installment: payable })}
        />
      )}
    </Hero>
  );
}
