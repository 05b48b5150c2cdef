import { yearOf, type Day } from '../calendar';
import { proportion, sum, type Kopecks } from '../money';
import type { WalletTax } from '../tax/model';
import { taxOnBase, taxOwed, taxYearsOf } from '../tax/owed';
import { taxAtCredit } from '../tax/scale';
import type { AccountTotals } from './model';

const LAST_DAY: Day = '9999-12-31';

const withheldBy = ({ withheld = {} }: AccountTotals, date: Day): Kopecks =>
  sum(Object.entries(withheld).map(([day, amount]) => (day <= date ? amount : 0)));

/**
 * The tax on all that was credited through a day, whenever it was settled and even if it is still owed. It is counted
 * back from today's, since what later credits withheld tells their base.
 */
export function taxBy(wallet: WalletTax, totals: AccountTotals, date: Day): Kopecks {
  const later = taxYearsOf(wallet).map((year) => {
    const end = `${year}-12-31`;
    if (end <= date) return 0;
    const { base = 0, unwithheld = 0 } = wallet.taxYears?.[year] ?? {};
    const since = proportion(
      withheldBy(totals, end) - withheldBy(totals, date),
      10_000,
      taxAtCredit(10_000, end),
    );
    const baseThen = year > yearOf(date) ? 0 : Math.max(0, base - since);
    return taxOnBase(wallet, year, base) - unwithheld - taxOnBase(wallet, year, baseThen);
  });
  const all = withheldBy(totals, LAST_DAY) + (totals.taxSettled ?? 0) + taxOwed(wallet);
  return all - Math.min(Math.max(0, all), sum(later));
}

/** The tax on the result so far, or on a `year`'s. A position has no wallet, and counts what its receipts withheld. */
export function taxOnResult(totals: AccountTotals, year: string, wallet?: WalletTax): Kopecks {
  const by = (date: Day): Kopecks => (wallet ? taxBy(wallet, totals, date) : withheldBy(totals, date));
  return year ? by(`${year}-12-31`) - by(`${Number(year) - 1}-12-31`) : by(LAST_DAY);
}
