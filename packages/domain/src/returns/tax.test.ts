import { expect, test } from 'vitest';
import { taxOnResult } from './tax';

/** A non-resident's 200 ₽ and 100 ₽. December's tax was settled in January, and January's is still owed. */
const totals = { withheld: { '2026-12-31': 26_00, '2027-01-31': 13_00 }, taxSettled: 34_00 };
const wallet = {
  residentFrom: { 2026: false },
  taxYears: { 2026: { base: 200_00, withheld: 60_00 }, 2027: { base: 100_00, withheld: 13_00 } },
};

test.each([
  ['', 90_00, 39_00],
  ['2025', 0, 0],
  ['2026', 60_00, 26_00],
  ['2027', 30_00, 13_00],
])('the period "%s" has the tax on its own income', (year, ofAccount, ofPosition) => {
  expect(taxOnResult(totals, year, wallet)).toBe(ofAccount);
  expect(taxOnResult(totals, year)).toBe(ofPosition);
});
