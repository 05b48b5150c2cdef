import {
  addDays,
  BUILT_IN_CALENDAR,
  checkFilters,
  HOUR,
  isWorkingDay,
  moscowDay,
  percentOf,
  startOfMoscowDay,
  sum,
} from '@lepta/domain';
import { describe, expect, test } from 'vitest';
import { ISSUED, OPEN } from './businesses';
import { NEWCOMERS } from './crowd';
import { issueDay, untilIssued } from './fundraising';
import { installments } from './installments';
import { STORIES } from './stories';
import { taxPayments } from './taxPayments';
import { timeline } from './timeline';
import { LARGEST_TICKET } from './wallets';
import { workingDaysBefore } from './workingDays';

test('working days skip weekends and holidays', () => {
  expect(workingDaysBefore('2027-01-11', 1)).toBe('2026-12-30');
  expect(workingDaysBefore('2027-03-10', 2)).toBe('2027-03-05');
});

test.each([
  ['2027-10-05', '2027-09-23'],
  ['2027-10-06', '2027-10-01'],
  ['2027-10-28', '2027-10-01'],
  ['2027-10-29', '2027-10-25'],
  ['2027-01-05', '2026-12-30'],
  ['2027-01-12', '2027-01-11'],
])('a demo made on %s has missed no tax deadline, having last paid on %s', (today, lastPaid) => {
  expect(moscowDay(taxPayments('2026-11-01', today).at(-1).at)).toBe(lastPaid);
});

describe('around New Year and at the ends of months', { timeout: 30_000 }, () => {
  const newYear = Array.from({ length: 14 }, (_, index) => addDays('2026-12-30', index));
  const days = [...newYear, '2027-01-31', '2027-05-10', '2027-08-31', '2028-02-29'];
  const daysWhen = (isWrong) => days.filter(isWrong);
  const hourOf = (at) => (at - startOfMoscowDay(moscowDay(at))) / HOUR;
  const inOfficeHours = ({ at }) =>
    isWorkingDay(moscowDay(at), BUILT_IN_CALENDAR) && hourOf(at) >= 9 && hourOf(at) <= 18;

  test('installments fall due on at least half of the days of a month', () => {
    const dueDays = (today) => new Set(ISSUED.map((business) => issueDay(business, today).slice(-2)));
    expect(daysWhen((today) => dueDays(today).size < 15)).toEqual([]);
  });

  test('loans are arranged and paid in office hours', () => {
    const byPeople = (today) =>
      ISSUED.flatMap((business) => [
        ...untilIssued(business, today),
        ...installments(business, today).filter(({ at }) => hourOf(at) > 1),
      ]);
    expect(daysWhen((today) => !byPeople(today).every(inOfficeHours))).toEqual([]);
  });

  test('a demo made at midnight has all its history behind it, and its stories in their written order', () => {
    const written = STORIES.map(({ play }) => play);
    for (const today of days) {
      const now = startOfMoscowDay(today);
      const episodes = timeline(now);
      expect(episodes.at(-1).at, today).toBe(now - HOUR);
      expect(
        episodes.map(({ play }) => play).filter((play) => written.includes(play)),
        today,
      ).toEqual(written);
    }
  });
});

test.each(OPEN)('auto-invest cannot fill the open loan of $name', ({ loan, tickets, raised }) => {
  const willing = NEWCOMERS.filter(({ strategy }) => strategy && !checkFilters(strategy, loan));
  const automatic = sum(willing.map(({ strategy }) => strategy.amountPerLoan));
  const atPublication = tickets.investor + tickets.trader + LARGEST_TICKET;
  expect(automatic + atPublication).toBeLessThan(percentOf(loan.amount, raised ?? 100));
});
