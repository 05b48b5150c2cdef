import { offerFigures, refuse, type MarketOffer, type Percent } from '@lepta/domain';
import { requireNoHold } from '../core/commands/authorise';
import type { Handler } from '../core/commands/handlers';
import { perDay, requireRoom, takeTurn } from '../core/commands/rateLimit';
import { codeFor } from '../core/messaging/codeMessages';
import type { Work } from '../core/store/work';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';
import { matchOffers } from './matching';
import { outcomeFor, ownOffers } from './together';

/** Each starts a match in the queue that all sellers share. */
const REPRICINGS_A_DAY = 50;

/**
 * Gives those of the offers that are open a new price, and returns their ids. They keep the fee that they were
 * listed with. Without a `cashOutId` the price is the seller's own, and a cash-out no longer manages them.
 */
export async function draftRepricing(
  work: Work,
  offers: readonly MarketOffer[],
  pricePercent: Percent,
  cashOutId: string | null = null,
): Promise<string[]> {
  const open = offers.filter(({ status }) => status === 'open');
  await work.load(open.flatMap((offer) => [scheduleKey(offer), ['positions', offer.positionId] as const]));
  for (const offer of open) {
    const { id, positionId } = offer;
    const { yieldToMaturity } = offerFigures(offer, await scheduleOf(work, offer), pricePercent, work.today);
    work.update('marketOffers', id, { pricePercent, yieldToMaturity, cashOutId });
    const listed = (await work.need('positions', positionId)).offer;
    work.update('positions', positionId, { offer: { ...listed, id, pricePercent } });
  }
  const offerIds = open.map(({ id }) => id);
  matchOffers(work, offerIds);
  return offerIds;
}

export const repriceOffers: Handler<'repriceOffers'> = {
  async decide(work, { offerIds, pricePercent }, seller) {
    requireNoHold(seller, work.now);
    const ceilings = [perDay(work, 'repricings', seller.id, REPRICINGS_A_DAY)];
    await requireRoom(work, ceilings, 'too-many-repricings');
    const offers = await ownOffers(work, offerIds, seller.id);
    const outcome = outcomeFor(offers);
    if (outcome.changed.length === 0) refuse({ reason: 'offer-unavailable' });
    // Offers only shrink. With their sum in the quote, every purchase meanwhile would cost the seller another code.
    const quote = { count: offerIds.length, pricePercent };
    return {
      quote,
      purpose: codeFor.repricing(quote),
      async apply() {
        await takeTurn(work, ceilings);
        await draftRepricing(work, offers, pricePercent);
        return outcome;
      },
    };
  },
};
