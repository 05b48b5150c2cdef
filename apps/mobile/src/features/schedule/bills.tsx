import { scheduleOf, useList } from '@lepta/client';
import { billFor, type Day, type IssuedLoan } from '@lepta/domain';
import { Banner, Button, QueryContent, StateCard, useFormat, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BillDetails } from './BillDetails';
import { scheduleStrings } from './strings';

interface BillProps {
  loan: IssuedLoan;
  today: Day;
}

export function DebtBill({ loan, today, payable }: BillProps & { payable: 'arrears' | 'payoff' }): ReactNode {
  const t = useStrings(scheduleStrings);
  const bill = billFor(loan, payable, today);
  if (bill.toPay === 0) return <StateCard state="success" title={t('bill.nothing')} />;
  return (
    <BillDetails loanId={loan.id} bill={bill} label={t('toPay')} caption={t('bill.asOf', { today })}>
      {(payable === 'payoff' || loan.status === 'default') && <Banner message={t('bill.todayOnly')} />}
    </BillDetails>
  );
}

export function InstallmentBill({ loan, today, number }: BillProps & { number: number }): ReactNode {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const { navigate } = useNavigation();
  const schedule = useList(scheduleOf(loan));
  const installment = schedule.data?.find((each) => each.number === number);
  if (!installment)
    return <QueryContent query={schedule}>{() => <StateCard title={t('bill.nothing')} />}</QueryContent>;

  const { status, dueDate, paidAt } = installment;
  if (status === 'paid' || status === 'written_off') {
    return (
      <BillDetails
        loanId={loan.id}
        bill={{ ...installment, covered: 0, toPay: 0 }}
        label={t(`status.${status}`)}
        caption={format.longDay(paidAt ?? dueDate)}
      >
        {status === 'written_off' && loan.status === 'default' && (
          <Banner tone="warning" message={t('bill.writtenOff')}>
            <Button
              size="sm"
              title={t('bill.payDebt')}
              onPress={() => navigate('PaymentDetails', { loanId: loan.id, installment: 'arrears' })}
            />
          </Banner>
        )}
      </BillDetails>
    );
  }
  const bill = billFor(loan, number, today);
  const label = bill.toPay === 0 ? t('status.covered') : t(status === 'late' ? 'status.late' : 'toPay');
  return (
    <BillDetails loanId={loan.id} bill={bill} label={label} caption={t('bill.due', { dueDate })}>
      {bill.owedBefore > 0 && (
        <Banner tone="warning" message={t('bill.owedBefore', { amount: bill.owedBefore })} />
      )}
    </BillDetails>
  );
}
