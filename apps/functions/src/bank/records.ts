import assert from 'node:assert';
import { paymentKeys, type BankLine, type BankPayment, type StatementLine } from '@lepta/domain';
import type { Work } from '../core/store/work';

/** Drafts the record of a line of the bank account. It moves no money. */
export function recordLine(
  work: Work,
  { direction, date, number, amount, counterparty, purpose, ownAccount = null }: BankLine,
  fields: Pick<BankPayment, 'id' | 'status'> & Partial<BankPayment>,
): BankPayment {
  const recorded = {
    direction,
    date,
    number,
    amount,
    counterparty,
    purpose,
    ownAccount,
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
  const payment = { ...recorded, searchKeys: paymentKeys(recorded) };
  work.create('bankPayments', payment);
  return payment;
}

/** Changes a record that `work` has read, together with what it is found by. */
export function amendRecord(work: Work, paymentId: string, fields: Partial<BankPayment>): void {
  const payment = work.peek('bankPayments', paymentId);
  assert(payment, `Payment ${paymentId} was not read`);
  work.update('bankPayments', paymentId, { ...fields, searchKeys: paymentKeys({ ...payment, ...fields }) });
}

/** Ties a record that was made by hand to the statement's line, and takes the bank's own details. */
export function confirmRecord(
  work: Work,
  paymentId: string,
  { id: lineId, date, number, counterparty, purpose, entryKey, ownAccount = null }: StatementLine,
): void {
  amendRecord(work, paymentId, { lineId, date, number, counterparty, purpose, entryKey, ownAccount });
}
