import { shareOf, sum, taxOnBase, type Kopecks, type TaxPayerLine, type WalletTax } from '@lepta/domain';
import type { Reader } from '../core/store/store';

export const baseOf = (lines: readonly TaxPayerLine[]): Kopecks =>
  sum(lines.map(({ interest, lateCharges }) => interest + lateCharges));

/** One line for each borrower, by name. */
export function byPayer(lines: readonly TaxPayerLine[]): TaxPayerLine[] {
  const payers = new Map<string, TaxPayerLine>();
  for (const line of lines) {
    const { interest = 0, lateCharges = 0, tax = 0 } = payers.get(line.inn) ?? {};
    payers.set(line.inn, {
      ...line,
      interest: interest + line.interest,
      lateCharges: lateCharges + line.lateCharges,
      tax: tax + line.tax,
    });
  }
  return [...payers.values()].sort((a, b) => a.name.localeCompare(b.name, 'ru'));
}

/** A person's year so far in the register. */
export async function registeredPayers(reader: Reader, inn: string, year: number): Promise<TaxPayerLine[]> {
  const records = reader.collection('taxRecords').where('inn', '==', inn).where('year', '==', year);
  return byPayer((await reader.list(records)).flatMap(({ payers }) => payers));
}

/** Lines of tax alone, which share a sum among payers by what each paid and add up to it exactly. */
function sharesOfTax(tax: Kopecks, payers: readonly TaxPayerLine[]): TaxPayerLine[] {
  const whole = baseOf(payers);
  let hi = 0;
  return payers.flatMap((payer) => {
    const lo = hi;
    hi += baseOf([payer]);
    const share = shareOf(tax, { lo, hi }, whole);
    return share === 0 ? [] : { ...payer, interest: 0, lateCharges: 0, tax: share };
  });
}

/**
 * The lines that bring the register up to `yearTax`, with the income that it has yet to take in. A shortfall made
 * up, or a change of residency, belongs to those who paid earlier in the year.
 */
export async function shareYearsTax(
  wallet: WalletTax,
  { year, yearTax, closedBase, closedTax }: Record<'year' | 'yearTax' | 'closedBase' | 'closedTax', number>,
  income: readonly TaxPayerLine[],
  readEarlier: () => TaxPayerLine[] | Promise<TaxPayerLine[]>,
): Promise<TaxPayerLine[]> {
  const onEarlier = income.length > 0 ? Math.min(taxOnBase(wallet, year, closedBase), yearTax) : yearTax;
  return byPayer([
    ...(onEarlier === closedTax ? [] : sharesOfTax(onEarlier - closedTax, await readEarlier())),
    ...sharesOfTax(yearTax - onEarlier, income),
    ...income,
  ]);
}
