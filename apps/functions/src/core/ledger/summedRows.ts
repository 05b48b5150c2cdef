import {
  placeOf,
  type Account,
  type AccountKind,
  type Kopecks,
  type LedgerTotals,
  type Transaction,
} from '@lepta/domain';

type Row = Pick<Transaction, 'type' | 'amount' | 'from' | 'to' | 'loanId' | 'day'>;

/** Rows that bring an investor's own money in or take it out, or undo that. None is a gain or a loss. */
const MOVES: readonly Row['type'][] = ['deposit', 'withdrawal', 'refund', 'reversal', 'debt', 'correction'];
const TAXES: readonly Row['type'][] = ['tax', 'taxTopUp', 'taxRefund'];

/** How a balance counts in its owner's value. */
const SIGNS: Partial<Record<AccountKind, number>> = { available: 1, reserved: 1, held: 1, debt: -1 };

/** What a row adds to the summaries of the investors whose accounts it touches, by uid. */
export function ledgerTotalsOf({ type, amount, from, to, loanId, day }: Row): Map<string, LedgerTotals> {
  const totals = new Map<string, LedgerTotals>();
  if (loanId || ![...MOVES, ...TAXES].includes(type)) return totals;
  const gainOf = (userId: string, account: Account): Kopecks => {
    const { kind, id } = placeOf(account);
    return id === userId ? amount * (SIGNS[kind] ?? 0) : 0;
  };
  for (const { id } of [from, to].map(placeOf)) {
    const change = gainOf(id, to) - gainOf(id, from);
    if (change === 0) continue;
    totals.set(id, TAXES.includes(type) ? { taxSettled: -change } : { putIn: { [day]: change } });
  }
  return totals;
}
