import { banksOf, laterDay, signedSum, sum, type Reconciliation, type StatementImport } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../../core/store/store';

export const importedNewestFirst = (store: Store, account: string): Query<StatementImport> =>
  store
    .collection('statementImports')
    .where('account', '==', account)
    .where('status', '==', 'done')
    .orderBy('to', 'desc')
    .orderBy('createdAt', 'desc');

/**
 * An account's statement that ends latest. Files of one day may come in any order and bear no time, so of those
 * it is the one whose closing balance follows from all that they have shown of that day.
 */
export async function latestStatement(store: Store, account: string): Promise<StatementImport | undefined> {
  const [last, previous] = await store.list(importedNewestFirst(store, account).limit(2));
  if (!last || last.to !== previous?.to) return last;

  const sameDay = await store.list(importedNewestFirst(store, account).where('to', '>=', last.to));
  let shown = 0;
  for await (const payment of store.scan(store.collection('bankPayments').where('date', '==', last.to)))
    if (payment.lineId) shown += signedSum(payment);
  const ends = sameDay.map(({ opening, lastDayOpening = opening }) => lastDayOpening + shown);
  return sameDay.find(({ closing }) => ends.includes(closing)) ?? last;
}

/** What the banks last said of all the operator's accounts together, as of the latest statement. */
export async function statedBalance(
  store: Store,
): Promise<Pick<Reconciliation, 'date' | 'bankBalance'> | undefined> {
  const banks = banksOf(await store.get('settings', 'operator'));
  const latest = await Promise.all(banks.map(({ account }) => latestStatement(store, account)));
  const statements = latest.filter((statement) => statement !== undefined);
  if (statements.length === 0) return undefined;
  return {
    date: statements.map(({ to }) => to).reduce(laterDay),
    bankBalance: sum(statements.map(({ closing }) => closing)),
  };
}
