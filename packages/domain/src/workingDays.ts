import { addDays, addMonths, yearOf, type Day } from './calendar';

/** The weekdays of one year that are off, and the weekend days that are worked, as `MM-DD`. */
export interface CalendarYear {
  off: string[];
  working: string[];
}

/** The years that staff have entered. Any other is the built-in one. */
export interface WorkingCalendar {
  years: Record<string, CalendarYear>;
}

export const BUILT_IN_CALENDAR: WorkingCalendar = { years: {} };

const year = (off: string, working?: string): CalendarYear => ({
  off: off.split(' '),
  working: working?.split(' ') ?? [],
});

/** Russia's official calendar. */
const OFFICIAL: WorkingCalendar['years'] = {
  2024: year(
    '01-01 01-02 01-03 01-04 01-05 01-08 02-23 03-08 04-29 04-30 05-01 05-09 05-10 06-12 11-04 12-30 12-31',
    '04-27 11-02 12-28',
  ),
  2025: year(
    '01-01 01-02 01-03 01-06 01-07 01-08 05-01 05-02 05-08 05-09 06-12 06-13 11-03 11-04 12-31',
    '11-01',
  ),
  2026: year('01-01 01-02 01-05 01-06 01-07 01-08 01-09 02-23 03-09 05-01 05-11 06-12 11-04 12-31'),
  2027: year(
    '01-01 01-04 01-05 01-06 01-07 01-08 02-22 02-23 03-08 05-03 05-10 06-14 11-04 11-05 12-31',
    '02-20',
  ),
};

/** The fixed public holidays, for a year whose calendar is not known yet. */
const HOLIDAYS_ONLY = year(
  '01-01 01-02 01-03 01-04 01-05 01-06 01-07 01-08 02-23 03-08 05-01 05-09 06-12 11-04',
);

export const isYearKnown = ({ years }: WorkingCalendar, number: number): boolean =>
  number in years || number in OFFICIAL;

/** The year that staff should enter now: this one, or from December the next. */
export function missingYear(calendar: WorkingCalendar, today: Day): number | null {
  const needed = [yearOf(today), yearOf(addMonths(today, 1))];
  return needed.find((number) => !isYearKnown(calendar, number)) ?? null;
}

export const calendarYear = ({ years }: WorkingCalendar, number: number): CalendarYear =>
  years[number] ?? OFFICIAL[number] ?? HOLIDAYS_ONLY;

export const isWeekend = (date: Day): boolean => [0, 6].includes(new Date(date).getUTCDay());

export function isWorkingDay(date: Day, calendar: WorkingCalendar): boolean {
  const { off, working } = calendarYear(calendar, yearOf(date));
  return isWeekend(date) ? working.includes(date.slice(5)) : !off.includes(date.slice(5));
}

/** The due date, or the next working day if that is off. */
export function payByDay(dueDate: Day, calendar: WorkingCalendar): Day {
  let date = dueDate;
  while (!isWorkingDay(date, calendar)) date = addDays(date, 1);
  return date;
}

export function addWorkingDays(from: Day, days: number, calendar: WorkingCalendar): Day {
  let date = from;
  for (let counted = 0; counted < days; counted++) date = payByDay(addDays(date, 1), calendar);
  return date;
}

/** The last working day before today. Whatever fell due on it or earlier, and is unpaid, is late. */
export function lateThrough(today: Day, calendar: WorkingCalendar): Day {
  let date = addDays(today, -1);
  while (!isWorkingDay(date, calendar)) date = addDays(date, -1);
  return date;
}
