import { expect, test } from 'vitest';
import { usualPeriods } from './period';

test('the usual periods reach back over New Year', () => {
  expect(usualPeriods('2027-01-31')).toEqual({
    thisMonth: { from: '2027-01-01', to: '2027-01-31' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
    thisYear: { from: '2027-01-01', to: '2027-01-31' },
    lastYear: { from: '2026-01-01', to: '2026-12-31' },
  });
});

test('last month can end on 29 February', () => {
  expect(usualPeriods('2028-03-31').lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
