import {
  ACCOUNT_KINDS,
  placeOf,
  sum,
  type AccountKind,
  type Day,
  type Kopecks,
  type Transaction,
} from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import { groupBy } from '../groupBy';
import type { Context } from '../services';
import type { Store } from '../store/store';
import type { Work } from '../store/work';

/** Rows by their type and kinds of account. The indexes serve a kind with many accounts only on its own. */
export interface RowFilter {
  from?: AccountKind;
  to?: AccountKind;
  type?: Transaction['type'];
}

/** What the matching rows of one day come to. */
export type DayTotal = (filter: RowFilter) => Promise<Kopecks>;

const SIDES = ['from', 'to'] as const;

const rowsOn = (work: Work, day: Day): Query<Transaction> =>
  work.collection('transactions').where('day', '==', day);

export function totalAmong(rows: readonly Transaction[], filter: RowFilter): Kopecks {
  const matches = (row: Transaction): boolean =>
    (!filter.type || row.type === filter.type) &&
    SIDES.every((side) => !filter[side] || placeOf(row[side]).kind === filter[side]);
  return sum(rows.filter(matches).map(({ amount }) => amount));
}

/** Firestore adds it up from an index, so no row is fetched. */
function totalOn(work: Work, day: Day, filter: RowFilter): Promise<Kopecks> {
  let rows = filter.type ? rowsOn(work, day).where('type', '==', filter.type) : rowsOn(work, day);
  for (const side of SIDES) {
    const kind = filter[side];
    if (!kind) continue;
    // A semicolon sorts just after the colon.
    rows =
      ACCOUNT_KINDS[kind].collection === 'houseAccounts'
        ? rows.where(side, '==', kind)
        : rows.where(side, '>', `${kind}:`).where(side, '<', `${kind};`);
  }
  return work.sum(rows, 'amount');
}

export async function readDay(store: Store, day: Day, mostRows: number): Promise<DayTotal> {
  const work = store.scratch();
  const all = rowsOn(work, day).orderBy('userId');
  if ((await store.count(all.limit(mostRows + 1))) > mostRows) return (filter) => totalOn(work, day, filter);
  const rows = await store.list(all);
  return async (filter) => totalAmong(rows, filter);
}

/** Past so many days there is a backlog, as after an upgrade, and one query then fetches several quiet days. */
const BACKLOG = { days: 3, rows: 1000 };

/** Each day between two others that has any row, oldest first. */
export async function* daysWithRows(
  { store, services }: Context,
  after: Day,
  end: Day,
): AsyncGenerator<[Day, DayTotal]> {
  const rows = store.collection('transactions').where('day', '<', end).orderBy('day').orderBy('userId');
  for (let done = after, count = 0; ; count++) {
    const ahead = await store.list(
      rows.where('day', '>', done).limit(count < BACKLOG.days ? 1 : BACKLOG.rows),
    );
    const days = [...groupBy(ahead, ({ day }) => day)];
    const [cutShort] = days.pop() ?? [];
    if (!cutShort) return;
    for (const [day, whole] of days) yield [day, async (filter) => totalAmong(whole, filter)];
    if (days.length === 0) yield [cutShort, await readDay(store, cutShort, services.tuning.quietDayRows)];
    done = days.at(-1)?.[0] ?? cutShort;
  }
}
