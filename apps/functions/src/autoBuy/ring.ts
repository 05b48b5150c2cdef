import { RATINGS, type AutoInvestSettings, type MarketOffer } from '@lepta/domain';
import type { Context } from '../core/services';
import { derivedId } from '../core/store/ids';

export type OfferTerms = Pick<MarketOffer, 'rating' | 'pricePercent' | 'yieldToMaturity'>;

/**
 * The automatic buyers whose grades, price and yield could admit one of these offers, a page at a time. They stand
 * in a ring, which the seed enters at a point of its own, so a match can stop early and still favour nobody.
 */
export async function* willingBuyers(
  { store, services }: Context,
  offers: readonly OfferTerms[],
  seed: string,
): AsyncGenerator<AutoInvestSettings[]> {
  const sound = offers.filter((offer) => [offer.pricePercent, offer.yieldToMaturity].every(Number.isFinite));
  const ratings = RATINGS.filter((rating) => sound.some((offer) => offer.rating === rating));
  if (ratings.length === 0) return;
  const willing = store
    .collection('autoInvestSettings')
    .where('enabled', '==', true)
    .where('ratings', 'array-contains-any', ratings)
    .where('market.maxPrice', '>=', Math.min(...sound.map(({ pricePercent }) => pricePercent)))
    .where('market.minYield', '<=', Math.max(...sound.map(({ yieldToMaturity }) => yieldToMaturity)))
    .orderBy('marketLot')
    .orderBy('market.maxPrice')
    .orderBy('market.minYield');

  const { chunkSize } = services.tuning;
  const page: AutoInvestSettings[] = [];
  for (const side of ['>=', '<'] as const)
    for await (const found of store.pages(willing.where('marketLot', side, derivedId(seed)), chunkSize)) {
      page.push(...found);
      // A page that ended where the ring closes would favour those who stand last.
      if (page.length >= chunkSize) yield page.splice(0, chunkSize);
    }
  if (page.length > 0) yield page;
}
