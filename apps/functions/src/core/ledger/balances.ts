import { ACCOUNT_KINDS, type AccountKind, type Kopecks } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../store/store';

/** What all the accounts of a kind hold. Firestore adds it up, so no wallet is fetched. */
export async function totalOfKind(store: Store, kind: AccountKind): Promise<Kopecks> {
  const { collection, field } = ACCOUNT_KINDS[kind];
  if (collection === 'houseAccounts') return (await store.get(collection, kind))?.balance ?? 0;
  return store.sum(store.collection(collection) as Query, field);
}
