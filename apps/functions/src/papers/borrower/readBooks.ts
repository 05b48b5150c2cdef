import { eventsOfKind, type LoanJournal, type Period } from '@lepta/domain';
import type { Work } from '../../core/store/work';
import { readLoanRecords } from '../../portfolio/schedules';
import type { Desk } from '../paper';
import { loanBook, type BankFacts, type LoanBook } from './loanBook';
import { isBlank } from './turnover';

async function readBankFacts(work: Work, { id: loanId, events }: LoanJournal): Promise<BankFacts> {
  const isMigrated = eventsOfKind(events, 'opening').length > 0;
  const [payouts, payments] = await Promise.all([
    work.list(work.collection('payouts').where('loanId', '==', loanId)),
    isMigrated ? work.list(work.collection('bankPayments').where('target.id', '==', loanId)) : [],
  ]);
  return {
    earlierPayments: payments.filter(
      ({ status, rowId }) => status === 'credited' && !events.some(({ id }) => id === rowId),
    ),
    returns: payouts.flatMap(({ kind, status, settledOn: date, amount }) =>
      kind === 'excess' && status === 'settled' && date ? { date, amount } : [],
    ),
  };
}

/** The borrower's loans that had a balance or a movement in the period, oldest first. */
export async function readBooks(
  { store, user }: Pick<Desk, 'store' | 'user'>,
  period: Period,
): Promise<LoanBook[]> {
  const loans = await store.list(
    store
      .collection('loans')
      .where('borrowerId', '==', user.id)
      .where('status', 'in', ['active', 'overdue', 'default', 'repaid']),
  );
  const books = await Promise.all(
    loans.map(({ id }) =>
      store.atOneInstant(async (work) => {
        const records = await readLoanRecords(work, id);
        return loanBook(records, await readBankFacts(work, records.journal));
      }),
    ),
  );
  return books
    .filter((book) => !isBlank(book.turnover(period)))
    .sort((one, other) => one.loan.issuedAt.localeCompare(other.loan.issuedAt));
}
