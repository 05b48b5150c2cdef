import type { Instant } from '../calendar';
import type { Kopecks, Percent } from '../money';

/** `platform/stats`. */
export interface PlatformStats {
  id: string;
  weightedRate30d: Percent | null;
  loansIssuedTotal: Kopecks;
  investorsCount: number;
  /** Year → defaulted principal outstanding over the total issued that year, as a fraction. */
  defaultRateByCohort: Record<string, number>;
  updatedAt: Instant;
}
