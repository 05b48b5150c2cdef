import { keywordsOf, type PositionGroup } from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const summaryOf = (userId: string): DocumentSpec<'summaries'> => ({
  collection: 'summaries',
  id: userId,
});

export const summaryArchiveOf = (userId: string): DocumentSpec<'summaryArchives'> => ({
  collection: 'summaryArchives',
  id: userId,
});

export const positionById = (id: string): DocumentSpec<'positions'> => ({ collection: 'positions', id });

export const positionsIn = (userId: string, group: PositionGroup): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['investorId', '==', userId],
    ['group', '==', group],
  ],
  orderBy: NEWEST_FIRST,
});

/** Unordered, so that Firestore can merge the index of each word, and reads only what has them all. */
export const positionsMatching = (userId: string, typed: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['investorId', '==', userId],
    ...keywordsOf(typed).map((keyword): Filter<'positions'> => [`keywords.${keyword}`, '==', true]),
  ],
});

/** Unordered, so that it needs no index of its own: an investor has few in one loan. */
export const positionsInLoan = (userId: string, loanId: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['investorId', '==', userId],
    ['loanId', '==', loanId],
  ],
});

/** Any one of an investor's positions or reservations with a borrower. */
export const holdingWith = (
  collection: 'positions' | 'reservations',
  userId: string,
  businessId: string,
): ListSpec<typeof collection> => ({
  collection,
  where: [
    ['investorId', '==', userId],
    ['businessId', '==', businessId],
  ],
  limit: 1,
});

export const heldReservationsOf = (userId: string): ListSpec<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['investorId', '==', userId],
    ['status', '==', 'held'],
  ],
  orderBy: NEWEST_FIRST,
});
