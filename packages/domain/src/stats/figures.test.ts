import { expect, test } from 'vitest';
import { rubles } from '../money';
import { platformStats } from './figures';

const statsOf = (sources: object) =>
  platformStats({ recent: [], cohorts: [], investorsCount: 0, ...sources }, 0);

test('weighs rates by amount, and rounds half up', () => {
  const rateOf = (...loans: [number, number][]) =>
    statsOf({ recent: loans.map(([rate, amount]) => ({ rate, amount: rubles(amount) })) }).weightedRate30d;
  expect(rateOf([20, 3_000_000], [30, 1_000_000])).toBe(22.5);
  expect(rateOf([20, 500_000], [20.01, 500_000])).toBe(20.01);
  expect(rateOf(...Array<[number, number]>(1000).fill([98.99, 29_999_999.99]))).toBe(98.99);
});

test('leaves out a figure with no loans behind it, and keeps a true zero', () => {
  const stats = statsOf({
    cohorts: [
      [2025, { loansCount: 1, issued: 100, defaulted: 0 }],
      [2026, { loansCount: 0, issued: 0, defaulted: 0 }],
    ],
  });
  expect(stats.weightedRate30d).toBeNull();
  expect(stats.defaultRateByCohort).toEqual({ 2025: 0 });
});
