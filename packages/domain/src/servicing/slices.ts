import type { Kopecks } from '../money';

/** A position's part `[lo, hi)` of the loan amount. */
export interface Slice {
  lo: Kopecks;
  hi: Kopecks;
}

/** A slice's share of a sum. Over the slices of one loan, the shares add up to the sum exactly. */
export function shareOf(total: Kopecks, { lo, hi }: Slice, loanAmount: Kopecks): Kopecks {
  const whole = BigInt(total);
  const amount = BigInt(loanAmount);
  return Number((whole * BigInt(hi)) / amount - (whole * BigInt(lo)) / amount);
}

/** No slice is narrower than 100 ₽. */
export const NARROWEST_SLICE: Kopecks = 10_000;

/**
 * Principal is shared out cumulatively. A step this large is worth a kopeck to the narrowest slice,
 * so no rounding can make a share negative.
 */
export const smallestPrincipalStep = (loanAmount: Kopecks): Kopecks =>
  Math.ceil(loanAmount / NARROWEST_SLICE);
