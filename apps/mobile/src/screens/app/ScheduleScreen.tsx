import { isIssued, type IssuedLoan } from '@lepta/domain';
import { QueryContent, StateCard, useStrings } from '@lepta/ui';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IssuedLoanScreen } from '@/features/myLoan/LiveLoanGate';
import { LoanSwitcher } from '@/features/myLoan/LoanSwitcher';
import { OtherNeedsCard } from '@/features/myLoan/OtherNeedsCard';
import { useLiveLoan } from '@/features/myLoan/useLiveLoan';
import { useLoansInNeed, useMyLoans } from '@/features/myLoan/useMyLoans';
import { LoanBanners } from '@/features/rescheduling/LoanBanners';
import { ArrearsBanner } from '@/features/schedule/DebtBanners';
import { DuesHero } from '@/features/schedule/DuesHero';
import { InstallmentCards } from '@/features/schedule/InstallmentCards';
import { LoanLinksCard } from '@/features/schedule/LoanLinksCard';
import { scheduleStrings } from '@/features/schedule/strings';
import { useOpenTab } from '@/hooks';
import type { TabRoutes } from '@/navigation/routes';

function dueSoonest(loans: IssuedLoan[]): IssuedLoan | undefined {
  const [soonest] = loans.flatMap(({ nextDueDate }) => nextDueDate ?? []).sort();
  return loans.find(({ nextDueDate }) => nextDueDate === soonest) ?? loans[0];
}

export function ScheduleScreen(): ReactNode {
  const t = useStrings(scheduleStrings);
  const openTab = useOpenTab();
  const { params } = useRoute<RouteProp<TabRoutes, 'Schedule'>>();
  const query = useMyLoans();
  const loans = query.data?.filter(isIssued) ?? [];
  const needs = useLoansInNeed(loans);
  const wantedId = params?.loanId ?? needs[0]?.loan.id;
  const loan = loans.find(({ id }) => id === wantedId) ?? dueSoonest(loans);
  const liveLoan = useLiveLoan(loan ?? null);
  const show = (loanId: string): void => openTab('Schedule', { loanId });

  return (
    <IssuedLoanScreen title={t('title')} loan={loan}>
      {loan ? (
        <>
          <LoanSwitcher loans={loans} shownId={loan.id} onPick={show} />
          <OtherNeedsCard needs={needs} shownId={loan.id} onPick={show} />
          <QueryContent query={liveLoan}>
            {(live) => (
              <>
                <DuesHero live={live} />
                <ArrearsBanner live={live} />
                <LoanBanners live={live} />
                <LoanLinksCard live={live} />
                <InstallmentCards live={live} />
              </>
            )}
          </QueryContent>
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
    </IssuedLoanScreen>
  );
}
