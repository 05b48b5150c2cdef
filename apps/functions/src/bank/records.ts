import type { BankLine, BankPayment, StatementLine } from '@lepta/domain';
import type { Work } from '../core/store/work';

/** Drafts the record of a line of the bank account. It moves no money. */
export function recordLine(
  work: Work,
  { direction, date, number, amount, counterparty, purpose }: BankLine,
  fields: Pick<BankPayment, 'id' | 'status'> & Partial<BankPayment>,
): BankPayment {
  const payment: BankPayment = {
    direction,
    date,
    number,
    amount,
    counterparty,
    purpose,
    entryKey: null,
    lineId: null,
    target: null,
    cause: null,
    note: null,
    payoutId: null,
    rowId: null,
    createdAt: work.now,
    ...fields,
  };
  work.create('bankPayments', payment);
  return payment;
}

/** Ties a record that was made by hand to the statement's line, and takes the bank's own details. */
export function confirmRecord(
  work: Work,
  paymentId: string,
  { id: lineId, date, number, counterparty, purpose, entryKey }: StatementLine,
): void {
  work.update('bankPayments', paymentId, { lineId, date, number, counterparty, purpose, entryKey });
}
