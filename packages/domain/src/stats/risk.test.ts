import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { COHORT_PARTS, type Cohort } from './model';
import { agesReached, cohortFigures, cohortShares, openingAge, openingYear } from './risk';

/** Repaid, current, restructured, overdue, defaulted. */
const cohort = (...sums: number[]) =>
  ({
    loansCount: 5,
    issued: sum(sums),
    defaulted: sums[4],
    parts: Object.fromEntries(COHORT_PARTS.map((part, at) => [part, { loansCount: 1, principal: sums[at] }])),
  }) as Required<Cohort>;

const mature = cohort(750, 100, 50, 50, 50);
const young = cohort(799, 125, 0, 76, 0);

test('a cohort is young until 80% of its principal is repaid or in default', () => {
  expect(cohortFigures(mature)).toEqual({ defaulted: 5, overdue: 5, young: false });
  expect(cohortFigures(young)).toEqual({ defaulted: 0, overdue: 7.6, young: true });
});

test('opens on the latest cohort that is not young, or else the oldest', () => {
  expect(openingYear({ cohorts: { 2024: mature, 2025: mature, 2026: young, 2027: young } })).toBe('2025');
  expect(openingYear({ cohorts: { 2026: young, 2027: young } })).toBe('2026');
  expect(openingYear({ cohorts: {} })).toBeUndefined();
});

test('cohorts are charted, and first compared, at ages that half of their loans have reached', () => {
  const reached = (...counts: number[]) =>
    Object.fromEntries(counts.map((loansCount, at) => [3 * (at + 1), { loansCount }]));
  const cohorts = { 2025: mature, 2026: young, 2027: young };
  expect(
    openingAge(cohorts, { 2025: reached(5, 5, 5, 5), 2026: reached(5, 4, 3, 1), 2027: reached(5) }),
  ).toBe(9);
  expect(agesReached(young, reached(5, 4, 3, 1))).toEqual([3, 6, 9]);
  expect(agesReached(young, reached(2, 1))).toEqual([]);
});

test('a cohort saved by an earlier release claims neither maturity nor an overdue share', () => {
  const saved = { loansCount: 2, issued: 1000, defaulted: 50 };
  expect(cohortFigures(saved)).toEqual({ defaulted: 5, overdue: null, young: null });
  expect(openingYear({ cohorts: { 2025: saved, 2026: saved } })).toBe('2025');
});

test('the five shares add up to 100%, each within a tenth of its true size', () => {
  const anySums = fc.array(fc.oneof(fc.nat(3), fc.integer({ min: 0, max: 1e13 })), {
    minLength: 5,
    maxLength: 5,
  });
  fc.assert(
    fc.property(anySums, (sums) => {
      fc.pre(sum(sums) > 0);
      const shares = cohortShares(cohort(...sums).parts);
      expect(sum(Object.values(shares))).toBeCloseTo(100, 9);
      COHORT_PARTS.forEach((part, at) =>
        expect(Math.abs(shares[part] - (100 * sums[at]!) / sum(sums))).toBeLessThanOrEqual(sums[at] && 0.1),
      );
    }),
  );
  expect(cohortShares(cohort(3332, 0, 0, 3334, 3334).parts)).toMatchObject({
    repaid: 33.4,
    overdue: 33.3,
    defaulted: 33.3,
  });
});
