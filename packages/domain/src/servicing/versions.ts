import { addMonths, type Day } from '../calendar';
import type { Kopecks } from '../money';
import { interestBetween } from './interest';
import { buildSchedule, regularPayment, type Installment, type LoanTerms } from './schedule';
import { smallestPrincipalStep } from './slices';

/** All that one version of a loan's schedule is built from, beside the loan's terms. */
export interface SchedulePlan {
  cause: 'issue' | 'prepayment' | 'short-payoff' | 'restructuring';
  /** The day of the change, from which its interest runs. */
  from: Day;
  principal: Kopecks;
  /** Earlier interest that joins its first installment. */
  carried: Kopecks;
  mostMonths: number;
  interestOnly: number;
  /** For a shorter term: the regular payment that it must not pass. */
  ceiling: Kopecks | null;
  /** For what is left of a last installment that has already fallen due: that due date. */
  dueSince: Day | null;
}

export interface Schedule {
  plan: SchedulePlan;
  regular: Kopecks;
  installments: Installment[];
}

export const planAtIssue = ({ amount, issuedAt, termMonths }: LoanTerms): SchedulePlan => ({
  cause: 'issue',
  from: issuedAt,
  principal: amount,
  carried: 0,
  mostMonths: termMonths,
  interestOnly: 0,
  ceiling: null,
  dueSince: null,
});

export const isSamePlan = (one: SchedulePlan, other: SchedulePlan): boolean =>
  Object.entries(one).every(([field, value]) => other[field as keyof SchedulePlan] === value);

export function monthsPassedBy(issuedAt: Day, date: Day): number {
  let months = 0;
  while (addMonths(issuedAt, months + 1) <= date) months++;
  return months;
}

/** The schedule of a new loan of the principal left, as if issued on the loan's last monthly date. */
export function scheduleFor(loan: LoanTerms, plan: SchedulePlan): Schedule {
  const { from, principal, carried, mostMonths, interestOnly, ceiling, dueSince } = plan;
  if (dueSince)
    return { plan, regular: principal, installments: [{ dueDate: dueSince, principal, interest: carried }] };

  const start = { monthsPassed: monthsPassedBy(loan.issuedAt, from), interestOnly };
  const over = (termMonths: number): LoanTerms => ({ ...loan, amount: principal, termMonths });
  const regularOver = (months: number): Kopecks => regularPayment(over(months - interestOnly));
  const isTooSmall = (each: Installment): boolean =>
    each.principal > 0 && each.principal < smallestPrincipalStep(loan.amount);

  const fewest = loan.scheduleType === 'bullet' ? mostMonths : interestOnly + 1;
  let months = ceiling === null ? mostMonths : fewest;
  while (ceiling !== null && months < mostMonths && regularOver(months) > ceiling) months++;
  let installments = buildSchedule(over(months), start);
  while (months > fewest && installments.some(isTooSmall))
    installments = buildSchedule(over(--months), start);

  const sinceChange = ({ dueDate }: Installment): Kopecks =>
    carried + interestBetween(principal, loan.rate, from, dueDate);
  return {
    plan,
    regular: regularOver(months),
    installments: installments.map((each, index) =>
      index === 0 ? { ...each, interest: sinceChange(each) } : each,
    ),
  };
}
