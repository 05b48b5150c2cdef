import {
  billFor,
  daysBetween,
  duesOf,
  isShortOfPayoff,
  paidByBorrower,
  rowsOf,
  totalOf,
  type Day,
  type Kopecks,
  type Payable,
} from '@lepta/domain';
import {
  commonStrings,
  DividedList,
  Hero,
  LabelValueRow,
  useFormat,
  useStrings,
  type HeroTone,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import type { LiveLoan, LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { PartsList } from './PartsList';
import { PayButton } from './PayButton';
import { scheduleStrings } from './strings';

interface Headline {
  label: string;
  amount: Kopecks;
  caption: string;
  payable?: Payable;
  tone?: HeroTone;
}

function useHeadline({ state, calendar }: LiveLoan): Headline {
  const t = useStrings(scheduleStrings);
  const common = useStrings(commonStrings);
  const { repaidAt, lateCharge, payBy, today } = state;
  const { arrears, next } = duesOf(state, calendar);
  const due = (date: Day): string => (date === today ? t('dueToday') : t('payBy', { payBy: date }));

  if (repaidAt && lateCharge > 0)
    return {
      label: t('part.charge'),
      amount: lateCharge,
      caption: t('chargeLeft', { repaidAt }),
      payable: 'charge',
    };
  if (repaidAt)
    return {
      label: t('repaid'),
      amount: totalOf(paidByBorrower(state)),
      caption: t('repaidCaption', { repaidAt }),
    };
  if (arrears > 0) {
    return {
      label: t(state.status === 'default' ? 'wholeDebt' : 'arrears'),
      amount: billFor(state, 'arrears', calendar).toPay,
      caption: t('lateFor', { days: common('days', { count: daysBetween(payBy ?? today, today) }) }),
      payable: 'arrears',
      tone: state.status === 'default' ? 'error' : 'warning',
    };
  }
  if (isShortOfPayoff(state))
    return {
      label: t('leftToClose'),
      amount: state.payoff,
      caption: t('bill.asOf', { today }),
      payable: 'payoff',
    };
  if (next)
    return { label: t('nextPayment'), amount: next.toPay, caption: due(next.payBy), payable: next.number };
  return { label: t('toPay'), amount: 0, caption: t('allCovered') };
}

function DuesFacts({ live: { state, calendar } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { money } = useFormat();
  if (state.repaidAt) return state.lateCharge === 0 && <PartsList {...paidByBorrower(state)} />;
  if (state.defaulted || isShortOfPayoff(state)) return <PartsList {...billFor(state, 'payoff', calendar)} />;

  const { arrears, next } = duesOf(state, calendar);
  const rows = rowsOf(state, calendar);
  const paid = rows.filter(({ status }) => status === 'paid').length;
  const isCharged = arrears > 0 && state.lateCharge > 0;
  return (
    <DividedList>
      {isCharged && <LabelValueRow label={t('ofWhichCharge')} value={money(state.lateCharge)} />}
      <LabelValueRow label={t('principalLeft')} value={money(state.principalOutstanding)} />
      <LabelValueRow label={t('paidCount')} value={t('outOf', { paid, all: rows.length })} />
      {arrears > 0 && next && (
        <LabelValueRow label={t('thenBy', { payBy: next.payBy })} value={money(next.toPay)} />
      )}
    </DividedList>
  );
}

/** The one sum that matters now: arrears if there are any, and otherwise the next payment. */
export function DuesHero({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { money } = useFormat();
  const { amount, payable, ...texts } = useHeadline(live);
  return (
    <Hero testID="dues" value={money(amount)} {...texts}>
      <DuesFacts live={live} />
      {payable !== undefined && (
        <PayButton loanId={live.loan.id} payable={payable} icon="qrcode" title={t('pay')} />
      )}
    </Hero>
  );
}
