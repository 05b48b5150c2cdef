import { MAX_POSITIONS_LISTED, type MacroRating, type MarketOffer, type TermBand } from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export interface OfferSearch {
  sort: 'yield' | 'price';
  /** An empty list allows any. */
  macroRatings: MacroRating[];
  termBands: TermBand[];
}

export function openOffers({ sort, macroRatings, termBands }: OfferSearch): ListSpec<'marketOffers'> {
  const where: Filter<'marketOffers'>[] = [['status', '==', 'open']];
  if (macroRatings.length > 0) where.push(['macroRating', 'in', macroRatings]);
  if (termBands.length > 0) where.push(['termBand', 'in', termBands]);
  return {
    collection: 'marketOffers',
    where,
    orderBy: [sort === 'yield' ? ['yieldToMaturity', 'desc'] : ['pricePercent', 'asc']],
  };
}

/** Once it is closed, only its seller may read it. */
export const offerById = (id: string): DocumentSpec<'marketOffers'> => ({ collection: 'marketOffers', id });

/** The pages are large, since a search reads them all. */
export const offersOf = (sellerId: string, status: MarketOffer['status']): ListSpec<'marketOffers'> => ({
  collection: 'marketOffers',
  where: [
    ['sellerId', '==', sellerId],
    ['status', '==', status],
  ],
  orderBy: status === 'open' ? NEWEST_FIRST : [['closedAt', 'desc']],
  limit: MAX_POSITIONS_LISTED,
});

/** A page is as many as one code can list, so that they can all be chosen at once. */
export const unlistedPositionsOf = (investorId: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['investorId', '==', investorId],
    ['group', '==', 'active'],
    ['offer', '==', null],
  ],
  orderBy: NEWEST_FIRST,
  limit: MAX_POSITIONS_LISTED,
});

export const autoMarketPurchasesOf = (investorId: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['investorId', '==', investorId],
    ['automatic', '==', true],
  ],
  orderBy: NEWEST_FIRST,
  limit: 5,
});
