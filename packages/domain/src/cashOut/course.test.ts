import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { cashOutPrice } from './course';

const createdAt = Date.parse('2027-03-01T23:59:00+03:00');

test.each([
  [100, [100, 100]],
  [97.5, [100, 99, 98, 97.5, 97.5]],
  [85, [100, 99, 97, 96, 94, 93, 91, 90, 88, 87, 85, 85]],
  [50, [100, 95, 90, 85, 80, 75, 70, 65, 60, 55, 50, 50]],
])('the price falls day by day to a floor of %s', (floorPercent, prices) => {
  const on = (_, days) => cashOutPrice({ floorPercent, createdAt }, addDays('2027-03-01', days));
  expect(prices.map(on)).toEqual(prices);
});
