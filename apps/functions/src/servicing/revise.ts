import { isDeepStrictEqual } from 'node:util';
import {
  conductOf,
  daysOverdue,
  installmentId,
  isIssued,
  loanAccountOf,
  loanQueue,
  MAX_LOAN_EVENTS,
  refuse,
  reviseLoan,
  rowsOf,
  totalOf,
  type DatedLoan,
  type Day,
  type JournalEdit,
  type LoanEvent,
  type LoanJournal,
  type LoanRecords,
  type Revision,
  type StepTask,
} from '@lepta/domain';
import { recordLoan } from '../businesses/record';
import { draftCase } from '../collections/cases';
import { enqueue } from '../core/jobs/handler';
import { bookFiguresOf, bookLoanChange } from '../core/ledger/loanBook';
import { post } from '../core/ledger/post';
import { notifyAndSend } from '../core/messaging/notify';
import type { StoredName } from '../core/store/collections';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { readLoanRecords, scheduleKey } from '../portfolio/schedules';
import { borrowerNotice } from './notices';
import { payBorrower } from './payBorrower';

const rowIdsOf = (loanId: string, rows: number): string[] =>
  Array.from({ length: rows }, (_, index) => installmentId(loanId, index + 1));

/** What a revision reads beside the loan and its journal, which `work` must have loaded. It is for reading ahead. */
export function revisionKeys(work: Work, loanId: string): (readonly [StoredName, string])[] {
  const [loan, journal] = [work.peek('loans', loanId), work.peek('loanJournals', loanId)];
  if (!loan || !isIssued(loan) || !journal) return [];
  return [
    scheduleKey({ loanId, scheduleVersion: 1 }),
    ['businesses', loan.businessId],
    ['businessMarks', loan.businessId],
    ...rowIdsOf(loanId, journal.rows).map((id) => ['repayments', id] as const),
  ];
}

/** Brings the loan's documents in `repayments` into line with its schedule as it now stands. */
async function writeRows(work: Work, storedRows: number, { records, state }: Revision): Promise<void> {
  const { id: loanId, borrowerId } = records.loan;
  const rows = rowsOf(state, records.calendar);
  const storedIds = rowIdsOf(loanId, storedRows);
  await work.load(storedIds.map((id) => ['repayments', id]));
  for (const { number, dueDate, principal, interest, paidAt, status } of rows) {
    const id = installmentId(loanId, number);
    const row = { id, loanId, borrowerId, number, dueDate, principal, interest, paidAt, status };
    if (!isDeepStrictEqual(row, work.peek('repayments', id))) work.set('repayments', row);
  }
  for (const id of storedIds.slice(rows.length)) work.delete('repayments', id);
}

function settleWithOperator(work: Work, { records, fromOperator }: Revision): void {
  const { id: loanId, companyName } = records.loan;
  const row = { type: 'correction', amount: Math.abs(fromOperator), loanId, companyName } as const;
  if (fromOperator > 0) post(work, { ...row, from: 'operator', to: loanAccountOf(loanId) });
  if (fromOperator < 0) post(work, { ...row, from: loanAccountOf(loanId), to: 'operator' });
}

function kindOf({ toHolders, state }: Revision): StepTask['kind'] {
  if (totalOf(toHolders) > 0) return 'payout';
  return state.status === 'default' ? 'default' : 'overdue';
}

/** The one way in which an issued loan changes: drafts a revision, its money, and the job for the holders. */
export async function draftRevision(
  work: Work,
  before: LoanRecords<DatedLoan>,
  edit: JournalEdit,
  asOf: Day = work.today,
): Promise<Revision> {
  const revision = reviseLoan(before, edit, asOf);
  const { records, step, toBorrower } = revision;
  const { loan, journal, schedules } = records;
  const { id: loanId, borrowerId, companyName } = loan;

  work.set('loans', loan);
  work.set('loanJournals', journal);
  bookLoanChange(work, bookFiguresOf(before.loan), loan);
  for (const schedule of schedules.slice(before.schedules.length)) work.create('schedules', schedule);
  await Promise.all([
    writeRows(work, before.journal.rows, revision),
    recordLoan(work, loanId, conductOf(revision.state, records.calendar)),
  ]);
  if ([before.loan, loan].some((each) => daysOverdue(each, revision.state.today) > 0))
    await draftCase(work, records, revision.state);

  settleWithOperator(work, revision);
  if (toBorrower > 0) await payBorrower(work, loan, 'excess', toBorrower);
  if (step) enqueue(work, loanQueue(loanId), { kind: kindOf(revision), loanId, step }, loan.investorsCount);
  const kind = borrowerNotice(before.loan.status, loan.status);
  const { lateCharge } = loan.servicing;
  if (kind === 'loan-repaid') notifyAndSend(work, borrowerId, { kind, loanId, companyName, lateCharge });
  else if (kind) notifyAndSend(work, borrowerId, { kind, loanId, companyName });
  return revision;
}

export async function editJournal(
  work: Work,
  loanId: string,
  edit: (journal: LoanJournal) => JournalEdit,
): Promise<Revision> {
  const records = await readLoanRecords(work, loanId);
  return draftRevision(work, records, edit(records.journal));
}

export const addEvent = (work: Work, loanId: string, event: LoanEvent): Promise<Revision> =>
  editJournal(work, loanId, ({ events }) => {
    if (events.length >= MAX_LOAN_EVENTS) refuse({ reason: 'loan-takes-no-payments' });
    return { events: [...events, { id: newId(), enteredAt: work.now, ...event }] };
  });

/** What a proposal about a loan rests on. The passing of a day does not change it. */
export const eventsBasis = ({ journal }: LoanRecords): unknown =>
  journal.events.map((event) => (event.kind === 'opening' ? event.reversed : [event.id, event.date]));
