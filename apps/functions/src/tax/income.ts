import {
  addDays,
  shareOf,
  startOfMoscowDay,
  sum,
  taxPeriodOf,
  type Day,
  type Kopecks,
  type TaxPayerLine,
} from '@lepta/domain';
import type { Reader, Store } from '../core/store/store';
import { ownerOf } from '../transfers/owners';

type Payer = Pick<TaxPayerLine, 'borrowerId' | 'name' | 'inn'>;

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

/** Period id → the taxable income of some accounts by borrower, on the days from one to another. */
export type IncomeReader = (userIds: string[], from: Day, to: Day) => Promise<Map<string, TaxPayerLine[]>>;

/** It reads each loan's borrower once, however many people it is asked about. */
export function incomeReader(store: Store): IncomeReader {
  const records = store.scratch();
  const payers: Record<string, Promise<Payer>> = {};
  async function payerOf(loanId: string): Promise<Payer> {
    const { borrowerId } = await records.need('loans', loanId);
    const { name, inn } = await ownerOf(records, borrowerId);
    return { borrowerId, name, inn };
  }

  return async (userIds, from, to) => {
    const periods = new Map<string, TaxPayerLine[]>();
    for (const userId of userIds) {
      const credits = store
        .collection('transactions')
        .where('userId', '==', userId)
        .where('type', 'in', ['interest', 'lateCharge'])
        .where('createdAt', '>=', startOfMoscowDay(from))
        .where('createdAt', '<', startOfMoscowDay(addDays(to, 1)))
        .orderBy('createdAt', 'desc');
      for (const { type, amount, tax, loanId, day } of await store.list(credits)) {
        if (tax === undefined || !loanId) continue;
        const { id } = taxPeriodOf(day);
        const lines = periods.get(id) ?? [];
        const interest = type === 'interest' ? amount : 0;
        const payer = await (payers[loanId] ??= payerOf(loanId));
        lines.push({ ...payer, interest, lateCharges: amount - interest, tax: 0 });
        periods.set(id, lines);
      }
    }
    return new Map([...periods].map(([id, lines]) => [id, byPayer(lines)]));
  };
}
