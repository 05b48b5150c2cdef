import * as z from 'zod';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A Moscow calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Moscow keeps UTC+3 all year. */
export const MOSCOW_OFFSET = 3 * HOUR;

export const day = z.iso.date();

const utcDay = (instant: Instant): Day => new Date(instant).toISOString().slice(0, 10);

export const moscowDay = (instant: Instant): Day => utcDay(instant + MOSCOW_OFFSET);

export const moscowHour = (instant: Instant): number => new Date(instant + MOSCOW_OFFSET).getUTCHours();

export const startOfMoscowDay = (date: Day): Instant => Date.parse(date) - MOSCOW_OFFSET;

export const yearOf = (date: Day): number => Number(date.slice(0, 4));

export const monthOf = (date: Day): Month => date.slice(0, 7);

export const addDays = (date: Day, days: number): Day => utcDay(Date.parse(date) + days * DAY);

export const earlierDay = (one: Day, other: Day): Day => (one < other ? one : other);

export const laterDay = (one: Day, other: Day): Day => (one > other ? one : other);

const twoDigits = (date: Day, at: number): number =>
  10 * (date.charCodeAt(at) - 48) + date.charCodeAt(at + 1) - 48;

/** Days since the Unix epoch, for loops over thousands of flows: it skips the checks that make `Date.parse` slow. */
export const dayNumber = (date: Day): number =>
  Date.UTC(100 * twoDigits(date, 0) + twoDigits(date, 2), twoDigits(date, 5) - 1, twoDigits(date, 8)) / DAY;

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** The same day of a later month, clamped to that month's end. */
export function addMonths(date: Day, months: number): Day {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + months;
  return utcDay(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

export function shiftMonth(month: Month, months: number): Month {
  const count = 12 * yearOf(month) + Number(month.slice(5)) - 1 + months;
  return `${Math.floor(count / 12)}-${String((count % 12) + 1).padStart(2, '0')}`;
}

export const lastDayOfMonth = (month: Month): Day =>
  `${month}-${dayNumber(`${shiftMonth(month, 1)}-01`) - dayNumber(`${month}-01`)}`;
