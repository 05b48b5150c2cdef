import {
  refuse,
  signedSum,
  sum,
  type Day,
  type Kopecks,
  type StatementImport,
  type StatementLine,
} from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../../core/store/store';
import { partIds } from './parts';

const closingAt = (store: Store, day: Day, balance: Kopecks): Query<StatementImport> =>
  store.collection('statementImports').where('to', '==', day).where('closing', '==', balance);

/** The lines that these statements have yet to import, and those of the day that any has imported. */
async function knownLineIds(store: Store, waiting: StatementImport[], day: Day): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const id of waiting.flatMap(partIds))
    for (const line of (await store.get('statementParts', id))?.lines ?? []) ids.add(line.id);
  for await (const { lineId } of store.scan(store.collection('bankPayments').where('date', '==', day)))
    if (lineId) ids.add(lineId);
  return ids;
}

/** Whether an imported statement runs from this balance, or from an earlier day, past the end of the day. */
async function isShownWhole(store: Store, day: Day, opening: Kopecks): Promise<boolean> {
  for await (const other of store.scan(
    store.collection('statementImports').where('to', '>', day).orderBy('to'),
  ))
    if (other.status === 'done' && (other.from < day || (other.from === day && other.opening === opening)))
      return true;
  return false;
}

/** A file from one of its days onward. */
interface Stretch {
  day: Day;
  opening: Kopecks;
  lines: readonly StatementLine[];
}

async function refuseRepeats(
  store: Store,
  { day, opening, lines }: Stretch,
  others: Query<StatementImport>,
): Promise<void> {
  const adjoining = await store.list(others);
  if (adjoining.length === 0) return;

  const waiting = adjoining.filter(({ status }) => status !== 'done');
  const known = await knownLineIds(store, waiting, day);
  const repeated = sum(lines.filter(({ id }) => known.has(id)).map(signedSum));
  if (repeated === 0) return;
  // The lines of a true overlap lead to the balance at which some statement closed.
  if ((await store.count(closingAt(store, day, opening + repeated))) > 0) return;
  if (!(await isShownWhole(store, day, opening))) refuse({ reason: 'statement-splits-day', day });
}

/**
 * Two files are parts of one day when one opens at the balance that the other closes at. They share no
 * payment, so a line that looks known is a second payment, which the import would pass over.
 */
export async function refuseSplitDay(
  store: Store,
  whole: Stretch,
  lastDay: Stretch,
  closing: Kopecks,
): Promise<void> {
  const later = store
    .collection('statementImports')
    .where('from', '==', lastDay.day)
    .where('opening', '==', closing);
  await Promise.all([
    refuseRepeats(store, whole, closingAt(store, whole.day, whole.opening)),
    refuseRepeats(store, lastDay, later),
  ]);
}
