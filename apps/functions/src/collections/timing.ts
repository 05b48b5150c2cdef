import { isWorkingDay, lateThrough, moscowDay, moscowHour } from '@lepta/domain';
import type { Context } from '../core/services';
import { readCalendar } from '../portfolio/schedules';
import { importedNewestFirst } from '../transfers/importedStatements';

const FIRST_HOUR = 9;
export const LAST_HOUR = 19;
const RECENT_STATEMENTS = 10;

/**
 * Word of arrears goes out by day in Moscow. Where staff import statements, it waits for one that shows all of the last
 * working day, on which the borrower may have paid. It waits no longer than a working day's last hour.
 */
export async function isTimeToChase({ store, now, today }: Context): Promise<boolean> {
  const hour = moscowHour(now);
  if (hour < FIRST_HOUR || hour > LAST_HOUR) return false;
  const calendar = await readCalendar(store.scratch());
  if (hour === LAST_HOUR && isWorkingDay(today, calendar)) return true;

  const bank = (await store.get('settings', 'operator'))?.bank;
  const recent = bank
    ? await store.list(importedNewestFirst(store, bank.account).limit(RECENT_STATEMENTS))
    : [];
  const day = lateThrough(today, calendar);
  return (
    recent.length === 0 ||
    recent.some(({ from, to, createdAt }) => from <= day && day <= to && day < moscowDay(createdAt))
  );
}
