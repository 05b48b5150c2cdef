import { expect, test } from 'vitest';
import { spansOf, ticksAround } from './scales';

test('each step starts where the last ended, through zero too, and a total starts from zero', () => {
  const steps = [{ value: 20, total: true }, { value: 2 }, { value: -30 }, { value: -8, total: true }];
  expect(spansOf(steps).map(({ from, to }) => `${from} to ${to}`)).toEqual([
    '0 to 20',
    '20 to 22',
    '22 to -8',
    '0 to -8',
  ]);
});

test.each([
  ['a rise', [100, 640], [0, 200, 400, 600, 800]],
  ['a fall below zero', [500, -30], [-200, 0, 200, 400, 600]],
  ['a change finer than the least step', [400, 403], [400, 410]],
  ['no change', [400, 400], [400, 410]],
  ['nothing', [0, 0], [0, 10]],
])('an axis encloses %s', (_, values, ticks) => {
  expect(ticksAround(values, 10)).toEqual(ticks);
});
