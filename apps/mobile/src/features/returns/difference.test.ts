import type { ActualReturn } from '@lepta/domain';
import { expect, test } from 'vitest';
import { shownDifference } from './difference';

const NONE = { interest: 0, trading: 0, lateCharges: 0, losses: 0, fees: 0, tax: 0 };

const shown = (forecast: number, rate: number | null, points = {}, gains = {}) =>
  shownDifference({
    rate,
    gains: { ...NONE, ...gains },
    difference: { forecast, points: { ...NONE, idleCash: 0, ...points } },
  } as ActualReturn);

test('the rounded steps lead from 23.6% to 3.2% exactly, and a part too small to move the rate is still listed', () => {
  const points = { idleCash: -12.46, interest: -0.02, losses: -6.46, tax: -1.46, fees: -0.01 };
  expect(shown(23.56, 3.15, points, { losses: -6460, tax: -1460, fees: -10 })?.steps).toEqual([
    { part: 'idleCash', points: -12.5 },
    { part: 'interest', points: 0.1 },
    { part: 'losses', points: -6.5 },
    { part: 'fees', points: 0 },
    { part: 'tax', points: -1.5 },
  ]);
});

test('an account that made just its forecast has no steps', () => {
  expect(shown(26.82, 26.82)).toEqual({ forecast: 26.82, steps: [], rate: 26.82 });
});

test.each([
  ['a short history', 26.8, null],
  ['a total loss', -100, -100],
  ['a forecast of a loss', -12, -5],
  ['a forecast past 999%', 1000, 4],
])('%s is not explained in percent', (_, forecast, rate) => {
  expect(shown(forecast, rate)).toBeNull();
});
