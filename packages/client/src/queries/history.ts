import {
  DAY,
  startOfMoscowDay,
  unfoldedTypes,
  WALLET_ROW_TYPES,
  type Period,
  type WalletRowType,
} from '@lepta/domain';
import type { DocumentSpec, Filter, ListSpec } from '../specs';
import { NEWEST_FIRST } from './clauses';

const within = ({ from, to }: Period): Filter<'transactions'>[] => [
  ['createdAt', '>=', startOfMoscowDay(from)],
  ['createdAt', '<', startOfMoscowDay(to) + DAY],
];

/** Firestore runs a query for each type that is named, so the two long lists are left unnamed. */
function ofTypes(types: readonly WalletRowType[]): Filter<'transactions'>[] {
  const are = (wanted: readonly WalletRowType[]): boolean => String(types) === String(wanted);
  if (are(WALLET_ROW_TYPES)) return [];
  return [are(unfoldedTypes('all')) ? ['unfolded', '==', true] : ['type', 'in', types]];
}

export const transactionById = (id: string): DocumentSpec<'transactions'> => ({
  collection: 'transactions',
  id,
});

export const historyOf = (
  userId: string,
  types: readonly WalletRowType[],
  period: Period | null,
): ListSpec<'transactions'> => ({
  collection: 'transactions',
  where: [['userId', '==', userId], ...ofTypes(types), ...(period ? within(period) : [])],
  orderBy: NEWEST_FIRST,
});
