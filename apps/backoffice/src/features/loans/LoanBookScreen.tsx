import { loanBook, loansOfBorrowers, useCalendar, useList, type ListSpec } from '@lepta/client';
import { commonStrings, Grid, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, PagedTable, SearchField, Select } from '../../components';
import { useToday, useUrlSort, useUrlText } from '../../hooks';
import { SearchNotes } from '../clients/SearchNotes';
import { clientsStrings } from '../clients/strings';
import { useClientSearch } from '../clients/useClientSearch';
import { ARREARS_AGES, loansLateBy } from './arrearsAges';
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

const BEING_REPAID = ['active', 'overdue', 'default'];

export function LoanBookScreen(): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const clients = useStrings(clientsStrings);
  const today = useToday();
  const calendar = useCalendar();
  const { appliedAt: _appliedAt, ...columns } = useLoanColumns();
  const [text, setText] = useUrlText('q');
  const [filter, setFilter] = useUrlText('status');
  const search = useClientSearch(text);
  const found = useList(search.list);
  const status = STATUSES.find((each) => each === filter);
  const age = ARREARS_AGES.find((each) => each.filter === filter);
  const mostOverdueFirst = BEING_REPAID.includes(filter);
  const sort = useUrlSort(
    [mostOverdueFirst ? 'nextDueDate' : 'createdAt', 'amount', 'rate', 'principalOutstanding'],
    mostOverdueFirst ? 'asc' : 'desc',
  );

  function listed(): ListSpec<'loans'> | null {
    if (search.active) return found.data ? loansOfBorrowers(found.data.map(({ id }) => id)) : null;
    return age ? loansLateBy(age, today, calendar) : loanBook(status ? [status] : STATUSES, sort.order);
  }

  const options = [
    ...STATUSES.map((value) => ({ value, label: common(`loanStatus.${value}`) })),
    ...ARREARS_AGES.map((each) => ({ value: each.filter, label: t('late', each) })),
  ];
  return (
    <Page subtitle={t('bookSubtitle')}>
      <PagedTable
        label={t('bookSubtitle')}
        list={listed()}
        columns={Object.values(columns)}
        sort={search.active || age ? undefined : sort}
        linkTo={({ id }) => ['Loan', { loanId: id }]}
        csvName="loans"
        notes={<SearchNotes cutShort={search.cutShort} error={search.error ?? found.error} />}
        filters={
          <Grid minWidth={360} gap={12}>
            <SearchField
              label={clients('search')}
              placeholder={t('searchHint')}
              value={text}
              onChange={setText}
            />
            {!search.active && (
              <Select label={field('status')} options={options} value={filter} onChange={setFilter} />
            )}
          </Grid>
        }
      />
    </Page>
  );
}
