import { addDays, HOUR, startOfMoscowDay, type Day, type Instant } from '@lepta/domain';
import type { Dice } from '../driver/dice';

const WEEKEND = [6, 0];
const NEW_YEAR_ENDS = '01-08';
const HOLIDAYS = ['02-23', '03-08', '05-01', '05-09', '06-12', '11-04'];

export function isWorkingDay(day: Day): boolean {
  const date = day.slice('YYYY-'.length);
  return !WEEKEND.includes(new Date(day).getUTCDay()) && date > NEW_YEAR_ENDS && !HOLIDAYS.includes(date);
}

export const workingDayBy = (day: Day): Day => (isWorkingDay(day) ? day : workingDayBy(addDays(day, -1)));

export const workingDayFrom = (day: Day): Day => (isWorkingDay(day) ? day : workingDayFrom(addDays(day, 1)));

export const workingDaysBefore = (day: Day, count: number): Day =>
  count === 0 ? day : workingDaysBefore(workingDayBy(addDays(day, -1)), count - 1);

/** Some moment from 9:30 to 17:00 in Moscow. */
export const officeTime = (day: Day, dice: Dice): Instant =>
  startOfMoscowDay(day) + dice.between(9.5 * HOUR, 17 * HOUR);
