import {
  costOfLegs,
  hasBlocked,
  legId,
  macroOf,
  MAX_LEGS,
  MIN_INVESTMENT,
  percentOf,
  perLoanMaximum,
  PRESETS,
  remainingYearlyLimit,
  spendable,
  sum,
  type BasketPlan,
  type Buyer,
  type Day,
  type Instant,
  type Kopecks,
  type LoanFilter,
  type Obstacle,
  type ParsedOf,
  type Percent,
  type PlannedLeg,
  type Unplaced,
} from '@lepta/domain';
import { sumsByKey } from '../core/ledger/differences';
import { withinMacroCap } from './macroCap';
import { capacityOf, spread, type Bounds, type Candidate } from './spread';

export type Wish = ParsedOf<'planBasket'>;

interface Investor extends Buyer {
  /** Until when the market is closed to them. */
  heldUntil: Instant | null;
}

/** Something that narrows a plan: it keeps candidates out, or it sets a bound. */
interface Restriction {
  obstacle: Obstacle;
  bars?(about: Candidate['about']): boolean;
  without?: Partial<Bounds>;
}

export const termsOf = ({ choice }: Wish): LoanFilter & { maxMacroShare: Percent } =>
  typeof choice === 'string' ? { ...PRESETS[choice], maxRate: null } : { ...choice, maxMacroShare: 100 };

const passes = (
  { ratings, minRate, maxRate, maxTermMonths }: LoanFilter,
  { rating, rate, termMonths }: Pick<PlannedLeg, 'rating' | 'rate' | 'termMonths'>,
): boolean =>
  (ratings.length === 0 || ratings.includes(rating)) &&
  rate >= (minRate ?? 0) &&
  rate <= (maxRate ?? Infinity) &&
  termMonths <= (maxTermMonths ?? Infinity);

function restrictionsOf(wish: Wish, { wallet, heldUntil }: Investor, bounds: Bounds): Restriction[] {
  const { maxPrice } = wish;
  const terms = termsOf(wish);
  const isPreset = typeof wish.choice === 'string';
  const dropped = new Set(wish.dropped);
  const hold: Restriction[] = heldUntil
    ? [{ obstacle: { cause: 'money-held', until: heldUntil }, bars: ({ offer }) => offer !== null }]
    : [];
  return [
    { obstacle: { cause: 'leg-limit', maximum: MAX_LEGS }, without: { legs: Infinity } },
    { obstacle: { cause: 'dropped' }, bars: (about) => dropped.has(legId(about)) },
    ...hold,
    { obstacle: { cause: 'macro-cap', share: terms.maxMacroShare }, without: { perMacro: Infinity } },
    { obstacle: { cause: 'price', maxPrice }, bars: ({ offer }) => (offer?.pricePercent ?? 0) > maxPrice },
    { obstacle: { cause: 'filters' }, bars: (about) => !passes(terms, about) },
    { obstacle: { cause: 'blemished' }, bars: ({ blemish }) => isPreset && blemish !== null },
    { obstacle: { cause: 'blocked-borrowers' }, bars: ({ businessId }) => hasBlocked(wallet, businessId) },
    { obstacle: { cause: 'per-loan-maximum', maximum: bounds.perLoan }, without: { perLoan: Infinity } },
  ];
}

/** Each obstacle is charged with what lifting it adds, once those before it are lifted. */
function chargeObstacles(total: Kopecks, lifted: readonly (readonly [Obstacle, Kopecks])[]): Unplaced[] {
  let placed = total;
  return lifted.flatMap(([obstacle, placeable]) => {
    const amount = placeable - placed;
    placed = Math.max(placed, placeable);
    return amount > 0 ? { ...obstacle, amount } : [];
  });
}

function figuresOf(legs: PlannedLeg[]): Omit<BasketPlan, 'unplaced'> {
  const total = costOfLegs(legs);
  const byBorrower = sumsByKey(legs.map(({ businessId, cost }) => [businessId, cost]));
  const [largest] = legs
    .map(({ businessId, companyName }) => ({ businessId, companyName, cost: byBorrower[businessId] ?? 0 }))
    .sort((a, b) => b.cost - a.cost);
  const byMacro = sumsByKey(legs.map(({ rating, cost }) => [macroOf(rating), cost]));
  const weighted = sum(legs.map(({ rate, cost }) => rate * cost));
  return {
    legs,
    total,
    costByMacro: { A: 0, B: 0, C: 0, D: 0, ...byMacro },
    largestBorrower: largest ? { ...largest, share: (100 * largest.cost) / total } : null,
    expectedRate: total > 0 ? Math.round((100 * weighted) / total) / 100 : null,
  };
}

export function planOf(wish: Wish, investor: Investor, supply: readonly Candidate[], today: Day): BasketPlan {
  const { amount } = wish;
  const { wallet } = investor;
  const { available, debt = 0 } = wallet;
  const remaining = remainingYearlyLimit(investor, today) ?? Infinity;
  const affordable = Math.min(amount, spendable(wallet));
  const budget = Math.min(affordable, remaining);
  const { maxMacroShare } = termsOf(wish);
  const bounds: Bounds = {
    budget,
    perLoan: perLoanMaximum(wallet),
    // A sum that makes a single leg cannot be shared among ratings.
    perMacro:
      budget < 2 * MIN_INVESTMENT ? budget : Math.max(MIN_INVESTMENT, percentOf(budget, maxMacroShare)),
    legs: MAX_LEGS,
  };

  const ranked = supply.toSorted((a, b) => b.about.rate - a.about.rate);
  const restrictions = restrictionsOf(wish, investor, bounds);
  function lifting(count: number): [Candidate[], Bounds] {
    const allowed = ranked.filter(
      ({ about }) => !restrictions.slice(count).some(({ bars }) => bars?.(about)),
    );
    const eased = Object.assign({}, bounds, ...restrictions.slice(0, count).map(({ without }) => without));
    return [allowed, withinMacroCap(allowed, eased, maxMacroShare)];
  }

  const figures = figuresOf(spread(...lifting(0)));
  const capacityLifting = (count: number): Kopecks =>
    figures.total < budget ? capacityOf(...lifting(count)) : budget;
  const unplaced = chargeObstacles(figures.total, [
    ...restrictions.map(({ obstacle }, index) => [obstacle, capacityLifting(index + 1)] as const),
    // Less than the minimum is put down to whatever left so little.
    [{ cause: 'no-supply' }, budget < MIN_INVESTMENT ? 0 : budget],
    [{ cause: 'yearly-limit', remaining }, remaining < affordable ? affordable : 0],
    [{ cause: 'debt', debt }, debt > 0 ? Math.min(amount, available) : 0],
    [{ cause: 'insufficient-balance', available }, amount],
  ]);
  return { ...figures, unplaced };
}
