import type { Loan } from '@lepta/domain';

/** What a decision on an application rests on. */
export function termsSeen(loan: Loan): Partial<Loan> {
  const { rating, rate, scheduleType, collateralNote, financials, termsAcceptedAt } = loan;
  return { rating, rate, scheduleType, collateralNote, financials, termsAcceptedAt };
}
