import { shareOf, sum, type Kopecks, type TaxPayerLine } from '@lepta/domain';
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
export function sharesOfTax(tax: Kopecks, payers: readonly TaxPayerLine[]): TaxPayerLine[] {
  const whole = baseOf(payers);
  let hi = 0;
  return payers.flatMap((payer) => {
    const lo = hi;
    hi += baseOf([payer]);
    const share = shareOf(tax, { lo, hi }, whole);
    return share === 0 ? [] : { ...payer, interest: 0, lateCharges: 0, tax: share };
  });
}
