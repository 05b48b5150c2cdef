import { expect, test } from 'vitest';
import { effectiveRate } from './rate';
import { xirr } from './xirr';

const flows = (days: Record<string, number>) =>
  Object.entries(days).map(([date, amount]) => ({ date, amount }));

test.each([
  ['a year’s gain, in any order', { '2028-01-01': 110, '2027-01-01': -100 }, 0.1],
  ['a short loss', { '2027-03-01': -100, '2027-03-07': 97.65 }, 0.9765 ** (365 / 6) - 1],
  ['nearly everything lost', { '2027-01-01': -1_000_000, '2028-01-01': 1 }, -0.999999],
  ['no gain', { '2027-01-01': -100, '2027-06-01': 100 }, 0],
  ['roots at 10% and 20%', { '2025-01-01': -100, '2026-01-01': 230, '2027-01-01': -132 }, 0.1],
  ['roots at −10% and 20%', { '2025-01-01': -100, '2026-01-01': 210, '2027-01-01': -108 }, -0.1],
])('%s', (_, days, rate) => {
  expect(xirr(flows(days))).toBeCloseTo(rate, 9);
});

test('flows that no rate balances have none', () => {
  expect(xirr([])).toBeNull();
  expect(xirr(flows({ '2027-01-01': -100, '2027-02-01': 0 }))).toBeNull();
  expect(xirr(flows({ '2025-01-01': -100, '2026-01-01': 100, '2027-01-01': -100 }))).toBeNull();
});

test.each([
  [{}, null],
  [{ '2027-03-01': -100 }, -100],
  [{ '2027-03-01': -100_00, '2027-03-07': 97_65 }, -76.46],
  [{ '2027-03-01': -100, '2027-03-02': 200 }, 1000],
])('the effective rate of %j is %s', (days, rate) => {
  expect(effectiveRate(flows(days))).toBe(rate);
});
