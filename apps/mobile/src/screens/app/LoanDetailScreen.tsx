import { isRaising, shortCompanyName } from '@lepta/domain';
import { QueryContent, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { LoanVerdictCard } from '@/features/autoInvest/LoanVerdictCard';
import { OtherArrearsBanner } from '@/features/business/marks';
import { IdentityNotice } from '@/features/identity/IdentityNotice';
import { BorrowerCards } from '@/features/loanDetail/BorrowerCards';
import { InvestCard } from '@/features/loanDetail/InvestCard';
import { InvestSheet } from '@/features/loanDetail/InvestSheet';
import { MyPositionsCard } from '@/features/loanDetail/MyPositionsCard';
import { StakeCard } from '@/features/loanDetail/StakeCard';
import { loanDetailStrings } from '@/features/loanDetail/strings';
import { OfferedRating, TermsHero } from '@/features/loanDetail/TermsHero';
import { useInvestForm } from '@/features/loanDetail/useInvestForm';
import { useProspect } from '@/features/loanDetail/useProspect';
import { MoneyButton } from '@/features/money';
import { RatingRecordCard } from '@/features/stats/RatingRecordCard';
import { useMe, useNow, useOpenTab } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

export function LoanDetailScreen({ route }: ScreenProps<'LoanDetail'>): ReactNode {
  const t = useStrings(loanDetailStrings);
  const now = useNow();
  const openTab = useOpenTab();
  const { kycStatus } = useMe();
  const query = useProspect(route.params.loanId);
  const form = useInvestForm(query.data, now);
  const loan = query.data?.loan;
  const raising = !!loan && isRaising(loan, now);

  return (
    <Screen
      title={loan ? shortCompanyName(loan.companyName) : t('title')}
      actions={loan && <OfferedRating loan={loan} now={now} />}
      footer={
        raising && (
          <MoneyButton
            action={form.action}
            title={t('invest.submit')}
            disabled={form.largest === 0}
            onPress={form.submit}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(prospect) =>
          prospect ? (
            <>
              <OtherArrearsBanner loanId={prospect.loan.id} businessId={prospect.loan.businessId} />
              <TermsHero loan={prospect.loan} now={now} />
              {prospect.loan.issuedAt ? (
                <MyPositionsCard loanId={prospect.loan.id} />
              ) : (
                prospect.reservation && <StakeCard reservation={prospect.reservation} raising={raising} />
              )}
              {raising && kycStatus !== 'pending' && <IdentityNotice />}
              {raising && kycStatus === 'approved' && (
                <QueryContent query={form.buyer}>
                  {(buyer) => <InvestCard prospect={prospect} buyer={buyer} form={form} now={now} />}
                </QueryContent>
              )}
              {raising && <LoanVerdictCard prospect={prospect} now={now} />}
              <BorrowerCards loan={prospect.loan} now={now} />
              <RatingRecordCard rating={prospect.loan.macroRating} />
            </>
          ) : (
            <StateCard
              icon="briefcase-search-outline"
              title={t('missing.title')}
              hint={t('missing.hint')}
              action={{ title: t('missing.action'), onPress: () => openTab('Loans') }}
            />
          )
        }
      </QueryContent>
      <InvestSheet form={form} />
    </Screen>
  );
}
