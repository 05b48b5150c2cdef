import * as z from 'zod';
import {
  blankAsNull,
  percentInput,
  problem,
  rublesBetweenInput,
  rublesOrZeroInput,
  wholeInput,
} from '../inputs';
import { MIN_INVESTMENT } from '../investing/limits';
import { LOAN_LIMITS } from '../loans/limits';
import { macroOf, RATINGS, type MacroRating, type Rating } from '../loans/model';
import { OFFER_PRICE } from '../market/model';
import type { Percent } from '../money';
import type { MarketTerms, Strategy } from './model';

export const STRATEGY_BOUNDS = {
  amountPerLoan: { min: MIN_INVESTMENT, max: LOAN_LIMITS.amount.max },
  minRate: { min: 0, max: LOAN_LIMITS.rate.max },
  maxMacroShare: { min: 1, max: 100 },
  maxTermMonths: LOAN_LIMITS.termMonths,
  /** No code confirms an automatic purchase, so none is so far above par that it could pass money to the seller. */
  maxPrice: { min: OFFER_PRICE.min, max: 110 },
  minYield: { min: 0, max: LOAN_LIMITS.rate.max },
};

const { amountPerLoan, minRate, maxMacroShare, maxTermMonths, maxPrice, minYield } = STRATEGY_BOUNDS;

/** While the switch is off, its fields may hold anything. */
const marketInput = z
  .discriminatedUnion('on', [
    z.object({ on: z.literal(false), maxPrice: z.string(), minYield: z.string() }),
    z.object({
      on: z.literal(true),
      maxPrice: percentInput(maxPrice.min, maxPrice.max),
      minYield: percentInput(minYield.min, minYield.max),
    }),
  ])
  .transform((typed): MarketTerms | null =>
    typed.on ? { maxPrice: typed.maxPrice, minYield: typed.minYield } : null,
  );

/** Under a cap per borrower that is less than the ticket, nothing would be bought. */
export const hasRoomForTicket = (sums: Pick<Strategy, 'amountPerLoan' | 'maxPerBorrower'>): boolean =>
  (sums.maxPerBorrower ?? Infinity) >= sums.amountPerLoan;

export const strategyForm = z
  .object({
    amountPerLoan: rublesBetweenInput(amountPerLoan.min, amountPerLoan.max),
    minRate: percentInput(minRate.min, minRate.max),
    ratings: z.array(z.enum(RATINGS)).min(1, problem('required')),
    maxMacroShare: percentInput(maxMacroShare.min, maxMacroShare.max),
    maxTermMonths: wholeInput(maxTermMonths.min, maxTermMonths.max),
    reserve: rublesOrZeroInput,
    maxPerBorrower: blankAsNull(rublesBetweenInput(amountPerLoan.min, amountPerLoan.max)),
    market: marketInput.optional(),
  })
  .superRefine((strategy, context) => {
    if (hasRoomForTicket(strategy) || strategy.amountPerLoan > amountPerLoan.max) return;
    const message = problem('amount-out-of-range', strategy.amountPerLoan, amountPerLoan.max);
    context.addIssue({ code: 'custom', path: ['maxPerBorrower'], message });
  });

export type TypedStrategy = z.input<typeof strategyForm>;

export const PRESET_NAMES = ['careful', 'balanced', 'bold'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

/** A preset chooses the risk. The ticket that goes with it follows the investor's money. */
export const PRESETS: Record<
  PresetName,
  Pick<Strategy, 'ratings' | 'minRate' | 'maxMacroShare' | 'maxTermMonths'>
> = {
  careful: { ratings: RATINGS.slice(0, 4), minRate: 14, maxMacroShare: 70, maxTermMonths: 18 },
  balanced: { ratings: RATINGS.slice(0, 7), minRate: 18, maxMacroShare: 50, maxTermMonths: 24 },
  bold: { ratings: RATINGS.slice(3), minRate: 24, maxMacroShare: 45, maxTermMonths: 36 },
};

/** What the form proposes when buying on the market is switched on: par, and the yield asked of new loans. */
export const suggestedMarketTerms = (strategy: Pick<Strategy, 'minRate'>): MarketTerms => ({
  maxPrice: 100,
  minYield: strategy.minRate,
});

export const allowedMacros = (ratings: readonly Rating[]): MacroRating[] => [
  ...new Set(ratings.map(macroOf)),
];

/** By the number of macro ratings allowed, from one. */
const LOWEST_SAFE_CAPS: readonly Percent[] = [100, 55, 39, 31];

/** Under this cap, every allowed macro rating can be full at once, and buying stalls. */
export const lowestSafeCap = (ratings: readonly Rating[]): Percent =>
  LOWEST_SAFE_CAPS[allowedMacros(ratings).length - 1] ?? 0;
