import { isIssued, isPublished, shortCompanyName, type IssuedLoan } from '@lepta/domain';
import { Button, Card, QueryContent, Text, useStrings } from '@lepta/ui';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { CounterOfferCard } from '@/features/application/CounterOfferCard';
import { FundingCard } from '@/features/myLoan/FundingCard';
import { KeepRecords } from '@/features/myLoan/KeepRecords';
import { LoanActions } from '@/features/myLoan/LoanActions';
import { LoanHero } from '@/features/myLoan/LoanHero';
import { LoanSwitcher } from '@/features/myLoan/LoanSwitcher';
import { MilestonesCard } from '@/features/myLoan/MilestonesCard';
import { NoApplicationsCard } from '@/features/myLoan/NoApplicationsCard';
import { OtherNeedsCard } from '@/features/myLoan/OtherNeedsCard';
import { OpenQuestionsCard, PastQuestionsCard } from '@/features/myLoan/QuestionsCard';
import { myLoanStrings } from '@/features/myLoan/strings';
import { useLiveLoan } from '@/features/myLoan/useLiveLoan';
import { useLoansInNeed, useMyLoans, useQuestions } from '@/features/myLoan/useMyLoans';
import { WhatNextBanner } from '@/features/myLoan/WhatNextBanner';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { LoanBanners } from '@/features/rescheduling/LoanBanners';
import { DuesBanner } from '@/features/schedule/DebtBanners';
import { BankStatementsCard } from '@/features/statements/BankStatementsCard';
import { useMe, useOpenTab } from '@/hooks';
import type { TabRoutes } from '@/navigation/routes';

function IssuedLoanBanners({ loan }: { loan: IssuedLoan }): ReactNode {
  return (
    <QueryContent query={useLiveLoan(loan)}>
      {(live) => (
        <>
          <DuesBanner live={live} />
          <LoanBanners live={live} />
        </>
      )}
    </QueryContent>
  );
}

export function MyLoanScreen(): ReactNode {
  const t = useStrings(myLoanStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { params } = useRoute<RouteProp<TabRoutes, 'MyLoan'>>();
  const query = useMyLoans();
  const loans = query.data?.filter(({ status }) => status !== 'draft') ?? [];
  const needs = useLoansInNeed(loans);
  const loan =
    loans.find(({ id }) => id === params?.loanId) ??
    needs[0]?.loan ??
    loans.find(({ cancelledBecause }) => cancelledBecause !== 'withdrawn') ??
    loans[0];
  const questions = useQuestions(loan);
  const isAsked = questions.open.length > 0;
  const show = (loanId: string): void => openTab('MyLoan', { loanId });

  return (
    <Screen
      title={t('title')}
      subtitle={shortCompanyName(useMe().displayName ?? '')}
      actions={<NotificationBell />}
    >
      {loan ? (
        <>
          <LoanSwitcher loans={loans} shownId={loan.id} onPick={show} />
          <OtherNeedsCard needs={needs} shownId={loan.id} onPick={show} />
          {isAsked && <OpenQuestionsCard loan={loan} questions={questions.open} />}
          <LoanHero loan={loan} />
          {loan.status === 'review' && <CounterOfferCard loan={loan} />}
          {isIssued(loan) ? <IssuedLoanBanners loan={loan} /> : !isAsked && <WhatNextBanner loan={loan} />}
          {isPublished(loan) && ['fundraising', 'funded'].includes(loan.status) && (
            <FundingCard loan={loan} />
          )}
          {!isIssued(loan) && questions.past.length > 0 && <PastQuestionsCard questions={questions.past} />}
          {loan.status === 'review' && <BankStatementsCard application={loan} />}
          <MilestonesCard loan={loan} />
          <Card gap={8} title={t('purpose')}>
            <Text color="secondary">{loan.purpose}</Text>
          </Card>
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
      <KeepRecords loans={loans} />
    </Screen>
  );
}
