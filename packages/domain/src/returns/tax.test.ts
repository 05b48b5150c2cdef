import { expect, test } from 'vitest';
import { taxOnResult } from './tax';

const totals = { withheld: { '2026-12-31': 26_50, '2027-01-31': 13_00 }, taxSettled: { '2027-01': -50 } };

test.each([
  ['', 56_00],
  ['2026', 26_50],
  ['2027', 29_50],
])('the tax of the period "%s" is what was withheld, settled and is still owed in it', (period, tax) => {
  expect(taxOnResult(totals, period, 17_00, '2027-02-01')).toBe(tax);
});
