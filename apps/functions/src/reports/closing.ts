import { HOUR, moscowDay, refuse, type ClosedDay, type Day, type Instant } from '@lepta/domain';
import { groupBy } from '../core/groupBy';
import { daysWithRows, type DayTotal } from '../core/ledger/dayTotals';
import type { Context } from '../core/services';
import { addDay, BEFORE_THE_FIRST_DAY } from './totals';

/** A row bears the day on which its function began, and no function runs for anything like an hour. */
export const firstOpenDay = (now: Instant): Day => moscowDay(now - HOUR);

const NO_ROWS: DayTotal = async () => 0;

/** The days that have rows, with those on which only a loan changed among them. */
async function* daysThatMoved(
  context: Context,
  after: Day,
  end: Day,
  loanDays: Day[],
): AsyncGenerator<[Day, DayTotal]> {
  const between = (one: Day, other: Day): [Day, DayTotal][] =>
    loanDays.filter((day) => one < day && day < other).map((day) => [day, NO_ROWS]);
  let done = after;
  for await (const [day, total] of daysWithRows(context, after, end)) {
    yield* between(done, day);
    yield [day, total];
    done = day;
  }
  yield* between(done, end);
}

/**
 * The totals as `end` begins. Days that are not stored yet are added up, and stored if they are over. Two runs
 * at once store the same figures. It refuses rather than add up more than `mostDays`.
 */
export async function totalsBefore(
  context: Context,
  end: Day,
  mostDays: number = Infinity,
): Promise<ClosedDay> {
  const { store, now } = context;
  const stored = store.collection('closedDays').where('id', '<', end).orderBy('id', 'desc');
  let [totals = BEFORE_THE_FIRST_DAY] = await store.list(stored.limit(1));
  const later = store.collection('loanChanges').where('day', '>', totals.id).where('day', '<', end);
  const changes = groupBy(await store.list(later.orderBy('day')), ({ day }) => day);
  let added = 0;
  for await (const [day, total] of daysThatMoved(context, totals.id, end, [...changes.keys()])) {
    if (added++ === mostDays) refuse({ reason: 'days-not-closed', closedThrough: totals.id });
    totals = await addDay(totals, day, total, changes.get(day) ?? []);
    if (day < firstOpenDay(now)) await store.guarded((work) => work.set('closedDays', totals));
  }
  return totals;
}

export async function closeDays(context: Context): Promise<void> {
  await totalsBefore(context, firstOpenDay(context.now));
}
