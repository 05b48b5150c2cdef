import { rubles } from '../money';

export const LOAN_LIMITS = {
  amount: { min: rubles(500_000), max: rubles(30_000_000) },
  termMonths: { min: 3, max: 36, usual: 12 },
  rate: { min: 1, max: 99, usual: 24 },
  fundraisingDays: { max: 60, usual: 14 },
  textLength: 500,
  answerLength: 2000,
  memoLength: 5000,
  questions: 20,
  yearsInBusiness: 200,
  applicationsADay: 25,
} as const;

/** Terms that take a borrower's debt past this need a second member of staff. */
export const SOLE_DEBT_LIMIT = rubles(5_000_000);
