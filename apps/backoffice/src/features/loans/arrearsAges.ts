import { loansDueBetween, type ListSpec } from '@lepta/client';
import { addDays, DEFAULT_AFTER_DAYS, lateThrough, type Day, type WorkingCalendar } from '@lepta/domain';

/** Bands of days past the pay-by day. Each is also a filter of the loan book. */
export const ARREARS_AGES = [
  { filter: 'late-30', from: 1, to: 30 },
  { filter: 'late-60', from: 31, to: 60 },
  { filter: 'late-90', from: 61, to: DEFAULT_AFTER_DAYS },
];

export function loansLateBy(
  { from, to }: { from: number; to: number },
  today: Day,
  calendar: WorkingCalendar,
): ListSpec<'loans'> {
  const lastDueOlderThan = (days: number): Day => lateThrough(addDays(today, -days), calendar);
  return loansDueBetween(addDays(lastDueOlderThan(to), 1), lastDueOlderThan(from - 1));
}
