import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { archived, wholeSummary } from './archive';

const whole = {
  id: 'anna',
  traded: { '2027-01-31': -1000, '2027-01-02': -500 },
  received: { '2028-02-29': 70 },
  withheld: {},
  expected: { '2028-02-29': 0, '2028-03-31': 900 },
  putIn: { '2027-01-01': 1500 },
  principalByBusiness: { bakery: 800, repaid: 0 },
  valued: { '2028-02': { milliInterest: 5, overdue: { '2028-01-31': 0 } } },
  groups: { active: { count: 1, principal: 800 } },
};

test('an archive gives back every figure, and no zero', () => {
  const { summary, archive } = archived(whole, 1);
  expect(summary).toMatchObject({ groups: whole.groups, archivedAt: 1 });
  expect(summary.traded).toEqual({});
  expect(wholeSummary(summary, archive)).toEqual({
    ...whole,
    expected: { '2028-03-31': 900 },
    principalByBusiness: { bakery: 800 },
    valued: { '2028-02': { milliInterest: 5, overdue: {} } },
  });
});

test('later changes add to what is archived, past days included', () => {
  const { summary, archive } = archived(whole, 1);
  const changes = { traded: { '2027-01-02': 100, '2028-03-01': -7 }, principalByBusiness: { bakery: -800 } };
  const later = wholeSummary({ ...summary, ...changes }, archive);
  expect(later.traded).toEqual({ '2027-01-31': -1000, '2027-01-02': -400, '2028-03-01': -7 });
  expect(later.principalByBusiness).toEqual({});
});

test('a summary goes only with its own archive', () => {
  const { summary } = archived(whole, 2);
  expect(wholeSummary(summary, archived(whole, 1).archive)).toBeUndefined();
  expect(wholeSummary(summary, null)).toBeUndefined();
  expect(wholeSummary(whole, archived(whole, 1).archive)).toBe(whole);
});

test('fifty years of daily flows of a million rubles, with 5,000 borrowers, fit in a document', () => {
  const daily = (days, amount) =>
    Object.fromEntries(Array.from({ length: days }, (_, day) => [addDays('2027-01-01', day), amount]));
  const past = daily(50 * 365, 100_000_000);
  const owed = Array.from({ length: 5000 }, (_, index) => [String(index).padStart(24, 'f'), 100_000_000]);
  const { archive } = archived(
    {
      id: 'anna',
      traded: daily(50 * 365, -100_000_000),
      received: past,
      withheld: daily(50 * 365, 13_000_000),
      putIn: past,
      expected: daily(3 * 365, 100_000_000),
      principalByBusiness: Object.fromEntries(owed),
    },
    1,
  );
  expect(archive.packed.length).toBeLessThan(1_000_000);
});
