import * as z from 'zod';
import { answers, confirmed, direct, documentId } from '../commands/define';
import { kopecks, percent } from '../money';
import { MAX_POSITIONS_LISTED, OFFER_PRICE } from './model';
import type { PurchaseQuote, SaleQuote } from './pricing';

export type MarketRefusal =
  | { reason: 'offer-unavailable' }
  | { reason: 'own-offer' }
  | { reason: 'offer-sold' }
  | { reason: 'position-not-active'; companyName: string }
  | { reason: 'already-listed'; companyName: string }
  | { reason: 'installment-unpaid'; companyName: string }
  | { reason: 'position-set-aside'; companyName: string }
  | { reason: 'payout-running'; companyName: string };

export const marketCommands = {
  listOffer: confirmed(
    'investor',
    z.object({
      positionIds: z
        .array(documentId)
        .min(1)
        .max(MAX_POSITIONS_LISTED)
        .transform((ids) => [...new Set(ids)]),
      pricePercent: percent(OFFER_PRICE.min, OFFER_PRICE.max),
    }),
    answers<{ offerIds: string[] }, SaleQuote>(),
    { needs: 'legal-texts' },
  ),
  buyOffer: confirmed(
    'investor',
    z.object({ offerId: documentId, principal: kopecks.optional() }),
    answers<{ positionId: string }, PurchaseQuote>(),
    { needs: 'legal-texts' },
  ),
  withdrawOffer: direct('investor', z.object({ offerId: documentId })),
};
