import { loansOfBorrower } from '@lepta/client';
import { LOAN_STATUSES } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PagedTable } from '../../components';
import { loanStrings } from './strings';
import { useLoanColumns } from './useLoanColumns';

export function BorrowerLoans({ borrowerId }: { borrowerId: string }): ReactNode {
  const t = useStrings(loanStrings);
  const { appliedAt, status, amount, outstanding, daysOverdue } = useLoanColumns();
  return (
    <PagedTable
      label={t('ofBorrower')}
      list={loansOfBorrower(borrowerId, LOAN_STATUSES)}
      columns={[appliedAt, status, amount, outstanding, daysOverdue]}
      linkTo={({ id }) => ['Loan', { loanId: id }]}
      csvName="borrower-loans"
      empty={{ title: t('noApplications') }}
    />
  );
}
