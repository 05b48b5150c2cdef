import type { Day, Instant } from '../calendar';
import type { MacroRating, Rating } from '../loans/model';
import { sum, type Kopecks, type Percent } from '../money';
import type { Gathered } from '../standingWithdrawal/model';

export const MAX_LEGS = 200;
export const MAX_DROPPED_LEGS = 500;

/** One purchase as the investor agrees to it. It may come out smaller, and never larger or dearer. */
export interface LegOrder {
  loanId: string;
  /** Null for an investment in a loan that is raising. */
  offer: { id: string; pricePercent: Percent } | null;
  principal: Kopecks;
  /** The cash for it, with accrued interest. */
  cost: Kopecks;
}

/** Names a leg within a plan or a basket. */
export const legId = ({ loanId, offer }: Pick<LegOrder, 'loanId' | 'offer'>): string => offer?.id ?? loanId;

export const costOfLegs = (legs: readonly Pick<LegOrder, 'cost'>[]): Kopecks =>
  sum(legs.map(({ cost }) => cost));

export interface PlannedLeg extends LegOrder {
  businessId: string;
  companyName: string;
  rating: Rating;
  /** A loan's rate, or an offer's yield to maturity. */
  rate: Percent;
  /** A loan's term, or the months that an offer has left. */
  termMonths: number;
  /** What has gone wrong with an offer's loan. */
  blemish: 'restructured' | 'late' | null;
  /** It takes only a part of its offer. */
  isPart: boolean;
}

/** What keeps money from being placed. */
export type Obstacle =
  | { cause: 'insufficient-balance'; available: Kopecks }
  | { cause: 'debt'; debt: Kopecks }
  | { cause: 'yearly-limit'; remaining: Kopecks }
  | { cause: 'leg-limit'; maximum: number }
  /** A strategy gives one macro rating at most this share of what is placed. */
  | { cause: 'macro-cap'; share: Percent }
  | { cause: 'dropped' }
  /** The market is closed to the investor after a change of sign-in. */
  | { cause: 'money-held'; until: Instant }
  | { cause: 'price'; maxPrice: Percent }
  | { cause: 'filters' }
  /** A strategy takes no loan that was ever late or restructured. */
  | { cause: 'blemished' }
  | { cause: 'blocked-borrowers' }
  | { cause: 'per-loan-maximum'; maximum: Kopecks }
  /** Nothing else is on offer. */
  | { cause: 'no-supply' };

export type Unplaced = Obstacle & { amount: Kopecks };

export interface BasketPlan {
  /** The best rate first. */
  legs: PlannedLeg[];
  /** What the legs cost. With the amounts of `unplaced`, it makes the sum that was asked for. */
  total: Kopecks;
  costByMacro: Record<MacroRating, Kopecks>;
  largestBorrower: { businessId: string; companyName: string; cost: Kopecks; share: Percent } | null;
  /** The legs' rates, weighted by cost, before defaults and tax. */
  expectedRate: Percent | null;
  unplaced: Unplaced[];
}

export const LEG_SKIPS = [
  'loan-not-open',
  'offer-unavailable',
  'price-rose',
  'does-not-fit',
  'installment-unpaid',
  'payout-running',
  'own-loan',
  'own-offer',
  'blocked-by-investor',
  'borrower-in-arrears',
  'yearly-limit',
  'per-loan-maximum',
  'debt',
  'money-held',
  'account-frozen',
  'identity-not-approved',
  'legal-texts-changed',
  /** A record that it needs is damaged. */
  'failed',
] as const;

export type LegSkip = (typeof LEG_SKIPS)[number];

export type LegOutcome =
  /** `positionId` is null for a reservation. */
  | {
      status: 'bought';
      cost: Kopecks;
      principal: Kopecks;
      rate: Percent;
      day: Day;
      positionId: string | null;
    }
  | { status: 'skipped'; because: LegSkip };

export interface BasketLeg extends LegOrder {
  companyName: string;
  rating: Rating;
  /** Null until its turn comes. */
  outcome: LegOutcome | null;
}

/** Purchases confirmed with one code, and their receipt. Its id is that of the row which holds its money. */
export interface Basket {
  id: string;
  investorId: string;
  status: 'filling' | 'done';
  legs: BasketLeg[];
  /** What was held. Once it is done, this is `spent` and `returned` together. */
  total: Kopecks;
  spent: Kopecks;
  returned: Kopecks;
  /** The part of `total` that was waiting for a standing withdrawal. */
  gathered?: Gathered;
  createdAt: Instant;
  finishedAt: Instant | null;
}

export const boughtLegs = ({ legs }: Basket): Extract<LegOutcome, { status: 'bought' }>[] =>
  legs.flatMap(({ outcome }) => (outcome?.status === 'bought' ? outcome : []));

export interface BasketTask {
  kind: 'fill-basket';
  basketId: string;
}
