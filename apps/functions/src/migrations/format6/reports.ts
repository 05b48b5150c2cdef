import { isIssued } from '@lepta/domain';
import { overEach, type Pass } from '../../core/formats/migration';
import { bookLoanChange, FIGURES_KEPT_FROM, NO_LOANS } from '../../core/ledger/loanBook';
import { derivedId } from '../../core/store/ids';

/** Each loan enters the loan book as it stands. Nothing tells how the book stood on earlier days. */
export const openLoanBook: Pass[] = [
  overEach('loans', async (work, loan) => {
    if (!isIssued(loan)) return;
    const booked = await work.list(work.collection('loanChanges').where('loanId', '==', loan.id).limit(1));
    if (booked.length === 0) bookLoanChange(work, NO_LOANS, loan, derivedId('opening', loan.id));
  }),
  // No client is approved and no loan issued without staff.
  overEach('staff', async (work) => {
    if (!(await work.get('sweepMarks', FIGURES_KEPT_FROM)))
      work.create('sweepMarks', { id: FIGURES_KEPT_FROM, round: work.today });
  }),
];
