import * as z from 'zod';
import { PRESET_NAMES } from '../autoInvest/strategy';
import type { Instant } from '../calendar';
import { answers, confirmed, direct, documentId } from '../commands/define';
import { RATINGS } from '../loans/model';
import { OFFER_PRICE } from '../market/model';
import { kopecks, percent, type Kopecks } from '../money';
import { legId, MAX_DROPPED_LEGS, MAX_LEGS, type BasketPlan } from './model';

export type BasketRefusal =
  { reason: 'basket-filling' } | { reason: 'cashing-out' } | { reason: 'too-many-plans'; retryAt: Instant };

/** It follows from the legs alone, so one that goes while the code is typed does not change it. */
export interface BasketQuote {
  /** The most that will be spent. */
  total: Kopecks;
  loans: number;
  offers: number;
  /** What is paid above par, and lost if those borrowers repay early. */
  premium: Kopecks;
}

const price = percent(OFFER_PRICE.min, OFFER_PRICE.max);

/** A `LoanFilter`, as it is sent. */
const filter = z.object({
  ratings: z.array(z.enum(RATINGS)).max(RATINGS.length),
  minRate: percent(0, 100).nullable(),
  maxRate: percent(0, 100).nullable(),
  maxTermMonths: z.int().positive().nullable(),
});

const leg = z
  .object({
    loanId: documentId,
    offer: z.object({ id: documentId, pricePercent: price }).nullable(),
    principal: kopecks,
    cost: kopecks,
  })
  .refine(({ offer, principal, cost }) => offer !== null || principal === cost, { path: ['cost'] });

export const basketCommands = {
  planBasket: direct(
    'investor',
    z.object({
      amount: kopecks,
      /** One of auto-invest's presets, or filters. */
      choice: z.union([z.enum(PRESET_NAMES), filter]),
      /** The dearest offer to take. Par, unless given. */
      maxPrice: price.nullish().transform((given) => given ?? 100),
      /** Each is a `legId`. Their money is spread over the others. */
      dropped: z
        .array(documentId)
        .max(MAX_DROPPED_LEGS)
        .nullish()
        .transform((given) => given ?? []),
    }),
    answers<BasketPlan>(),
    { needs: 'good-standing' },
  ),
  /** It takes a plan's legs as they are. It holds their cost, and a job fills `baskets/{basketId}`. */
  buyBasket: confirmed(
    'investor',
    z.object({
      legs: z
        .array(leg)
        .min(1)
        .max(MAX_LEGS)
        .refine((legs) => new Set(legs.map(legId)).size === legs.length),
    }),
    answers<{ basketId: string }, BasketQuote>(),
    { needs: 'legal-texts' },
  ),
};
