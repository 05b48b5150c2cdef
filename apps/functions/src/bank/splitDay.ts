import {
  refuse,
  signedSum,
  sum,
  type Day,
  type Kopecks,
  type StatementImport,
  type StatementLine,
} from '@lepta/domain';
import type { Store } from '../store/store';
import type { Statement } from './statement';
import { partIds } from './statementParts';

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

/**
 * Two files are parts of one day when one opens at the balance that the other closes at. They share no
 * payment, so a line that looks known is a second payment, which the import would pass over.
 */
export async function refuseSplitDay(
  store: Store,
  { from: day, opening, closing }: Statement,
  lines: readonly StatementLine[],
): Promise<void> {
  const sameDay = await store.list(store.collection('statementImports').where('to', '==', day));
  const adjoining = sameDay.filter(
    (other) => other.closing === opening || (other.from === day && other.opening === closing),
  );
  if (adjoining.length === 0) return;

  const known = await knownLineIds(
    store,
    adjoining.filter(({ status }) => status !== 'done'),
    day,
  );
  const repeated = sum(lines.filter(({ id }) => known.has(id)).map(signedSum));
  // The lines of a true overlap lead to the balance at which some statement closed.
  if (repeated === 0 || sameDay.some((other) => other.closing === opening + repeated)) return;
  if (!(await isShownWhole(store, day, opening))) refuse({ reason: 'statement-splits-day', day });
}
