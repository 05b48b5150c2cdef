import { isDeepStrictEqual } from 'node:util';
import { LOAN_LINES, type Loan, type LoanBookFigures } from '@lepta/domain';
import { recordOf } from '../recordOf';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

/** The sweep mark that holds the day of the upgrade, before which loans and clients were not recorded by day. */
export const FIGURES_KEPT_FROM = 'figuresKeptFrom';

export const NO_LOANS: LoanBookFigures = recordOf(LOAN_LINES, () => ({ count: 0, principal: 0 }));

const plus = (one: LoanBookFigures, other: LoanBookFigures, sign: 1 | -1): LoanBookFigures =>
  recordOf(LOAN_LINES, (line) => ({
    count: one[line].count + sign * other[line].count,
    principal: one[line].principal + sign * other[line].principal,
  }));

export const afterChanges = (
  figures: LoanBookFigures,
  changes: readonly { change: LoanBookFigures }[],
): LoanBookFigures => changes.reduce((total, { change }) => plus(total, change, 1), figures);

/** The book of a platform that has only this loan. */
export function bookFiguresOf({ servicing, status, amount, principalOutstanding }: Loan): LoanBookFigures {
  if (!servicing) return NO_LOANS;
  return recordOf(LOAN_LINES, (line) => {
    if (line === 'issued') return { count: 1, principal: amount };
    const count = line === status ? 1 : 0;
    return {
      count,
      principal: line === 'repaid' ? amount - principalOutstanding : count * principalOutstanding,
    };
  });
}

/** Books a loan's change under today, whatever the date of its cause, so that no past day's figures move. */
export function bookLoanChange(work: Work, booked: LoanBookFigures, loan: Loan, id: string = newId()): void {
  const figures = bookFiguresOf(loan);
  if (isDeepStrictEqual(figures, booked)) return;
  work.create('loanChanges', { id, loanId: loan.id, day: work.today, change: plus(figures, booked, -1) });
}
