import * as z from 'zod';
import type { Instant } from '../calendar';
import { answers, confirmed, direct, documentId, once } from '../commands/define';
import { kopecks, percent, type Percent } from '../money';
import { MAX_POSITIONS_LISTED, OFFER_PRICE } from './model';
import type { PurchaseQuote, SaleQuote } from './pricing';

export type MarketRefusal =
  | { reason: 'offer-unavailable' }
  | { reason: 'own-offer' }
  | { reason: 'offer-sold' }
  | { reason: 'too-many-repricings'; retryAt: Instant }
  | { reason: 'position-not-active'; companyName: string }
  | { reason: 'already-listed'; companyName: string }
  | { reason: 'installment-unpaid'; companyName: string }
  | { reason: 'position-set-aside'; companyName: string }
  | { reason: 'payout-running'; companyName: string };

/** The most offers that are repriced or withdrawn together. */
export const MAX_OFFERS_CHANGED = 200;

/** The ids of the offers that were repriced or withdrawn, and of those that had closed before. */
export type OffersOutcome = Record<'changed' | 'alreadySold' | 'alreadyWithdrawn', string[]>;

const distinctIds = (most: number): z.ZodType<string[], string[]> =>
  z
    .array(documentId)
    .min(1)
    .max(most)
    .transform((ids) => [...new Set(ids)]);

const pricePercent = percent(OFFER_PRICE.min, OFFER_PRICE.max);

export const marketCommands = {
  listOffer: confirmed(
    'investor',
    z.object({ positionIds: distinctIds(MAX_POSITIONS_LISTED), pricePercent }),
    answers<{ offerIds: string[] }, SaleQuote>(),
    { needs: 'legal-texts' },
  ),
  buyOffer: confirmed(
    'investor',
    z.object({ offerId: documentId, principal: kopecks.optional() }),
    answers<{ positionId: string }, PurchaseQuote>(),
    { needs: 'legal-texts' },
  ),
  repriceOffers: confirmed(
    'investor',
    z.object({ offerIds: distinctIds(MAX_OFFERS_CHANGED), pricePercent }),
    answers<OffersOutcome, { count: number; pricePercent: Percent }>(),
    { needs: 'legal-texts' },
  ),
  withdrawOffer: direct('investor', z.object({ offerId: documentId })),
  withdrawOffers: once(
    'investor',
    z.object({ offerIds: distinctIds(MAX_OFFERS_CHANGED) }),
    answers<OffersOutcome>(),
  ),
};
