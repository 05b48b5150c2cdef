import { newestLoansFirst, shortCompanyName, type BorrowerRecords, type NamedLoan } from '@lepta/domain';
import { LoanStatusBadge, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Table, type Column } from '../../../components';
import { loanFieldStrings } from '../../loans/strings';
import { recordStrings } from './strings';

/** The loans behind both records, each once. */
export function RecordedLoans({ records }: { records: BorrowerRecords }): ReactNode {
  const t = useStrings(recordStrings);
  const field = useStrings(loanFieldStrings);
  const { numericDay } = useFormat();
  const byId = new Map([...records.company, ...records.representative].map((loan) => [loan.id, loan]));
  if (byId.size === 0) return null;
  const columns: Column<NamedLoan>[] = [
    { title: t('publishedAt'), kind: 'code', value: ({ publishedAt }) => numericDay(publishedAt) },
    { title: field('borrower'), value: ({ companyName }) => shortCompanyName(companyName) },
    { title: field('status'), cell: ({ status }) => <LoanStatusBadge status={status} /> },
    { title: field('rating'), value: ({ rating }) => rating },
    { title: field('amount'), kind: 'money', value: ({ amount }) => amount },
  ];
  return (
    <Table
      label={t('loans')}
      columns={columns}
      items={newestLoansFirst([...byId.values()])}
      linkTo={({ id }) => ['Loan', { loanId: id }]}
      dense
      cards
    />
  );
}
