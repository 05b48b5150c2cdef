import type { Loan } from '@lepta/domain';

/** What a decision on an application rests on. */
export function termsSeen(loan: Loan): Partial<Loan> {
  const { amount, termMonths, rating, rate, scheduleType, collateralNote, financials, termsAcceptedAt } =
    loan;
  return { amount, termMonths, rating, rate, scheduleType, collateralNote, financials, termsAcceptedAt };
}
