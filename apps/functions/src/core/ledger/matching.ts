import type { Query } from 'firebase-admin/firestore';
import type { Stored, StoredName } from '../store/collections';
import type { Work } from '../store/work';
import type { Match } from './differences';

export const matching = <Name extends StoredName>(work: Work, name: Name, match: Match<Name>): Query<Stored[Name]> =>
  Object.entries(match).reduce((query, [field, value]) => query.where(field, '==', value), work.collection(name));

/** A row's accounts are indexed only together with its amount. */
export function listMatching<Name extends StoredName>(work: Work, name: Name, match: Match<Name>): Promise<Stored[Name][]> {
  const query = matching(work, name, match);
  const isByAccount = name === 'transactions' && ('from' in match || 'to' in match);
  return work.list(isByAccount ? query.orderBy('amount') : query);
}
