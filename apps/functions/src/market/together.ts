import { refuse, type MarketOffer, type OffersOutcome } from '@lepta/domain';
import type { Work } from '../core/store/work';

export async function ownOffers(
  work: Work,
  ids: readonly string[],
  sellerId: string,
): Promise<MarketOffer[]> {
  await work.load(ids.map((id) => ['marketOffers', id]));
  const offers = await Promise.all(ids.map((id) => work.need('marketOffers', id)));
  if (offers.some((offer) => offer.sellerId !== sellerId)) refuse({ reason: 'not-found' });
  return offers;
}

/** What a change will come to, given the offers as they stand before it. */
export function outcomeFor(offers: readonly MarketOffer[]): OffersOutcome {
  const idsOf = (status: MarketOffer['status']): string[] =>
    offers.filter((offer) => offer.status === status).map(({ id }) => id);
  return { changed: idsOf('open'), alreadySold: idsOf('sold'), alreadyWithdrawn: idsOf('withdrawn') };
}
