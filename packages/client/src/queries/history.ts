import { DAY, startOfMoscowDay, type Period, type WalletRowType } from '@lepta/domain';
import type { Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

const within = ({ from, to }: Period): Filter<'transactions'>[] => [
  ['createdAt', '>=', startOfMoscowDay(from)],
  ['createdAt', '<', startOfMoscowDay(to) + DAY],
];

export const historyOf = (
  userId: string,
  types: readonly WalletRowType[],
  period: Period | null,
): ListSpec<'transactions'> => ({
  collection: 'transactions',
  where: [['userId', '==', userId], ['type', 'in', types], ...(period ? within(period) : [])],
  orderBy: NEWEST_FIRST,
});
