import { addDays, billFor, DEFAULT_AFTER_DAYS, duesOf, isShortOfPayoff, rowsOf } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { PayButton } from './PayButton';
import { scheduleStrings } from './strings';

/** What is owed, in a sentence, for a screen that does not lead with that sum. */
export function DuesBanner({ live: { state, calendar } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { status, payoff } = state;
  const { arrears, next } = duesOf(state, calendar);
  if (status === 'repaid' && payoff > 0)
    return <Banner tone="warning" message={t('dues.charge', { payoff })} />;
  if (status === 'repaid') return <Banner tone="success" message={t('dues.repaid')} />;
  if (status === 'default') return <Banner tone="error" message={t('dues.default', { payoff })} />;
  if (arrears > 0)
    return (
      <Banner
        tone="warning"
        message={`${t('dues.arrears', billFor(state, 'arrears', calendar))} ${t('alreadyPaid')}`}
      />
    );
  if (isShortOfPayoff(state)) return null;
  return next && <Banner icon="calendar-clock-outline" message={t('dues.next', next)} />;
}

export function ArrearsBanner({ live: { loan, state, calendar } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const { payBy, defaulted } = state;
  if (!payBy || duesOf(state, calendar).arrears === 0) return null;
  if (defaulted) return <Banner tone="error" message={t('defaulted', { date: defaulted.date })} />;
  const sentences = [
    t('alreadyPaid'),
    loan.lateChargeRate > 0 && t('chargeRuns', { rate: loan.lateChargeRate }),
    t('defaultWarning', { date: addDays(payBy, DEFAULT_AFTER_DAYS) }),
  ];
  return <Banner tone="warning" message={sentences.filter(Boolean).join(' ')} />;
}

export function ShortPayoffBanner({ live: { state } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  if (!isShortOfPayoff(state)) return null;
  return (
    <Banner
      tone="warning"
      message={t('shortPayoff', { date: state.schedule.plan.from, payoff: state.payoff })}
    />
  );
}

/** A charge that is left once the arrears are paid, and that no other sum on the screen includes. */
export function LateChargeBanner({ live: { loan, state, calendar } }: LiveLoanProps): ReactNode {
  const t = useStrings(scheduleStrings);
  const isIncluded = state.repaidAt || duesOf(state, calendar).arrears > 0 || isShortOfPayoff(state);
  if (state.lateCharge === 0 || isIncluded) return null;
  return (
    <Banner
      testID="late-charge"
      tone="warning"
      title={t('chargeOwed', { amount: state.lateCharge })}
      message={t('chargeOwedHint')}
    >
      <PayButton loanId={loan.id} payable="charge" variant="outline" size="sm" title={t('payCharge')} />
    </Banner>
  );
}

/** Says what the money on the loan's account will pay for. */
export function WaitingMoneyBanner({
  live: { state, calendar },
  children,
}: LiveLoanProps & { children?: ReactNode }): ReactNode {
  const t = useStrings(scheduleStrings);
  if (state.waiting === 0) return null;
  const reached = rowsOf(state, calendar).filter(({ covered }) => covered > 0);
  const count = reached.filter(({ toPay }) => toPay === 0).length;
  const partly = reached[count];
  const sentences = [count > 0 && t('waitingCovers', { count }), partly && t('waitingPart', partly)];
  return (
    <Banner
      testID="waiting-money"
      title={t('waiting', { amount: state.waiting })}
      message={sentences.filter(Boolean).join(' ')}
    >
      {children}
    </Banner>
  );
}
