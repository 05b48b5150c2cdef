import assert from 'node:assert';
import {
  isInFlight,
  loanAccountOf,
  refuse,
  repaymentUses,
  reviseLoan,
  shortfallAfter,
  totalOf,
  withoutPayment,
  type Account,
  type Day,
  type Kopecks,
  type Revision,
} from '@lepta/domain';
import { post } from '../core/ledger/post';
import { notify, notifyAndSend } from '../core/messaging/notify';
import type { Work } from '../core/store/work';
import { readLoanRecords } from '../portfolio/schedules';
import { addEvent, editJournal } from './revise';

interface Repayment {
  amount: Kopecks;
  /** The bank's date, today or earlier. */
  date: Day;
  from: Account;
}

function tellBorrower(work: Work, { records, state }: Revision, eventId: string): void {
  const { id: loanId, borrowerId, companyName } = records.loan;
  const use = repaymentUses(records.journal.events, state).find(({ id }) => id === eventId);
  assert(use);
  const { amount, waiting, returned } = use;
  const short = shortfallAfter(state, use.date);
  const tell = short > 0 ? notifyAndSend : notify;
  tell(work, borrowerId, {
    kind: 'repayment-received',
    loanId,
    companyName,
    amount,
    paid: totalOf(use),
    waiting,
    returned,
    short,
  });
}

/** Credits a repayment to the account of a loan that takes it, applies it, and returns the id of its row. */
export async function receiveRepayment(
  work: Work,
  loanId: string,
  { amount, date, from }: Repayment,
): Promise<string> {
  assert(date <= work.today, 'A payment cannot be dated in the future');
  const { companyName } = await work.need('loans', loanId);
  const id = post(work, { type: 'repayment', amount, from, to: loanAccountOf(loanId), loanId, companyName });
  tellBorrower(work, await addEvent(work, loanId, { kind: 'payment', id, date, amount }), id);
  return id;
}

/** A statement has shown another date than staff typed, and the bank's decides. */
export async function redateRepayment(work: Work, loanId: string, rowId: string, date: Day): Promise<void> {
  const revision = await editJournal(work, loanId, ({ events }) => ({
    events: events.map((event) => (event.id === rowId ? { ...event, date } : event)),
  }));
  // A payment from before a loan's opening event has no event of its own, and keeps its date.
  const hasMoved = revision.records.journal.events.some(({ id }) => id === rowId);
  if (hasMoved && shortfallAfter(revision.state, date) > 0) tellBorrower(work, revision, rowId);
}

export interface Reversal {
  amount: Kopecks;
  to: 'bank' | 'unmatched';
  /** The row of the payment that was posted in error. */
  linkedId: string;
}

/** An excess that came of the error must be stopped first, or the operator would pay it to the borrower. */
export async function refuseExcessInFlight(
  work: Work,
  loanId: string,
  { amount, linkedId }: Reversal,
): Promise<void> {
  const before = await readLoanRecords(work, loanId);
  const events = withoutPayment(before.journal.events, linkedId, amount);
  const { records, state } = reviseLoan(before, { events }, work.today);
  if (records.journal.returned <= state.excess) return;
  const payouts = await work.list(work.collection('payouts').where('loanId', '==', loanId));
  if (payouts.some(isInFlight)) refuse({ reason: 'excess-in-flight' });
}

/** Takes a payment away, so that the debt comes back. */
export async function reverseRepayment(work: Work, loanId: string, reversal: Reversal): Promise<void> {
  const { amount, linkedId } = reversal;
  const { records } = await editJournal(work, loanId, ({ events }) => ({
    events: withoutPayment(events, linkedId, amount),
  }));
  const { borrowerId, companyName } = records.loan;
  post(work, { ...reversal, type: 'correction', from: loanAccountOf(loanId), loanId, companyName });
  notifyAndSend(work, borrowerId, { kind: 'repayment-reversed', loanId, companyName, amount });
}
