import type { ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

export const consentsOf = (userId: string): ListSpec<'consents'> => ({
  collection: 'consents',
  where: [['userId', '==', userId]],
});

/** Every position has a contract, whatever became of it. */
export const allPositionsOf = (userId: string): ListSpec<'positions'> => ({
  collection: 'positions',
  where: [['investorId', '==', userId]],
  orderBy: NEWEST_FIRST,
});
