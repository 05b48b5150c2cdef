import { journalOf, loanById, useDocument, useLoanRecords } from '@lepta/client';
import { isIssued, type LoanRecords } from '@lepta/domain';
import { loadedTogether, QueryContent, type Loadable } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useReportPreview } from '../../components';

export function useRecordsOf(loanId: string): Loadable<LoanRecords> {
  const loan = useDocument(loanById(loanId));
  const records = useLoanRecords(loan.data && isIssued(loan.data) ? loan.data : null);
  return loadedTogether(loan, records, (_loan, loaded) => loaded);
}

interface PreviewedLoanProps {
  loanId: string;
  children: (records: LoanRecords) => ReactNode;
}

/** A loan as it stood when its preview was first shown. If its journal then changes, the dialog is outdated. */
export function PreviewedLoan({ loanId, children }: PreviewedLoanProps): ReactNode {
  const query = useRecordsOf(loanId);
  // A copy from an earlier visit would look like a change as soon as the server answered.
  const live = useDocument(journalOf(loanId)).isFetchedAfterMount ? query.data : undefined;
  const [seen, setSeen] = useState<LoanRecords>();
  const outdated = seen && seen.journal !== live?.journal;
  if (live !== seen && !outdated) setSeen(live);
  const whenLoaded = outdated ? 'outdated' : 'current';
  useReportPreview(seen ? whenLoaded : 'loading');
  return <QueryContent query={{ ...query, data: seen }}>{children}</QueryContent>;
}
