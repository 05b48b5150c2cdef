import { signedSum, type StatementImport } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../../core/store/store';

export const importedNewestFirst = (store: Store): Query<StatementImport> =>
  store
    .collection('statementImports')
    .where('status', '==', 'done')
    .orderBy('to', 'desc')
    .orderBy('createdAt', 'desc');

/**
 * The imported statement that ends latest. Files of one day may come in any order and bear no time, so of those
 * it is the one whose closing balance follows from all that they have shown of that day.
 */
export async function latestStatement(store: Store): Promise<StatementImport | undefined> {
  const [last, previous] = await store.list(importedNewestFirst(store).limit(2));
  if (!last || last.to !== previous?.to) return last;

  const sameDay = await store.list(importedNewestFirst(store).where('to', '>=', last.to));
  let shown = 0;
  for await (const payment of store.scan(store.collection('bankPayments').where('date', '==', last.to)))
    if (payment.lineId) shown += signedSum(payment);
  const ends = sameDay.map(({ opening, lastDayOpening = opening }) => lastDayOpening + shown);
  return sameDay.find(({ closing }) => ends.includes(closing)) ?? last;
}
