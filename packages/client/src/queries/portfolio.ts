import type { PositionGroup } from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const summaryOf = (userId: string): DocumentSpec<'summaries'> => ({
  collection: 'summaries',
  id: userId,
});

export const positionById = (id: string): DocumentSpec<'positions'> => ({ collection: 'positions', id });

const positionsWhere = (userId: string, filter: Filter<'positions'>): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [['investorId', '==', userId], filter],
  orderBy: NEWEST_FIRST,
});

export const positionsIn = (userId: string, group: PositionGroup): ListSpec<'positions'> =>
  positionsWhere(userId, ['group', '==', group]);

export const positionsMatching = (userId: string, keyword: string): ListSpec<'positions'> =>
  positionsWhere(userId, ['keywords', 'array-contains', keyword]);

/** Unordered, so that it needs no index of its own: an investor has few in one loan. */
export const positionsInLoan = (userId: string, loanId: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [
    ['investorId', '==', userId],
    ['loanId', '==', loanId],
  ],
});

export const heldReservationsOf = (userId: string): ListSpec<'reservations'> => ({
  collection: 'reservations',
  where: [
    ['investorId', '==', userId],
    ['status', '==', 'held'],
  ],
  orderBy: NEWEST_FIRST,
});
