import * as z from 'zod';
import { addDays, day, daysBetween, yearOf, type Day } from '../calendar';
import { problem } from '../inputs';
import { isWeekend, isWorkingDay, payByDay, type CalendarYear, type WorkingCalendar } from '../workingDays';

/** Above any official year. `exceptions` bounds the weekdays off, and the weekend days worked. */
const CALENDAR_LIMITS = { exceptions: 40, daysOffInARow: 14 };

export type CalendarRefusal =
  | { reason: 'calendar-year-out-of-range'; earliest: number; latest: number }
  | { reason: 'calendar-day-not-ahead'; day: Day }
  | { reason: 'calendar-too-many-exceptions'; most: number }
  | { reason: 'calendar-break-too-long'; from: Day; most: number };

/** Brings loans' stored pay-by days into line with the calendar. */
export type CalendarTask = { kind: 'move-pay-by-days' };

const monthDays = z.array(z.string().length(5)).max(366);

export const calendarYearInput = z
  .object({ year: z.int().min(2000).max(2200), off: monthDays, working: monthDays })
  .refine(
    ({ year, off, working }) => {
      const all = [...off, ...working];
      return (
        new Set(all).size === all.length && all.every((each) => day.safeParse(`${year}-${each}`).success)
      );
    },
    { path: ['off'], error: problem('invalid') },
  );
export type EnteredYear = z.output<typeof calendarYearInput>;

export function daysOfYear(year: number): Day[] {
  const first = `${year}-01-01`;
  return Array.from({ length: daysBetween(first, `${year + 1}-01-01`) }, (_, index) => addDays(first, index));
}

/** A year as it is stored: only the days that differ from an ordinary week. */
export function exceptionsIn(year: number, isWorking: (date: Day) => boolean): CalendarYear {
  const unusual = daysOfYear(year).filter((date) => isWorking(date) === isWeekend(date));
  return {
    off: unusual.filter((date) => !isWeekend(date)).map((date) => date.slice(5)),
    working: unusual.filter(isWeekend).map((date) => date.slice(5)),
  };
}

export const withYear = ({ years }: WorkingCalendar, { year, ...days }: EnteredYear): WorkingCalendar => ({
  years: { ...years, [year]: days },
});

/** Today and the days before it are fixed, since loans have already been judged late or not by them. */
export function checkCalendarYear(
  calendar: WorkingCalendar,
  entered: EnteredYear,
  today: Day,
): CalendarRefusal | null {
  const [earliest, latest] = [yearOf(today), yearOf(today) + 1];
  if (entered.year < earliest || entered.year > latest)
    return { reason: 'calendar-year-out-of-range', earliest, latest };

  const after = withYear(calendar, entered);
  const days = daysOfYear(entered.year);
  const past = days.find(
    (date) => date <= today && isWorkingDay(date, after) !== isWorkingDay(date, calendar),
  );
  if (past) return { reason: 'calendar-day-not-ahead', day: past };

  const { exceptions, daysOffInARow } = CALENDAR_LIMITS;
  if (Math.max(entered.off.length, entered.working.length) > exceptions)
    return { reason: 'calendar-too-many-exceptions', most: exceptions };
  // A break may begin in the December before.
  const from = [...daysOfYear(entered.year - 1).slice(-daysOffInARow), ...days].find(
    (date) => daysBetween(date, payByDay(date, after)) > daysOffInARow,
  );
  return from ? { reason: 'calendar-break-too-long', from, most: daysOffInARow } : null;
}

/** Its jobs move stored pay-by days after a change of the calendar. */
export const CALENDAR_QUEUE = 'calendar';
