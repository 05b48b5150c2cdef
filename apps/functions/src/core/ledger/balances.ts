import { ACCOUNT_KINDS, refuse, type AccountKind, type Kopecks } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../store/store';
import type { Work } from '../store/work';

/** What all the accounts of a kind hold. Firestore adds it up, so no wallet is fetched. */
export async function totalOfKind(store: Store, kind: AccountKind): Promise<Kopecks> {
  const { collection, field } = ACCOUNT_KINDS[kind];
  if (collection === 'houseAccounts') return (await store.get(collection, kind))?.balance ?? 0;
  return store.sum(store.collection(collection) as Query, field);
}

export const operatorFunds = async (work: Work): Promise<Kopecks> =>
  (await work.get('houseAccounts', 'operator'))?.balance ?? 0;

/** Beyond its own funds, the operator would be spending clients' money. Take the sum in the same transaction. */
export async function requireOperatorFunds(work: Work, amount: Kopecks): Promise<void> {
  const funds = Math.max(0, await operatorFunds(work));
  if (amount > funds) refuse({ reason: 'above-operator-funds', funds });
}
