import { MINUTE, rubles, type PlannedLeg } from '@lepta/domain';
import { expect, test } from 'vitest';
import { planRows, staleness, type DatedPlan } from './plan';

const plan = { total: rubles(5_000), unplaced: [], madeAt: 0 } as unknown as DatedPlan;
const short: DatedPlan = {
  ...plan,
  unplaced: [{ cause: 'insufficient-balance', available: rubles(5_000), amount: rubles(1_000) }],
};

test('a plan goes stale with age, or when the wallet no longer covers it', () => {
  expect(staleness(plan, rubles(5_000), 15 * MINUTE)).toBeNull();
  expect(staleness(plan, rubles(5_000), 16 * MINUTE)).toBe('age');
  expect(staleness(plan, rubles(5_000) - 1, 0)).toBe('balance');
});

test('a plan goes stale when the yearly limit no longer covers it', () => {
  expect(staleness(plan, rubles(5_000), 0, rubles(5_000))).toBeNull();
  expect(staleness(plan, rubles(5_000), 0, rubles(5_000) - 1)).toBe('limit');
});

test('new money outdates only a plan that lacked it, and only if it could buy something', () => {
  expect(staleness(plan, rubles(9_000), 0)).toBeNull();
  expect(staleness(short, rubles(5_099), 0)).toBeNull();
  expect(staleness(short, rubles(5_100), 0)).toBe('balance');
});

test('a dropped leg keeps its place, before the next plan comes and after', () => {
  const leg = (loanId, rate) => ({ loanId, offer: null, rate }) as PlannedLeg;
  const [a, b, c] = [leg('a', 30), leg('b', 24), leg('c', 24)];
  for (const legs of [
    [a, c, b],
    [a, c],
  ])
    expect(planRows(legs, [b]).map(({ id, kept }) => `${id} ${kept}`)).toEqual([
      'a true',
      'b false',
      'c true',
    ]);
});
