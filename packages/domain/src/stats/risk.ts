import { sum, type Kopecks } from '../money';
import {
  COHORT_PARTS,
  COMPARED_AGES,
  type Cohort,
  type CohortPart,
  type LendingHistory,
  type PlatformStats,
  type RatingRecord,
} from './model';

/** Loans are young until this many percent of their principal is repaid or in default. */
export const MATURE_PERCENT = 80;

/** A default rate with what must stand beside it. In percent; null is not known. */
export interface DefaultFigures {
  defaulted: number;
  overdue: number | null;
  young: boolean | null;
}

const isYoung = (open: Kopecks, issued: Kopecks): boolean => open > issued / (100 / (100 - MATURE_PERCENT));

export function cohortFigures({ issued, defaulted, parts }: Cohort): DefaultFigures {
  return {
    defaulted: (100 * defaulted) / issued,
    overdue: parts ? (100 * parts.overdue.principal) / issued : null,
    young: parts ? isYoung(issued - parts.repaid.principal - defaulted, issued) : null,
  };
}

/** The latest cohort that is not young, or else the oldest: a young one's default rate would flatter. */
export function openingYear({ cohorts }: Pick<PlatformStats, 'cohorts'>): string | undefined {
  const years = Object.entries(cohorts);
  return (years.findLast(([, cohort]) => cohortFigures(cohort).young === false) ?? years[0])?.[0];
}

/** The ages that half of a cohort's loans have reached. Past them, a few early loans would speak for all. */
export const agesReached = (
  { loansCount }: Pick<Cohort, 'loansCount'>,
  points: LendingHistory['byAge'][string] = {},
): number[] => COMPARED_AGES.filter((age) => 2 * (points[age]?.loansCount ?? 0) >= loansCount);

/** Hardly a loan can default sooner. */
const FIRST_TELLING_AGE = 6;

/** The greatest telling age that most of the latest cohort has reached. */
export const openingAge = (
  cohorts: PlatformStats['cohorts'],
  byAge: LendingHistory['byAge'],
): number | undefined =>
  Object.entries(cohorts)
    .flatMap(([year, cohort]) => agesReached(cohort, byAge[year]))
    .findLast((age) => age >= FIRST_TELLING_AGE);

/** Percentages to one decimal that add up to 100. Overdue and defaulted, which also stand alone, give way last. */
export function cohortShares(parts: NonNullable<Cohort['parts']>): Record<CohortPart, number> {
  const issued = sum(COHORT_PARTS.map((part) => parts[part].principal));
  const shares = COHORT_PARTS.map((part) => {
    const tenths = (1000 * parts[part].principal) / issued;
    const rest = tenths % 1;
    const pull = part === 'overdue' || part === 'defaulted' ? 2 * Math.round(rest) - 1 : 0;
    return { part, tenths: Math.floor(tenths), claim: rest > 0 ? rest + pull : -1 };
  }).sort((one, other) => other.claim - one.claim);
  const spare = 1000 - sum(shares.map(({ tenths }) => tenths));
  return Object.fromEntries(
    shares.map(({ part, tenths }, place) => [part, (tenths + Number(place < spare)) / 10]),
  ) as Record<CohortPart, number>;
}

/** In percent. Null has no loans behind it. */
export interface RatingFigures extends DefaultFigures {
  rate: number;
  recovered: number | null;
  /** A year, and not compounded, so loans that were paid on time leave exactly their rate. */
  afterLosses: number | null;
  /** The rate of the loans behind `afterLosses`. They are the older ones, so it differs from `rate`. */
  beforeLosses: number | null;
}

export function ratingFigures(record: RatingRecord): RatingFigures {
  const { issued, defaulted, overdue } = record;
  const { interest, promised, losses, kopeckYears } = record.seasoned;
  return {
    rate: (100 * record.yearlyInterest) / issued,
    defaulted: (100 * defaulted.principal) / issued,
    overdue: (100 * overdue.principal) / issued,
    young: isYoung(record.open, issued),
    recovered: defaulted.principal > 0 ? (100 * record.recovered) / defaulted.principal : null,
    afterLosses: kopeckYears > 0 ? Math.max(-100, (100 * (interest - losses)) / kopeckYears) : null,
    beforeLosses: kopeckYears > 0 ? (100 * promised) / kopeckYears : null,
  };
}
