import { loanBook } from '@lepta/client';
import { ChoiceChips, commonStrings, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, PagedTable } from '../../components';
import { useUrlChoice } from '../../hooks';
import { loanFieldStrings, loanStrings } from './strings';
import { useLoanColumns } from './useLoanColumns';

const STATUSES = [
  'fundraising',
  'funded',
  'active',
  'overdue',
  'default',
  'repaid',
  'cancelled',
  'rejected',
] as const;

export function LoanBookScreen(): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const [status, setStatus] = useUrlChoice('status', STATUSES);
  const options = [
    { value: null, label: common('all') },
    ...STATUSES.map((value) => ({ value, label: common(`loanStatus.${value}`) })),
  ];
  return (
    <Page subtitle={t('bookSubtitle')}>
      <PagedTable
        label={t('bookSubtitle')}
        list={loanBook(status ? [status] : STATUSES)}
        columns={Object.values(useLoanColumns())}
        filters={
          <ChoiceChips label={field('status')} options={options} value={status} onChange={setStatus} />
        }
        csvName="loans"
        linkTo={({ id }) => ['Loan', { loanId: id }]}
      />
    </Page>
  );
}
