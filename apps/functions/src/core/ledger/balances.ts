import { ACCOUNT_KINDS, type Account, type AccountKind, type Kopecks } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../store/store';

/** Each stored account of a kind, with its balance. */
export async function* balancesOf(store: Store, kind: AccountKind): AsyncGenerator<[Account, Kopecks]> {
  const { collection, field } = ACCOUNT_KINDS[kind];
  if (collection === 'houseAccounts') {
    yield [kind as Account, await totalOfKind(store, kind)];
    return;
  }
  for await (const holder of store.readThrough(store.collection(collection) as Query))
    yield [`${kind}:${holder.id}` as Account, holder[field]];
}

/** What all the accounts of a kind hold. Firestore adds it up, so no wallet is fetched. */
export async function totalOfKind(store: Store, kind: AccountKind): Promise<Kopecks> {
  const { collection, field } = ACCOUNT_KINDS[kind];
  if (collection === 'houseAccounts') return (await store.get(collection, kind))?.balance ?? 0;
  return store.sum(store.collection(collection) as Query, field);
}
