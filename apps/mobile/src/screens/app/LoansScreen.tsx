import { ANY_LOAN, isFiltered, keywordsOf, type LoanSort } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ListScreen, SearchBox } from '@/components';
import { LoanCard } from '@/features/loans/LoanCard';
import { LoanFilters } from '@/features/loans/LoanFilters';
import { LoanSortButton } from '@/features/loans/LoanSortButton';
import { loansStrings } from '@/features/loans/strings';
import { useOpenLoans } from '@/features/loans/useOpenLoans';
import { useNow } from '@/hooks';

export function LoansScreen(): ReactNode {
  const t = useStrings(loansStrings);
  const { navigate } = useNavigation();
  const now = useNow();
  const [filter, setFilter] = useState(ANY_LOAN);
  const [sort, setSort] = useState<LoanSort>('closing');
  const [search, setSearch] = useState('');
  const keywords = keywordsOf(search);
  const loans = useOpenLoans({ filter, sort, keywords }, now);
  const unfiltered =
    keywords.length > 0
      ? { title: t('empty.notFound'), hint: t('empty.searched') }
      : {
          title: t('empty.none'),
          hint: t('empty.unfiltered'),
          action: { title: t('empty.autoInvest'), onPress: () => navigate('AutoInvest') },
        };
  const advice = isFiltered(filter)
    ? {
        title: t('empty.noMatch'),
        hint: t('empty.filtered'),
        action: { title: t('filters.reset'), onPress: () => setFilter(ANY_LOAN) },
      }
    : unfiltered;
  return (
    <ListScreen
      title={t('title')}
      subtitle={t(`sort.${sort}`)}
      actions={<LoanSortButton sort={sort} onChange={setSort} />}
      header={
        <>
          <SearchBox label={t('search')} value={search} onChange={setSearch} />
          <LoanFilters filter={filter} onChange={setFilter} />
        </>
      }
      list={loans}
      renderItem={(loan) => <LoanCard loan={loan} now={now} />}
      empty={{ icon: 'briefcase-search-outline', ...advice }}
    />
  );
}
