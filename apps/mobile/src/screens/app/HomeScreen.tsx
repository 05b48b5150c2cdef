import { shortCompanyName } from '@lepta/domain';
import { FadeInView, Card, DividedList, ListRow, QueryContent, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { AutoInvestNotice } from '@/features/autoInvest/AutoInvestNotice';
import { NextStepCard } from '@/features/home/NextStepCard';
import { homeStrings } from '@/features/home/strings';
import { UpcomingCard } from '@/features/home/UpcomingCard';
import { WalletHero } from '@/features/home/WalletHero';
import { HoldBanner } from '@/features/money';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { usePortfolio } from '@/features/portfolio/usePortfolio';
import { StatsCard } from '@/features/stats/StatsCard';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { useMe } from '@/hooks';

export function HomeScreen(): ReactNode {
  const t = useStrings(homeStrings);
  const { navigate } = useNavigation();
  return (
    <Screen
      title={t('title')}
      subtitle={shortCompanyName(useMe().displayName ?? '')}
      actions={<NotificationBell />}
    >
      <QueryContent query={usePortfolio()}>
        {(portfolio) => (
          <>
            <DebtBanner />
            <NextStepCard {...portfolio} />
            <FadeInView>
              <WalletHero {...portfolio} />
            </FadeInView>
            <HoldBanner />
            <AutoInvestNotice />
            <UpcomingCard {...portfolio} />
          </>
        )}
      </QueryContent>
      <Card rows>
        <DividedList>
          <ListRow icon="history" title={t('link.History')} onPress={() => navigate('History')} />
          <ListRow icon="autorenew" title={t('link.AutoInvest')} onPress={() => navigate('AutoInvest')} />
        </DividedList>
      </Card>
      <StatsCard />
    </Screen>
  );
}
