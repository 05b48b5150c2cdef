import { expect, test } from 'vitest';
import { kopecks, percent, percentOf, proportion } from './money';

test('a half rounds away from zero', () => {
  expect([proportion(5, 1, 2), proportion(-5, 1, 2), proportion(4, 1, 3)]).toEqual([3, -3, 1]);
});

test('a product past 2^53 stays exact', () => {
  expect(proportion(2_999_999_999, 2_999_999_999, 3_000_000_000)).toBe(2_999_999_998);
});

test('a percentage that no float holds exactly is still exact', () => {
  expect(percentOf(1_000_000, 1.15)).toBe(11_500);
  expect(percent(1, 99).parse(1.15)).toBe(1.15);
  expect(percent(1, 99).safeParse(1.155).success).toBe(false);
});

test.each([0, -1, 100.5, NaN, 1e13])('%d is no stored amount', (amount) => {
  expect(kopecks.safeParse(amount).success).toBe(false);
});
