import { businessById, useDocument } from '@lepta/client';
import { shortCompanyName, type Business } from '@lepta/domain';
import { QueryContent, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { BusinessCard } from '@/features/business/BusinessCard';
import { RecordedLoansCard } from '@/features/business/RecordedLoansCard';
import { RecordHero } from '@/features/business/RecordHero';
import { businessStrings } from '@/features/business/strings';
import { TurnoverCard } from '@/features/business/TurnoverCard';
import { IdentityNotice } from '@/features/identity/IdentityNotice';
import { ExposureCard } from '@/features/portfolio/ExposureCard';
import { useMe, useOpenTab, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

function Cards({ business }: { business: Business }): ReactNode {
  const today = useToday();
  const loans = Object.values(business.loans);
  return (
    <>
      <RecordHero loans={loans} today={today} />
      <ExposureCard businessId={business.id} />
      <BusinessCard business={business} />
      <TurnoverCard turnover={business.turnover} />
      <RecordedLoansCard loans={loans} today={today} />
    </>
  );
}

export function BorrowerScreen({ route }: ScreenProps<'Borrower'>): ReactNode {
  const t = useStrings(businessStrings);
  const openTab = useOpenTab();
  const approved = useMe().kycStatus === 'approved';
  const query = useDocument(approved ? businessById(route.params.businessId) : null);
  if (!approved)
    return (
      <Screen title={t('title')}>
        <StateCard icon="lock-outline" title={t('closed.title')} hint={t('closed.hint')} />
        <IdentityNotice />
      </Screen>
    );
  return (
    <Screen title={query.data ? shortCompanyName(query.data.name) : t('title')}>
      <QueryContent query={query}>
        {(business) =>
          business ? (
            <Cards business={business} />
          ) : (
            <StateCard
              icon="store-search-outline"
              title={t('missing.title')}
              hint={t('missing.hint')}
              action={{ title: t('missing.action'), onPress: () => openTab('Loans') }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
