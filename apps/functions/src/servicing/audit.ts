import {
  eventsOfKind,
  partsGiven,
  receivedBefore,
  reviseLoan,
  rowsOf,
  sum,
  totalOf,
  type LoanJournal,
} from '@lepta/domain';
import { Tally, type AuditCheck } from '../core/ledger/differences';
import { readLoanRecords } from '../portfolio/schedules';

function balanceBy({ events, given, returned, covered }: LoanJournal): number {
  const received = [
    ...eventsOfKind(events, 'payment').map(({ amount }) => amount),
    ...eventsOfKind(events, 'opening').map(receivedBefore),
  ];
  return sum(received) + covered - totalOf(partsGiven(given)) - returned;
}

/** Replays each loan: its figures, its account and its rows must be what its events give. */
export const auditLoans: AuditCheck = async (store, compare) => {
  const work = store.scratch();
  await work.list(work.collection('loans').where('cohortYear', '>', 0));
  await work.list(work.collection('schedules'));

  const rebuilt = new Tally();
  for (const journal of await work.list(work.collection('loanJournals'))) {
    const { id, revisedOn } = journal;
    const records = await readLoanRecords(work, id);
    rebuilt.add(`loanAccounts/${id}`, balanceBy(journal));
    rebuilt.add(`repayments of ${id}`, journal.rows);
    if (!revisedOn) continue;

    const again = reviseLoan(records, {}, revisedOn);
    compare(`loans/${id}`, records.loan, again.records.loan);
    compare(`loanJournals/${id}`, journal, { ...again.records.journal, rows: journal.rows });
    for (const row of rowsOf(again.state, records.calendar))
      rebuilt.add(`repayments of ${id} ${row.status}`, totalOf(row));
  }

  const stored = new Tally();
  for await (const { id, balance } of store.readThrough(store.collection('loanAccounts')))
    stored.add(`loanAccounts/${id}`, balance);
  for await (const row of store.readThrough(store.collection('repayments'))) {
    stored.add(`repayments of ${row.loanId}`, 1);
    if (work.peek('loanJournals', row.loanId)?.revisedOn)
      stored.add(`repayments of ${row.loanId} ${row.status}`, totalOf(row));
  }
  compare('servicing', Object.fromEntries(stored), Object.fromEntries(rebuilt));
};
