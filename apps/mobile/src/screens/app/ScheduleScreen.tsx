import { isIssued, isOnSchedule, payoffQuote, type IssuedLoan } from '@lepta/domain';
import { Card, ListRow, QueryContent, StateCard, useStrings } from '@lepta/ui';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { LoanSwitcher } from '@/features/myLoan/LoanSwitcher';
import { useMyLoans } from '@/features/myLoan/useMyLoans';
import { ArrearsBanner, WaitingMoneyBanner } from '@/features/schedule/DebtBanners';
import { DuesHero } from '@/features/schedule/DuesHero';
import { InstallmentCards } from '@/features/schedule/InstallmentCards';
import { scheduleStrings } from '@/features/schedule/strings';
import { useOpenTab, useToday } from '@/hooks';
import type { TabRoutes } from '@/navigation/routes';

function dueSoonest(loans: IssuedLoan[]): IssuedLoan | undefined {
  const [soonest] = loans.flatMap(({ nextDueDate }) => nextDueDate ?? []).sort();
  return loans.find(({ nextDueDate }) => nextDueDate === soonest) ?? loans[0];
}

export function ScheduleScreen(): ReactNode {
  const t = useStrings(scheduleStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { params } = useRoute<RouteProp<TabRoutes, 'Schedule'>>();
  const today = useToday();
  const query = useMyLoans();
  const loans = query.data?.filter(isIssued) ?? [];
  const loan = loans.find(({ id }) => id === params?.loanId) ?? dueSoonest(loans);

  return (
    <Screen title={t('title')} subtitle={loan && t('loan', { amount: loan.amount, issuedAt: loan.issuedAt })}>
      {loan ? (
        <>
          <LoanSwitcher
            loans={loans}
            shownId={loan.id}
            onPick={(loanId) => openTab('Schedule', { loanId })}
          />
          <DuesHero loan={loan} today={today} />
          <ArrearsBanner loan={loan} today={today} />
          <WaitingMoneyBanner loan={loan} />
          {isOnSchedule(loan) && (
            <Card rows>
              <ListRow
                icon="flag-checkered"
                title={t('payoff')}
                caption={t('payoffCaption', payoffQuote(loan, today))}
                onPress={() => navigate('PaymentDetails', { loanId: loan.id, installment: 'payoff' })}
              />
            </Card>
          )}
          <InstallmentCards loan={loan} />
        </>
      ) : (
        <QueryContent query={query}>
          {() => (
            <StateCard
              icon="calendar-blank-outline"
              title={t('empty')}
              hint={t('emptyHint')}
              action={{ title: t('openMyLoan'), onPress: () => openTab('MyLoan') }}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
