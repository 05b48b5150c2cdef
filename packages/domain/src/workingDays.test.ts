import { expect, test } from 'vitest';
import { BUILT_IN_CALENDAR, lateThrough, payByDay } from './workingDays';

test.each([
  ['a weekday', '2027-04-02', '2027-04-02'],
  ['a Saturday', '2027-04-03', '2027-04-05'],
  ['a Saturday that is worked', '2027-02-20', '2027-02-20'],
  ['the Sunday before two days off', '2027-02-21', '2027-02-24'],
  ['New Year’s Eve', '2026-12-31', '2027-01-11'],
  ['New Year’s Day in a year not yet entered', '2029-01-01', '2029-01-09'],
])('what falls due on %s is paid by the next working day', (_, dueDate, payBy) => {
  expect(payByDay(dueDate, BUILT_IN_CALENDAR)).toBe(payBy);
});

test('a year that staff have entered replaces the built-in one', () => {
  expect(payByDay('2027-04-02', { years: { 2027: { off: ['04-02'], working: ['04-04'] } } })).toBe(
    '2027-04-04',
  );
});

test('on Monday, what fell due at the weekend is not late', () => {
  expect(lateThrough('2027-04-05', BUILT_IN_CALENDAR)).toBe('2027-04-02');
});
