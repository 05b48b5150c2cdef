import type { Instant } from '../calendar';
import type { Kopecks, Percent } from '../money';

/** The loans issued in one calendar year. */
export interface Cohort {
  loansCount: number;
  issued: Kopecks;
  /** The principal still unpaid on those of them that are in default. */
  defaulted: Kopecks;
  /** Those of them that were ever restructured. It is left out when there are none. */
  restructured?: { loansCount: number; issued: Kopecks };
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
  updatedAt: Instant;
}
