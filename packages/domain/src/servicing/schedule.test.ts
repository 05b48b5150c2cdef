import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { SCHEDULE_TYPES } from '../loans/model';
import { rubles, sum } from '../money';
import { issuedLoan } from './fixtures';
import { interestBetween } from './interest';
import { buildSchedule, totalOf } from './schedule';
import { smallestPrincipalStep } from './slices';

test('an annuity issued on the 31st falls due at each month’s end, and its last installment takes the rest', () => {
  expect(buildSchedule(issuedLoan().records.loan).map((each) => [each.dueDate, totalOf(each)])).toEqual([
    ['2027-02-28', 173_377_34],
    ['2027-03-31', 173_377_34],
    ['2027-04-30', 172_635_71],
  ]);
});

test.each([
  ['equalPrincipal', [166_666_67, 166_666_67, 166_666_66]],
  ['bullet', [0, 0, 500_000_00]],
] as const)('%s returns principal as %j', (scheduleType, principals) => {
  expect(buildSchedule(issuedLoan({ scheduleType }).records.loan).map(({ principal }) => principal)).toEqual(
    principals,
  );
});

test('each day earns over its own year’s length', () => {
  // One day is 366 kopecks in 2027 and 365 in 2028.
  expect(interestBetween(365 * 366 * 10, 10, '2027-12-29', '2028-01-03')).toBe(2 * 366 + 3 * 365);
  expect(interestBetween(rubles(1000), 10, '2028-01-03', '2027-12-29')).toBe(0);
});

test('any schedule returns the whole amount, in steps that can be shared out', () => {
  const terms = fc.record({
    amount: fc.integer({ min: rubles(500_000), max: rubles(30_000_000) }),
    rate: fc.oneof(
      fc.constantFrom(1, 99),
      fc.integer({ min: 100, max: 9900 }).map((points) => points / 100),
    ),
    termMonths: fc.oneof(fc.constant(36), fc.integer({ min: 3, max: 36 })),
    issuedAt: fc.nat(1461).map((days) => addDays('2027-01-01', days)),
    scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
  });
  fc.assert(
    fc.property(terms, (each) => {
      const principals = buildSchedule(each).map(({ principal }) => principal);
      expect(sum(principals)).toBe(each.amount);
      expect(Math.min(...principals.filter(Boolean))).toBeGreaterThanOrEqual(
        smallestPrincipalStep(each.amount),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
