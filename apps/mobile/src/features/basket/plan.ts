import {
  legId,
  MIN_INVESTMENT,
  MINUTE,
  type BasketPlan,
  type Instant,
  type Kopecks,
  type PlannedLeg,
} from '@lepta/domain';

const FRESH_FOR = 15 * MINUTE;

export interface DatedPlan extends BasketPlan {
  madeAt: Instant;
}

export type Staleness = 'balance' | 'limit' | 'age';

/** Why a plan must be made again before it is confirmed, if it must. */
export function staleness(
  plan: DatedPlan,
  available: Kopecks,
  now: Instant,
  limitLeft: Kopecks | null = null,
): Staleness | null {
  const toppedUp = plan.unplaced.some(
    (part) => part.cause === 'insufficient-balance' && available >= part.available + MIN_INVESTMENT,
  );
  if (plan.total > available || toppedUp) return 'balance';
  if (limitLeft !== null && plan.total > limitLeft) return 'limit';
  return now - plan.madeAt > FRESH_FOR ? 'age' : null;
}

export interface PlanRow {
  id: string;
  leg: PlannedLeg;
  kept: boolean;
}

/** A dropped leg keeps its place in the list, so that no row moves under the finger. */
export function planRows(legs: readonly PlannedLeg[], dropped: readonly PlannedLeg[]): PlanRow[] {
  const droppedIds = new Set(dropped.map(legId));
  return [...legs.filter((leg) => !droppedIds.has(legId(leg))), ...dropped]
    .map((leg) => ({ id: legId(leg), leg, kept: !droppedIds.has(legId(leg)) }))
    .sort((a, b) => b.leg.rate - a.leg.rate || (a.id < b.id ? -1 : 1));
}
