import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  DAY,
  dayNumber,
  daysBetween,
  lastDayOfMonth,
  moscowDay,
  startOfMoscowDay,
} from './calendar';

test('the year turns at midnight in Moscow', () => {
  const midnight = startOfMoscowDay('2028-01-01');
  expect(new Date(midnight).toISOString()).toBe('2027-12-31T21:00:00.000Z');
  expect([moscowDay(midnight - 1), moscowDay(midnight)]).toEqual(['2027-12-31', '2028-01-01']);
});

test('months are clamped to their end', () => {
  expect([1, 2, 13].map((n) => addMonths('2027-01-31', n))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
  ]);
});

test('days are counted across 29 February', () => {
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['1970-01-01', '2027-02-28', '2028-02-29', '2027-04-30', '2099-12-31'])(
  '%s has its number',
  (date) => {
    expect(dayNumber(date)).toBe(Date.parse(date) / DAY);
  },
);

test('a month ends on its own last day', () => {
  const days = ['2027-02-28', '2028-02-29', '2027-04-30', '2027-12-31'];
  expect(days.map((date) => lastDayOfMonth(date.slice(0, 7)))).toEqual(days);
});
