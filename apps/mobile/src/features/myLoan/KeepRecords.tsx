import { useLoanRecords } from '@lepta/client';
import { isIssued, type IssuedLoan, type Loan } from '@lepta/domain';
import type { ReactNode } from 'react';

/** One loan after another, or they would all hold up the one that is on the screen. */
function RecordsReader({ loans: [loan, ...rest] }: { loans: readonly IssuedLoan[] }): ReactNode {
  const { data, isError, isPaused } = useLoanRecords(loan ?? null);
  return rest.length > 0 && (data || isError || isPaused) && <RecordsReader loans={rest} />;
}

/** Reads the records of every loan that is still owed on, so that each one's schedule is in the saved copy. */
export function KeepRecords({ loans }: { loans: readonly Loan[] }): ReactNode {
  const owed = loans
    .filter(isIssued)
    .filter(({ status, servicing }) => status !== 'repaid' || servicing.lateCharge > 0);
  return <RecordsReader loans={owed} />;
}
