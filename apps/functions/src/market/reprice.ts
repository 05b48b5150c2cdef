import { offerFigures, type MarketOffer, type Percent } from '@lepta/domain';
import type { Work } from '../core/store/work';
import { scheduleKey, scheduleOf } from '../portfolio/schedules';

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
  await work.load(open.map(scheduleKey));
  for (const offer of open) {
    const { id, positionId } = offer;
    const { yieldToMaturity } = offerFigures(offer, await scheduleOf(work, offer), pricePercent, work.today);
    work.update('marketOffers', id, { pricePercent, yieldToMaturity, cashOutId });
    work.update('positions', positionId, { offer: { id, pricePercent } });
  }
  const offerIds = open.map(({ id }) => id);
  return offerIds;
}
