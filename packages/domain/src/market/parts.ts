import { MIN_INVESTMENT } from '../investing/limits';
import { sum, type Kopecks } from '../money';
import type { Claim, Position, Sale } from '../portfolio/model';
import { buyPosition, principalRepaid, sellPart, sellPosition } from '../portfolio/position';
import { principalShare } from '../servicing/holders';
import { NARROWEST_SLICE, type Slice } from '../servicing/slices';
import type { Schedule } from '../servicing/versions';

/** The last whole number up to `to` that passes a test, which `from` passes. */
export function lastThat(passes: (value: number) => boolean, from: number, to: number): number {
  let [low, high] = [from, Math.floor(to)];
  if (passes(high)) return high;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (passes(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** The principal that all the holders of a claim's loan have still to be given. */
export const loanOutstanding = (claim: Claim, schedule: Schedule): Kopecks =>
  claim.terms.amount - principalRepaid(claim, schedule) - claim.ahead.principal;

/** A kopeck more of slice holds at most a kopeck more of principal, so a cut exists for any sum. */
function outstandingIn(claim: Claim, schedule: Schedule): (slice: Slice) => Kopecks {
  const { amount } = claim.terms;
  const { remnants = [] } = claim.ahead;
  const principalPaid = amount - loanOutstanding(claim, schedule) - sum(remnants);
  return (slice) => slice.hi - slice.lo - principalShare({ principalPaid, remnants }, slice, amount);
}

/**
 * The principal that a part can have: the buyer invests the minimum, and the seller keeps the narrowest slice.
 * Null for a claim that is sold only whole.
 */
export function partRange(claim: Claim, schedule: Schedule): { min: Kopecks; max: Kopecks } | null {
  const kept = outstandingIn(claim, schedule)({ lo: claim.lo, hi: claim.lo + NARROWEST_SLICE });
  const max = claim.principalOutstanding - Math.max(1, kept);
  return max < MIN_INVESTMENT ? null : { min: MIN_INVESTMENT, max };
}

/** Whether this much principal can be bought of a claim: all of it, or a part. */
export function canBuyPart(claim: Claim, schedule: Schedule, principal: Kopecks): boolean {
  if (principal === claim.principalOutstanding) return true;
  const range = partRange(claim, schedule);
  return range !== null && principal >= range.min && principal <= range.max;
}

/** A claim on this much principal at the start of the loan, where no share is rounded up. */
export function typicalPart(claim: Claim, schedule: Schedule, principal: Kopecks): Claim {
  const outstanding = outstandingIn(claim, schedule);
  const hi = 1 + lastThat((edge) => outstanding({ lo: 0, hi: edge }) < principal, 0, claim.terms.amount);
  return { ...claim, lo: 0, hi, principalOutstanding: principal };
}

/** Where a part with this much principal starts, if it runs to the end of the slice. */
export function cutFor(claim: Claim, schedule: Schedule, principal: Kopecks): Kopecks {
  const outstanding = outstandingIn(claim, schedule);
  const { lo, hi } = claim;
  return lastThat((edge) => outstanding({ lo: edge, hi }) >= principal, lo, hi);
}

/** What a position's offer covers: all of it, or the part that a cash-out needs. */
export function offeredClaim(position: Position, schedule: Schedule): Position {
  const lo = position.offer?.lo;
  if (lo === undefined) return position;
  return {
    ...position,
    lo,
    principalOutstanding: outstandingIn(position, schedule)({ lo, hi: position.hi }),
  };
}

/**
 * Both sides after a sale that `canBuyPart` allows. A part is cut from the end of the seller's slice.
 * `schedules` is how many the loan has had.
 */
export function tradePosition(
  position: Position,
  { schedule, schedules }: { schedule: Schedule; schedules: number },
  sale: Sale,
  buyer: Pick<Position, 'id' | 'investorId' | 'createdAt'>,
): { kept: Position; bought: Position } {
  if (sale.principal === position.principalOutstanding)
    return { kept: sellPosition(position, sale), bought: buyPosition(position, sale, buyer) };
  const cut = cutFor(position, schedule, sale.principal);
  return { kept: sellPart(position, sale, cut, schedules), bought: buyPosition(position, sale, buyer, cut) };
}
