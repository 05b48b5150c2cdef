import { loansOfBorrower } from '@lepta/client';
import { LOAN_STATUSES } from '@lepta/domain';
import { Heading, LoanStatusBadge, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { PagedTable } from '../../components';
import { clientsStrings } from './strings';

export function BorrowerLoans({ userId }: { userId: string }): ReactNode {
  const t = useStrings(clientsStrings);
  const format = useFormat();
  return (
    <PagedTable
      label={t('loans')}
      filters={<Heading title={t('loans')} />}
      list={loansOfBorrower(userId, LOAN_STATUSES)}
      columns={[
        { title: t('date'), kind: 'code', value: ({ createdAt }) => format.numericDay(createdAt) },
        { title: t('purpose'), value: ({ purpose }) => purpose || null },
        { title: t('status'), cell: ({ status }) => <LoanStatusBadge status={status} /> },
        { title: t('amount'), kind: 'money', value: ({ amount }) => amount },
      ]}
      linkTo={({ id }) => ['Loan', { loanId: id }]}
      empty={{ title: t('noLoans') }}
    />
  );
}
