import { expect, test } from 'vitest';
import { rubles } from '../money';
import { emptyWallet } from '../wallet/model';
import { isTaxResident } from './owed';
import { taxCover, taxRatesMet, withResidency } from './residency';

const walletWith = (base: number, available = 0) => ({
  ...emptyWallet('anna'),
  available: rubles(available),
  taxYears: { 2027: { base: rubles(base), withheld: base * 13 } },
});

test('a status holds from its year on, and leaves earlier years alone', () => {
  const abroad = withResidency(walletWith(1000), 2027, false);
  expect([2026, 2027, 2028].map((year) => isTaxResident(abroad, year))).toEqual([true, false, false]);
  expect(isTaxResident(withResidency(abroad, 2028, true), 2027)).toBe(false);
});

test.each([
  [0, [13]],
  [2_400_000, [13]],
  [2_400_001, [13, 15]],
  [60_000_000, [13, 15, 18, 20, 22]],
])('an income of %i ₽ meets the rates %j', (base, rates) => {
  expect(taxRatesMet(walletWith(base), 2027)).toEqual(rates);
  expect(taxRatesMet(withResidency(walletWith(base), 2027, false), 2027)).toEqual([30]);
});

test.each([
  [500, 170, 0],
  [100, 100, 70],
])('of 170 ₽ owed, a wallet of %i ₽ holds %i and is %i short', (available, held, short) => {
  expect(taxCover(withResidency(walletWith(1000, available), 2027, false))).toEqual({
    held: rubles(held),
    short: rubles(short),
  });
});
