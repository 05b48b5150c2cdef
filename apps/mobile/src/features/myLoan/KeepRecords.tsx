import { useLoanRecords } from '@lepta/client';
import { isIssued, type IssuedLoan, type Loan } from '@lepta/domain';
import type { ReactNode } from 'react';

function RecordsReader({ loan }: { loan: IssuedLoan }): ReactNode {
  useLoanRecords(loan);
  return null;
}

/** Reads the records of every loan that is still owed on, so that each one's schedule is in the saved copy. */
export function KeepRecords({ loans }: { loans: readonly Loan[] }): ReactNode {
  return loans
    .filter(isIssued)
    .filter(({ status, servicing }) => status !== 'repaid' || servicing.lateCharge > 0)
    .map((loan) => <RecordsReader key={loan.id} loan={loan} />);
}
