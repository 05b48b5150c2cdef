import { markOf, recordedLoan, type Conduct, type PublishedLoan } from '@lepta/domain';
import type { Compare, Records } from '../core/ledger/differences';

/** The borrower's record, and the marks on its cards, say of a loan what the loan does. */
export async function auditRecord(
  records: Records,
  compare: Compare,
  loan: PublishedLoan,
  conduct?: Conduct,
): Promise<void> {
  const { id, businessId } = loan;
  const [business, marks] = await Promise.all([
    records.get('businesses', businessId),
    records.get('businessMarks', businessId),
  ]);
  const rebuilt = recordedLoan(loan, conduct);
  const entry = `${businessId}.loans.${id}`;
  compare('trackRecord', `businesses/${entry}`, business?.loans[id], rebuilt);
  compare('trackRecord', `businessMarks/${entry}`, marks?.loans[id], conduct && markOf(rebuilt));
}
