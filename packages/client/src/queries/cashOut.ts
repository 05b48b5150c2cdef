import type { DocumentSpec, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const cashOutById = (id: string): DocumentSpec<'cashOuts'> => ({ collection: 'cashOuts', id });

export const latestCashOutOf = (userId: string): ListSpec<'cashOuts'> => ({
  collection: 'cashOuts',
  where: [['userId', '==', userId]],
  orderBy: NEWEST_FIRST,
  limit: 1,
});
