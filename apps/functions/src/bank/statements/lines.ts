import { findReferences, plainNumber, type StatementLine } from '@lepta/domain';
import { Tally } from '../../core/ledger/differences';
import { derivedId } from '../../core/store/ids';
import { entryKey } from '../payments/handEntry';
import type { Statement } from '../statement';

const MOST_REFERENCES = 4;

/** Oldest first, as a loan must take them. Within a day, a line with a reference is matched to a hand entry first. */
const inImportOrder = (a: StatementLine, b: StatementLine): number =>
  a.date.localeCompare(b.date) || b.references.length - a.references.length;

/** Identical payments are counted off, so two in one file are two, and the same two in the next file are not new. */
export function linesOf({ payments, banks }: Statement, ownAccount: string): StatementLine[] {
  const seen = new Tally();
  const lines = payments.map((payment): StatementLine => {
    const { direction, date, amountKopecks: amount, purpose } = payment;
    const party = direction === 'in' ? payment.payer : payment.payee;
    const number = plainNumber(payment.number);
    const references = findReferences(purpose).slice(0, MOST_REFERENCES);
    const likeness = JSON.stringify([direction, date, number, party.account, amount, references]);
    seen.add(likeness, 1);
    return {
      id: derivedId(likeness, seen.get(likeness) ?? 0),
      direction,
      date,
      number,
      amount,
      counterparty: { ...party, bankName: '', corrAccount: '', ...banks.get(party.bik) },
      purpose,
      ownAccount,
      references,
      entryKey: direction === 'in' ? entryKey({ number, payerAccount: party.account, amount }) : null,
    };
  });
  return lines.sort(inImportOrder);
}
