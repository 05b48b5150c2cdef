import { addDays, type Day, type Instant } from '../calendar';
import { basisPoints, divideHalfUp, sum, type Kopecks, type Percent } from '../money';
import type { Cohort, PlatformStats } from './model';

const RATE_WINDOW_DAYS = 30;

/** The window is today and the 29 days before it. */
export const rateWindowStart = (today: Day): Day => addDays(today, 1 - RATE_WINDOW_DAYS);

interface StatsSources {
  /** The loans issued within the window. */
  recent: { rate: Percent; amount: Kopecks }[];
  cohorts: [year: number, cohort: Cohort][];
  investorsCount: number;
}

function weightedRate(loans: StatsSources['recent']): Percent | null {
  if (loans.length === 0) return null;
  const weighted = loans.reduce(
    (total, loan) => total + BigInt(basisPoints(loan.rate)) * BigInt(loan.amount),
    0n,
  );
  return divideHalfUp(weighted, BigInt(sum(loans.map(({ amount }) => amount)))) / 100;
}

/** A figure with no loans behind it is left out, since 0% would be a claim. */
export function platformStats(
  { recent, cohorts, investorsCount }: StatsSources,
  now: Instant,
): PlatformStats {
  const years = cohorts.filter(([, { issued }]) => issued > 0);
  return {
    id: 'stats',
    weightedRate30d: weightedRate(recent),
    loansIssuedTotal: sum(years.map(([, { issued }]) => issued)),
    investorsCount,
    defaultRateByCohort: Object.fromEntries(
      years.map(([year, { defaulted, issued }]) => [year, defaulted / issued]),
    ),
    cohorts: Object.fromEntries(years),
    updatedAt: now,
  };
}
