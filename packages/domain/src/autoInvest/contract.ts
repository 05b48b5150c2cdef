import * as z from 'zod';
import type { Instant } from '../calendar';
import { answers, confirmed, direct, documentId, noInput } from '../commands/define';
import { RATINGS } from '../loans/model';
import { kopecksOrZero, percent } from '../money';
import type { AutoProspect, Strategy } from './model';
import { hasRoomForTicket, STRATEGY_BOUNDS } from './strategy';

/** The preview covers this many open loans, those that close first. */
export const MAX_PROSPECTS = 100;

export type AutoInvestRefusal =
  | { reason: 'too-many-auto-invest-changes'; retryAt: Instant }
  | { reason: 'too-many-blocked-borrowers'; maximum: number };

const { amountPerLoan, minRate, maxMacroShare, maxTermMonths, maxPrice, minYield } = STRATEGY_BOUNDS;

export const autoInvestCommands = {
  placeAutoInvest: confirmed(
    'investor',
    z
      .object({
        enabled: z.boolean().default(true),
        amountPerLoan: z.int().min(amountPerLoan.min).max(amountPerLoan.max),
        minRate: percent(minRate.min, minRate.max),
        ratings: z
          .array(z.enum(RATINGS))
          .min(1)
          .max(RATINGS.length)
          .transform((chosen) => RATINGS.filter((rating) => chosen.includes(rating))),
        maxMacroShare: percent(maxMacroShare.min, maxMacroShare.max),
        maxTermMonths: z.int().min(maxTermMonths.min).max(maxTermMonths.max),
        reserve: kopecksOrZero,
        // A default would change the parameters and the quote of a request that was stored without it.
        maxPerBorrower: z.int().max(amountPerLoan.max).nullish(),
        market: z
          .object({
            maxPrice: percent(maxPrice.min, maxPrice.max).default(100),
            minYield: percent(minYield.min, minYield.max),
          })
          .nullish(),
      })
      .refine(hasRoomForTicket, { path: ['maxPerBorrower'], error: 'too_small' }),
    answers<null, Strategy>(),
    { needs: 'legal-texts' },
  ),
  /** The open loans as they stand for the caller, in the order in which auto-invest takes them. */
  listProspects: direct('investor', noInput, answers<AutoProspect[]>()),
  blockBorrower: direct('investor', z.object({ businessId: documentId }), answers()),
  unblockBorrower: direct('investor', z.object({ businessId: documentId }), answers()),
};
