import { isDeepStrictEqual } from 'node:util';
import { isPublished, markOf, recordedLoan, type Conduct } from '@lepta/domain';
import type { Work } from '../core/store/work';

/**
 * Copies a loan, as `work` has drafted it, into its borrower's record. A record that is missing holds up no
 * money: the audit reports it.
 */
export async function recordLoan(work: Work, loanId: string, conduct?: Conduct): Promise<void> {
  const loan = await work.need('loans', loanId);
  if (!isPublished(loan)) return;
  const { businessId: id } = loan;
  const [business, marks] = await Promise.all([
    work.get('businesses', id),
    conduct && work.get('businessMarks', id),
  ]);

  const recorded = recordedLoan(loan, conduct);
  if (business && !isDeepStrictEqual(business.loans[loanId], recorded))
    work.update('businesses', id, { loans: { ...business.loans, [loanId]: recorded } });
  if (conduct && !isDeepStrictEqual(marks?.loans[loanId], markOf(recorded)))
    work.set('businessMarks', { id, loans: { ...marks?.loans, [loanId]: markOf(recorded) } });
}
