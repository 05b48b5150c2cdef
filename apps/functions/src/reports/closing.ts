import { HOUR, moscowDay, type ClosedDay, type Day, type Instant } from '@lepta/domain';
import { readDay } from '../core/ledger/dayTotals';
import type { Context } from '../core/services';
import type { Store } from '../core/store/store';
import { addDay, BEFORE_THE_FIRST_DAY } from './totals';

/** A row bears the day on which its function began, and no function runs for anything like an hour. */
export const firstOpenDay = (now: Instant): Day => moscowDay(now - HOUR);

async function nextDayThatMoved(store: Store, after: Day): Promise<Day | undefined> {
  const found = await Promise.all([
    store.list(
      store.collection('transactions').where('day', '>', after).orderBy('day').orderBy('userId').limit(1),
    ),
    store.list(store.collection('loanChanges').where('day', '>', after).orderBy('day').limit(1)),
  ]);
  return found.flatMap(([first]) => first?.day ?? []).sort()[0];
}

/**
 * The totals as `end` begins. Days that are not stored yet are added up, and stored if they are over. Two runs
 * at once store the same figures.
 */
export async function totalsBefore({ store, now }: Context, end: Day): Promise<ClosedDay> {
  const stored = store.collection('closedDays').where('id', '<', end).orderBy('id', 'desc');
  let [totals = BEFORE_THE_FIRST_DAY] = await store.list(stored.limit(1));
  for (;;) {
    const day = await nextDayThatMoved(store, totals.id);
    if (!day || day >= end) return totals;
    const [total, changes] = await Promise.all([
      readDay(store, day),
      store.list(store.collection('loanChanges').where('day', '==', day)),
    ]);
    totals = await addDay(totals, day, total, changes);
    if (day < firstOpenDay(now)) await store.guarded((work) => work.set('closedDays', totals));
  }
}

export async function closeDays(context: Context): Promise<void> {
  await totalsBefore(context, firstOpenDay(context.now));
}
