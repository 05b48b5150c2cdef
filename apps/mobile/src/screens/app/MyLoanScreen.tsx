import { isPublished } from '@lepta/domain';
import { Button, QueryContent, useStrings } from '@lepta/ui';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { FundingCard } from '@/features/myLoan/FundingCard';
import { LoanActions } from '@/features/myLoan/LoanActions';
import { LoanHero } from '@/features/myLoan/LoanHero';
import { LoanSwitcher } from '@/features/myLoan/LoanSwitcher';
import { MilestonesCard } from '@/features/myLoan/MilestonesCard';
import { NoApplicationsCard } from '@/features/myLoan/NoApplicationsCard';
import { myLoanStrings } from '@/features/myLoan/strings';
import { useMyLoans } from '@/features/myLoan/useMyLoans';
import { WhatNextBanner } from '@/features/myLoan/WhatNextBanner';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useMe, useOpenTab } from '@/hooks';
import type { TabRoutes } from '@/navigation/routes';

export function MyLoanScreen(): ReactNode {
  const t = useStrings(myLoanStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { params } = useRoute<RouteProp<TabRoutes, 'MyLoan'>>();
  const query = useMyLoans();
  const loans = query.data?.filter(({ status }) => status !== 'draft') ?? [];
  const loan =
    loans.find(({ id }) => id === params?.loanId) ??
    loans.find(({ cancelledBecause }) => cancelledBecause !== 'withdrawn') ??
    loans[0];

  return (
    <Screen title={t('title')} subtitle={useMe().displayName ?? undefined} actions={<NotificationBell />}>
      {loan ? (
        <>
          <LoanSwitcher loans={loans} shownId={loan.id} onPick={(loanId) => openTab('MyLoan', { loanId })} />
          <LoanHero loan={loan} />
          <WhatNextBanner loan={loan} />
          {isPublished(loan) && ['fundraising', 'funded'].includes(loan.status) && (
            <FundingCard loan={loan} />
          )}
          <MilestonesCard loan={loan} />
          <LoanActions loan={loan} />
          {loans.every(({ status }) => status !== 'review') && (
            <Button
              variant="outline"
              icon="plus"
              title={t('applyAgain')}
              onPress={() => navigate('Application')}
            />
          )}
        </>
      ) : (
        <QueryContent query={query}>{() => <NoApplicationsCard />}</QueryContent>
      )}
    </Screen>
  );
}
