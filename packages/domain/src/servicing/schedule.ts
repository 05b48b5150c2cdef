import { addMonths, type Day } from '../calendar';
import type { ScheduleType } from '../loans/model';
import { basisPoints, divideHalfUp, proportion, type Kopecks, type Percent } from '../money';
import { interestBetween } from './interest';
import { smallestPrincipalStep } from './slices';

export interface LoanTerms {
  amount: Kopecks;
  rate: Percent;
  termMonths: number;
  issuedAt: Day;
  scheduleType: ScheduleType;
}

export interface Installment {
  dueDate: Day;
  principal: Kopecks;
  interest: Kopecks;
}

/** amount × i × (1 + i)ⁿ / ((1 + i)ⁿ − 1) with i = rate / 12, in whole numbers so every device agrees. */
function levelPayment({ amount, rate, termMonths }: Omit<LoanTerms, 'issuedAt'>): Kopecks {
  const one = 120_000n;
  const monthly = BigInt(basisPoints(rate));
  let grown = 1n;
  let flat = 1n;
  for (let month = 0; month < termMonths; month++) {
    grown *= one + monthly;
    flat *= one;
  }
  return divideHalfUp(BigInt(amount) * monthly * grown, one * (grown - flat));
}

/** What stays the same each month: an annuity's whole payment, or else the principal part. */
export function regularPayment(terms: Omit<LoanTerms, 'issuedAt'>): Kopecks {
  if (terms.scheduleType === 'bullet') return 0;
  return terms.scheduleType === 'annuity'
    ? levelPayment(terms)
    : proportion(terms.amount, 1, terms.termMonths);
}

interface Start {
  /** The schedule runs from this many months after `issuedAt`, whose day of the month it keeps. */
  monthsPassed: number;
  /** How many of its first installments hold no principal. */
  interestOnly: number;
}

const AT_ISSUE: Start = { monthsPassed: 0, interestOnly: 0 };

export function buildSchedule(
  terms: LoanTerms,
  { monthsPassed, interestOnly }: Start = AT_ISSUE,
): Installment[] {
  const { amount, rate, termMonths, issuedAt, scheduleType } = terms;
  const regular = regularPayment({ ...terms, termMonths: termMonths - interestOnly });
  const smallest = smallestPrincipalStep(amount);
  const schedule: Installment[] = [];
  let balance = amount;

  function principalIn(month: number, interest: Kopecks): Kopecks {
    if (month === termMonths) return balance;
    if (month <= interestOnly) return 0;
    const planned = scheduleType === 'annuity' ? Math.max(regular - interest, smallest) : regular;
    // At high rates a short first month compounds, and level payments would clear the loan before its term.
    const room = Math.max(0, balance - (termMonths - month) * smallest);
    return Math.min(planned, room);
  }

  let start = addMonths(issuedAt, monthsPassed);
  for (let month = 1; month <= termMonths; month++) {
    const dueDate = addMonths(issuedAt, monthsPassed + month);
    const interest = interestBetween(balance, rate, start, dueDate);
    const principal = principalIn(month, interest);
    schedule.push({ dueDate, principal, interest });
    balance -= principal;
    start = dueDate;
  }
  return schedule;
}

export const totalOf = (parts: { principal: Kopecks; interest: Kopecks; charge?: Kopecks }): Kopecks =>
  parts.principal + parts.interest + (parts.charge ?? 0);
