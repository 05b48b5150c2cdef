import { expect, test } from 'vitest';
import { rubles } from '../money';
import { earmarked } from '../standingWithdrawal/gathered';
import { spendable, stillOwed } from '../wallet/debt';
import { emptyWallet } from '../wallet/model';
import { BUILT_IN_CALENDAR } from '../workingDays';
import { isTaxResident, taxOwed } from './owed';
import { isWithholdingOn, taxDeadline, taxPeriodOf } from './periods';
import { incomeTax } from './scale';

test.each([
  [0, 0],
  [3.84, 0],
  [3.85, 1],
  [50, 7],
  [2_400_000, 312_000],
  [2_400_010, 312_002],
  [5_000_000, 702_000],
  [20_000_000, 3_402_000],
  [50_000_000, 9_402_000],
  [10_000_000_000, 2_198_402_000],
])('a resident’s tax on %d ₽ is %d ₽', (base, tax) => {
  expect(incomeTax(rubles(base), { resident: true })).toBe(rubles(tax));
});

test('a non-resident pays one rate, and another scale can be given', () => {
  expect(incomeTax(rubles(60_000_005), { resident: false })).toBe(rubles(18_000_002));
  const scale = { fromYear: 2020, resident: [{ above: 0, rate: 10 }], nonResident: 30 } as const;
  expect(incomeTax(rubles(3_000_000), { resident: true, scale })).toBe(rubles(300_000));
});

test.each([
  ['2027-04-22', '2027-04-01', '2027-04-22', '2027-04-28'],
  ['2027-03-01', '2027-03-01', '2027-03-22', '2027-03-29'],
  ['2027-02-23', '2027-02-23', '2027-02-28', '2027-03-05'],
  ['2027-10-31', '2027-10-23', '2027-10-31', '2027-11-08'],
  ['2027-12-05', '2027-12-01', '2027-12-22', '2027-12-28'],
  ['2027-12-31', '2027-12-23', '2027-12-31', '2027-12-30'],
])('%s is in the period from %s to %s, paid by %s', (day, from, to, deadline) => {
  expect(taxPeriodOf(day)).toEqual({ id: from, year: 2027, from, to });
  expect(taxDeadline(taxPeriodOf(day), BUILT_IN_CALENDAR)).toBe(deadline);
});

test('withholding is on unless the day is outside its dates', () => {
  const settings = { startsOn: '2027-03-02', endsOn: '2027-03-03' };
  const days = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'];
  expect(days.map((day) => isWithholdingOn(settings, day))).toEqual([false, true, true, false]);
  expect(isWithholdingOn(null, '2027-03-01')).toBe(true);
});

test('a change of residency leaves earlier years alone', () => {
  const wallet = { residentFrom: { 2027: false, 2029: true } };
  const years = [2026, 2027, 2028, 2029];
  expect(years.map((year) => isTaxResident(wallet, year))).toEqual([true, false, false, true]);
});

test('what can be spent is what settling would leave, and tax comes before a debt', () => {
  const paid = (base: number, changes = {}) => ({
    ...emptyWallet('anna'),
    available: base * 87,
    taxYears: { 2027: { base: base * 100, withheld: base * 13 } },
    ...changes,
  });
  const abroad = { residentFrom: { 2027: false } };
  expect([paid(2), paid(4), paid(100, abroad)].map(spendable)).toEqual([2_00, 3_00, 70_00]);
  expect(spendable(paid(100, { ...abroad, available: 5_00 }))).toBe(0);
  expect(stillOwed(paid(100, { ...abroad, available: 5_00 }))).toBe(0);
  expect(stillOwed(paid(100, { ...abroad, debt: 80_00 }))).toBe(10_00);
  const standing = { available: 1000_00, standing: 'income', gathered: { income: 87_00 } };
  expect(earmarked(paid(100, { ...abroad, ...standing }))).toBe(70_00);
});

test('what was reported at the year’s end is no longer owed', () => {
  expect(taxOwed({ taxYears: { 2027: { base: 4_00, withheld: 52, unwithheld: 48 } } })).toBe(0);
});
