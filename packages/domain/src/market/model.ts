import type { Instant } from '../calendar';
import type { MacroRating, Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';
import type { Claim } from '../portfolio/model';

export const OFFER_PRICE = { min: 50, max: 150 } as const;
export const MAX_POSITIONS_LISTED = 100;

/** A trade more than ten points from par can be a way to pass money to someone, so it flags both sides' payouts. */
export const isFarFromPar = (pricePercent: Percent): boolean => Math.abs(pricePercent - 100) > 10;

/** The most months left in each band of the market's term filter. */
export const TERM_BANDS = [6, 12, 36] as const;
export type TermBand = (typeof TERM_BANDS)[number];

/** A position for sale, whole or in parts. It repeats the position's claim, which buyers cannot read. */
export interface MarketOffer extends Claim {
  id: string;
  positionId: string;
  sellerId: string;
  businessId: string;
  companyName: string;
  rating: Rating;
  macroRating: MacroRating;
  pricePercent: Percent;
  /** The seller's fee when it was listed. A later tariff does not change it. */
  feePercent: Percent;
  termBand: TermBand;
  /** For sorting. It is refreshed daily and after each distribution. */
  yieldToMaturity: Percent;
  status: 'open' | 'sold' | 'withdrawn';
  withdrawnBecause:
    'seller' | 'overdue' | 'rescheduled' | 'repaid' | 'frozen' | 'new-sign-in' | 'cash-out' | null;
  /** The cash-out that steps its price down, until the seller reprices or withdraws it by hand. */
  cashOutId?: string | null;
  /** An automatic buyer came while it could not be traded, and it is to be matched again. */
  awaitsMatch?: boolean;
  /** What the seller has received so far. */
  proceeds: Kopecks | null;
  /** Principal that buyers have taken in parts. `principalOutstanding` is the rest, also once that is sold. */
  soldInParts?: Kopecks;
  createdAt: Instant;
  closedAt: Instant | null;
}

export type MarketTask =
  { kind: 'refresh-offers' } | { kind: 'withdraw-offers'; sellerId: string; because?: 'new-sign-in' };
