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
function levelPayment({ amount, rate, termMonths }: LoanTerms): Kopecks {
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

function principalRule(terms: LoanTerms): (interest: Kopecks) => Kopecks {
  if (terms.scheduleType === 'bullet') return () => 0;
  if (terms.scheduleType === 'equalPrincipal') return () => proportion(terms.amount, 1, terms.termMonths);
  const level = levelPayment(terms);
  return (interest) => Math.max(level - interest, smallestPrincipalStep(terms.amount));
}

export function buildSchedule(terms: LoanTerms): Installment[] {
  const { amount, rate, termMonths, issuedAt } = terms;
  const planned = principalRule(terms);
  const schedule: Installment[] = [];
  let balance = amount;
  for (let month = 1; month <= termMonths; month++) {
    const dueDate = addMonths(issuedAt, month);
    const interest = interestBetween(balance, rate, schedule.at(-1)?.dueDate ?? issuedAt, dueDate);
    // At high rates a short first month compounds, and level payments would clear the loan before its term.
    const room = balance - (termMonths - month) * smallestPrincipalStep(amount);
    const principal = month === termMonths ? balance : Math.min(planned(interest), room);
    schedule.push({ dueDate, principal, interest });
    balance -= principal;
  }
  return schedule;
}

export const totalOf = (parts: { principal: Kopecks; interest: Kopecks }): Kopecks =>
  parts.principal + parts.interest;
