import type { Instant } from '../calendar';
import type { MacroRating } from '../loans/model';
import type { Kopecks, Percent } from '../money';

/** A sum, and how many loans are behind it. */
export interface LoansPart {
  loansCount: number;
  principal: Kopecks;
}

export const COHORT_PARTS = ['repaid', 'current', 'restructured', 'overdue', 'defaulted'] as const;
export type CohortPart = (typeof COHORT_PARTS)[number];

/** The loans issued in one calendar year. */
export interface Cohort {
  loansCount: number;
  issued: Kopecks;
  /** The principal still unpaid on those of them that are in default. */
  defaulted: Kopecks;
  /** Those of them that were ever restructured. It is left out when there are none. */
  restructured?: { loansCount: number; issued: Kopecks };
  /**
   * Where `issued` is now. `repaid` is all principal that has come back, and counts the loans repaid in full.
   * Statistics saved by an earlier release have none.
   */
  parts?: Record<CohortPart, LoansPart>;
}

/** The months since issue at which cohorts are compared. The longest loan can default in its 40th. */
export const COMPARED_AGES: readonly number[] = [3, 6, 9, 12, 18, 24, 30, 36, 42];

/** A cohort's loans that have reached an age, and those of them that had defaulted by it, recovered or not. */
export interface DefaultsAtAge {
  loansCount: number;
  issued: Kopecks;
  defaultsCount: number;
  /** As it stood on the day of each default. */
  defaulted: Kopecks;
}

/** All the loans ever issued with one macro rating. */
export interface RatingRecord {
  loansCount: number;
  issued: Kopecks;
  /** Σ(rate × amount). */
  yearlyInterest: Kopecks;
  /** Principal that is neither repaid nor in default. */
  open: Kopecks;
  overdue: LoansPart;
  /** As it stood on the day of each default, recovered or not. */
  defaulted: LoansPart;
  /** Of that principal. */
  recovered: Kopecks;
  /** The loans that are a year old, or whose term has ended. */
  seasoned: {
    loansCount: number;
    interest: Kopecks;
    /** The interest that their rates give on `kopeckYears`. */
    promised: Kopecks;
    losses: Kopecks;
    /** Principal × the years for which it was lent. */
    kopeckYears: number;
  };
}

export interface LendingHistory {
  /** Year of issue → months since issue. An age that no loan has reached is absent. */
  byAge: Record<string, Record<string, DefaultsAtAge>>;
  byRating: Partial<Record<MacroRating, RatingRecord>>;
}

/** `platform/stats`. */
export interface PlatformStats {
  id: string;
  weightedRate30d: Percent | null;
  loansIssuedTotal: Kopecks;
  investorsCount: number;
  /** Year → defaulted principal outstanding over the total issued that year, as a fraction. */
  defaultRateByCohort: Record<string, number>;
  /** Year → the sums behind its default rate. */
  cohorts: Record<string, Cohort>;
  /** Absent until every loan has been read once. `readAt` is when its oldest part was. */
  history?: LendingHistory & { readAt: Instant };
  updatedAt: Instant;
}
