import { openLoans, usePagedList } from '@lepta/client';
import { ANY_LOAN, isFiltered, isPublished, isRaising } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ListScreen } from '@/components';
import { LoanCard } from '@/features/loans/LoanCard';
import { LoanFilters } from '@/features/loans/LoanFilters';
import { loansStrings } from '@/features/loans/strings';
import { useNow } from '@/hooks';

export function LoansScreen(): ReactNode {
  const t = useStrings(loansStrings);
  const { navigate } = useNavigation();
  const now = useNow();
  const [filter, setFilter] = useState(ANY_LOAN);
  const loans = usePagedList(openLoans(filter));
  const advice = isFiltered(filter)
    ? {
        title: t('empty.noMatch'),
        hint: t('empty.filtered'),
        action: { title: t('filters.reset'), onPress: () => setFilter(ANY_LOAN) },
      }
    : {
        title: t('empty.none'),
        hint: t('empty.unfiltered'),
        action: { title: t('empty.autoInvest'), onPress: () => navigate('AutoInvest') },
      };
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      header={<LoanFilters filter={filter} onChange={setFilter} />}
      list={{ ...loans, data: loans.data?.filter(isPublished).filter((loan) => isRaising(loan, now)) }}
      renderItem={(loan) => <LoanCard loan={loan} now={now} />}
      empty={{ icon: 'briefcase-search-outline', ...advice }}
    />
  );
}
