import {
  billFor,
  interestSavedByPayoff,
  rowsOf,
  type Bill,
  type Payable,
  type ScheduleRow,
} from '@lepta/domain';
import { Banner, StateCard, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { BillDetails } from './BillDetails';
import { PayButton } from './PayButton';
import { scheduleStrings } from './strings';

function OwedBeforeBanner({ bill: { owedBefore } }: { bill: Bill }): ReactNode {
  const t = useStrings(scheduleStrings);
  return owedBefore > 0 && <Banner tone="warning" message={t('bill.owedBefore', { amount: owedBefore })} />;
}

export function DebtBill({
  live,
  payable,
}: LiveLoanProps & { payable: Exclude<Payable, number> }): ReactNode {
  const t = useStrings(scheduleStrings);
  const { loan, state, calendar } = live;
  const bill = billFor(state, payable, calendar);
  if (bill.toPay === 0) return <StateCard state="success" title={t('bill.nothing')} />;

  const bearsInterest = !state.repaidAt && (payable === 'payoff' || state.status === 'default');
  const bearsCharge = payable === 'arrears' && state.unpaid.length > 0 && loan.lateChargeRate > 0;
  const saved = payable === 'payoff' ? interestSavedByPayoff(state) : 0;
  return (
    <BillDetails
      loanId={loan.id}
      bill={bill}
      label={t('toPay')}
      caption={t('bill.asOf', { today: state.today })}
    >
      {saved > 0 && <Banner tone="success" message={t('bill.saves', { saved })} />}
      {bearsInterest && <Banner message={t('bill.todayOnly')} />}
      {bearsCharge && <Banner message={t('bill.chargeGrows')} />}
      <OwedBeforeBanner bill={bill} />
    </BillDetails>
  );
}

function SettledRow({ live: { loan, state }, row }: LiveLoanProps & { row: ScheduleRow }): ReactNode {
  const t = useStrings(scheduleStrings);
  const format = useFormat();
  const { kind, status, dueDate, paidAt } = row;
  return (
    <BillDetails
      loanId={loan.id}
      bill={row}
      label={t(kind === 'installment' ? `status.${status}` : `early.${kind}`)}
      caption={format.longDay(paidAt ?? dueDate)}
    >
      {status === 'written_off' && state.status === 'default' && (
        <Banner tone="warning" message={t('bill.writtenOff')}>
          <PayButton loanId={loan.id} payable="arrears" size="sm" title={t('bill.payDebt')} />
        </Banner>
      )}
    </BillDetails>
  );
}

export function InstallmentBill({ live, number }: LiveLoanProps & { number: number }): ReactNode {
  const t = useStrings(scheduleStrings);
  const { loan, state, calendar } = live;
  const rows = rowsOf(state, calendar);
  const row = rows.find((each) => each.number === number);
  if (!row) return <StateCard title={t('bill.noSuchPayment')} />;
  const { status, dueDate, payBy } = row;
  if (status === 'paid' || status === 'written_off') return <SettledRow live={live} row={row} />;
  // The only late installment is all of the arrears, and those have one price, with the late charge.
  if (status === 'late' && rows.filter((each) => each.status === 'late').length === 1)
    return <DebtBill live={live} payable="arrears" />;

  const bill = billFor(state, number, calendar);
  const label = bill.toPay === 0 ? t('status.covered') : t(status === 'late' ? 'status.late' : 'toPay');
  return (
    <BillDetails loanId={loan.id} bill={bill} label={label} caption={t('bill.payBy', { payBy })}>
      {payBy !== dueDate && <Banner message={t('bill.dayOff', { dueDate })} />}
      <OwedBeforeBanner bill={bill} />
    </BillDetails>
  );
}
