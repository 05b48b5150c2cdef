import assert from 'node:assert';
import {
  conductOf,
  eventsOfKind,
  isIssued,
  isPublished,
  partsGiven,
  receivedBefore,
  reviseLoan,
  rowsOf,
  sum,
  totalOf,
  type IssuedLoan,
  type LoanJournal,
  type StoredSchedule,
} from '@lepta/domain';
import { auditRecord } from '../businesses/audit';
import { auditCase } from '../collections/audit';
import { sumsByKey, type AuditChecks, type Records } from '../core/ledger/differences';
import { readCalendar, scheduleKey } from '../portfolio/schedules';

function balanceBy({ events, given, returned, covered }: LoanJournal): number {
  const received = [
    ...eventsOfKind(events, 'payment').map(({ amount }) => amount),
    ...eventsOfKind(events, 'opening').map(receivedBefore),
  ];
  return sum(received) + covered - totalOf(partsGiven(given)) - returned;
}

const schedulesOf = (records: Records, { id: loanId, servicing }: IssuedLoan): Promise<StoredSchedule[]> =>
  Promise.all(
    Array.from({ length: servicing.schedules }, async (_, index) => {
      const key = scheduleKey({ loanId, scheduleVersion: index + 1 });
      return (await records.get(...key)) ?? assert.fail(`${key.join('/')} is missing`);
    }),
  );

/** Replays a loan: its figures, its account, its rows and its borrower's record must be what its events give. */
export const auditLoans: AuditChecks = {
  async loan(records, compare, id) {
    const [loan, journal, account, rows] = await Promise.all([
      records.get('loans', id),
      records.get('loanJournals', id),
      records.get('loanAccounts', id),
      records.list('repayments', { loanId: id }),
    ]);
    compare('loanAccount', `loanAccounts/${id}.balance`, account?.balance, journal ? balanceBy(journal) : 0);
    compare('installments', `repayments of ${id}.count`, rows.length, journal?.rows);
    if (loan && isPublished(loan) && !isIssued(loan)) await auditRecord(records, compare, loan);
    if (!journal?.revisedOn) return;

    assert(loan && isIssued(loan), `loans/${id} has a journal, and is not issued`);
    const calendar = await readCalendar(records);
    const schedules = await schedulesOf(records, loan);
    const again = reviseLoan({ loan, journal, schedules, calendar }, {}, journal.revisedOn);
    compare('loanState', `loans/${id}`, loan, again.records.loan);
    compare('loanState', `loanJournals/${id}`, journal, { ...again.records.journal, rows: journal.rows });
    const [stored, rebuilt] = [rows, rowsOf(again.state, calendar)].map((installments) =>
      sumsByKey(installments.map((row) => [row.status, totalOf(row)])),
    );
    compare('installments', `repayments of ${id}`, stored, rebuilt);

    await auditCase(records, compare, again.records, again.state);
    await auditRecord(records, compare, again.records.loan, conductOf(again.state, calendar));
  },
};
