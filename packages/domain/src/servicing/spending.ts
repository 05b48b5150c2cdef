import type { Day } from '../calendar';
import type { Kopecks } from '../money';
import type { PrepaymentEvent } from './events';
import type { RunningDebt } from './runningDebt';
import { totalOf } from './schedule';

/** Money that covers this many percent of the closing principal and interest is taken for a payoff. */
export const NEAR_PAYOFF_PERCENT = 90;

/** A prepayment lowers the principal by at least 1% of the loan. */
export const leastPrepaidPrincipal = (loanAmount: Kopecks): Kopecks => Math.ceil(loanAmount / 100);

const nextTotal = ({ unpaid: [next] }: RunningDebt): Kopecks => (next ? totalOf(next) : 0);

function payCharge(debt: RunningDebt, date: Day, most: Kopecks): void {
  debt.apply('charge', date, { charge: Math.min(most, debt.lateCharge()) });
}

/** Whole installments that have fallen due, oldest first. Returns how many it paid. */
function payInstallments(debt: RunningDebt, date: Day): number {
  let paid = 0;
  for (const installment of debt.dueOn(date)) {
    if (totalOf(installment) > debt.waiting) break;
    debt.apply('installment', date, installment);
    debt.unpaid.shift();
    paid++;
  }
  return paid;
}

function close(debt: RunningDebt, date: Day): void {
  debt.repaidAt ??= date;
  payCharge(debt, date, debt.waiting);
  debt.excess += debt.waiting;
  debt.waiting = 0;
}

/** Pays the interest and then principal, and reschedules the rest. */
function payEarly(
  debt: RunningDebt,
  date: Day,
  cause: 'prepayment' | 'short-payoff',
  { amount, reduce }: Pick<PrepaymentEvent, 'amount' | 'reduce'>,
): void {
  const owed = debt.interestOn(date);
  const interest = Math.min(amount, owed);
  debt.apply('prepayment', date, { principal: amount - interest, interest });

  const { plan, regular, installments } = debt.schedule;
  const monthsPaid = installments.length - debt.unpaid.length;
  debt.reschedule({
    cause,
    from: date,
    carried: owed - interest,
    mostMonths: debt.unpaid.length,
    interestOnly: Math.max(0, plan.interestOnly - monthsPaid),
    ceiling: reduce === 'term' ? regular : null,
    dueSince: debt.dueOn(date)[0]?.dueDate ?? null,
  });
}

function serveRequests(debt: RunningDebt, date: Day): void {
  if (debt.waiting === nextTotal(debt)) return;
  const least = leastPrepaidPrincipal(debt.terms.amount);
  const request = debt.requests.find(
    ({ amount }) => amount <= debt.waiting && amount - debt.interestOn(date) >= least,
  );
  if (!request) return;
  payEarly(debt, date, 'prepayment', request);
  debt.requests = debt.requests.filter((other) => other !== request);
  serveRequests(debt, date);
}

function spendOnSchedule(debt: RunningDebt, date: Day, payments: readonly Kopecks[]): void {
  const closingDebt = (): Kopecks => debt.principal + debt.interestOn(date);
  const paid = payInstallments(debt, date);
  if (debt.waiting >= closingDebt()) {
    debt.apply('payoff', date, { principal: debt.principal, interest: debt.interestOn(date) });
    debt.unpaid = [];
    return close(debt, date);
  }

  const nothingIsDue = debt.dueOn(date).length === 0;
  if (nothingIsDue) {
    const next = nextTotal(debt);
    if (paid > 0) payCharge(debt, date, debt.waiting >= next ? debt.waiting - next : debt.waiting);
    else if ([...payments, debt.waiting].includes(debt.lateCharge())) payCharge(debt, date, debt.waiting);
    serveRequests(debt, date);
    // What is left after installments and prepayments may be just the charge.
    if (debt.waiting === debt.lateCharge()) payCharge(debt, date, debt.waiting);
  }

  const isNearPayoff = debt.waiting * 100 >= closingDebt() * NEAR_PAYOFF_PERCENT;
  if (isNearPayoff && (nothingIsDue || debt.unpaid.length === 1))
    payEarly(debt, date, 'short-payoff', { amount: debt.waiting, reduce: 'term' });
}

/**
 * Spends the money waiting at the end of a day, which holds that day's `payments`. It must leave nothing that a
 * day with no event would spend, since the replay skips such days.
 */
export function spend(debt: RunningDebt, date: Day, payments: readonly Kopecks[] = []): void {
  const { defaulted, waiting } = debt;
  if (debt.repaidAt) return close(debt, date);
  if (!defaulted) return spendOnSchedule(debt, date, payments);
  if (waiting === 0) return;

  const owed = debt.interestOn(date);
  const principal = Math.min(waiting, debt.principal);
  const interest = Math.min(waiting - principal, owed);
  debt.apply('recovery', date, { principal, interest });
  debt.defaulted = { ...defaulted, interest: owed - interest, interestFrom: date };
  if (debt.principal === 0 && interest === owed) close(debt, date);
}
