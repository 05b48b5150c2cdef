import {
  addDays,
  BUILT_IN_CALENDAR,
  HOUR,
  lateThrough,
  payByDay,
  startOfMoscowDay,
  type Day,
  type Instant,
} from '@lepta/domain';
import type { Dice } from '../driver/dice';

export const workingDayBy = (day: Day): Day => lateThrough(addDays(day, 1), BUILT_IN_CALENDAR);

export const workingDayFrom = (day: Day): Day => payByDay(day, BUILT_IN_CALENDAR);

export const workingDaysBefore = (day: Day, count: number): Day =>
  count === 0 ? day : workingDaysBefore(workingDayBy(addDays(day, -1)), count - 1);

/** Some moment from 9:30 to 17:00 in Moscow. */
export const officeTime = (day: Day, dice: Dice): Instant =>
  startOfMoscowDay(day) + dice.between(9.5 * HOUR, 17 * HOUR);
