import { shortCompanyName } from '@lepta/domain';
import { FadeInView, Card, DividedList, ListRow, QueryContent, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { AutoInvestNotice } from '@/features/autoInvest/AutoInvestNotice';
import { FillingCard } from '@/features/basket/FillingCard';
import { RunningCashOutCard } from '@/features/cashOut/RunningCashOutCard';
import { IdleCashCard } from '@/features/home/IdleCashCard';
import { NextStepCard } from '@/features/home/NextStepCard';
import { homeStrings } from '@/features/home/strings';
import { UpcomingCard } from '@/features/home/UpcomingCard';
import { useAdvice } from '@/features/home/useAdvice';
import { WalletHero } from '@/features/home/WalletHero';
import { HoldBanner } from '@/features/money';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { usePortfolio } from '@/features/portfolio/usePortfolio';
import { StatsCard } from '@/features/stats/StatsCard';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { TaxOwedBanner } from '@/features/wallet/TaxOwedBanner';
import { LimitNearCard } from '@/features/yearlyLimit/forecastCards';
import { OtherPlatformsCard } from '@/features/yearlyLimit/OtherPlatformsCard';
import { useMe, useWallet } from '@/hooks';

export function HomeScreen(): ReactNode {
  const t = useStrings(homeStrings);
  const { navigate } = useNavigation();
  const query = usePortfolio();
  const stored = useWallet().data;
  // The balance and its buttons do not depend on the summary.
  const wallet = query.data?.wallet ?? (query.isError ? stored : null);
  const advice = useAdvice(query);
  const step = advice?.kind === 'step' ? advice.step : null;
  const idle = advice?.kind === 'idle' ? advice : null;
  return (
    <Screen
      title={t('title')}
      subtitle={shortCompanyName(useMe().displayName ?? '')}
      actions={<NotificationBell />}
    >
      {wallet && (
        <>
          <DebtBanner />
          <TaxOwedBanner onlyIfShort />
          {step && <NextStepCard step={step} />}
          <FadeInView>
            <WalletHero wallet={wallet} portfolio={query.data} secondary={step !== null} />
          </FadeInView>
          <HoldBanner />
          <FillingCard wallet={wallet} />
          <RunningCashOutCard />
          <AutoInvestNotice />
          {idle && <IdleCashCard {...idle} />}
          {advice?.kind === 'limit' && <LimitNearCard {...advice} />}
          {advice?.kind === 'otherPlatforms' && <OtherPlatformsCard />}
        </>
      )}
      <QueryContent query={query}>{(portfolio) => <UpcomingCard {...portfolio} />}</QueryContent>
      <Card rows>
        <DividedList>
          {!idle && step !== 'invest' && (
            <ListRow
              icon="briefcase-plus-outline"
              title={t('link.Basket')}
              onPress={() => navigate('Basket')}
            />
          )}
          <ListRow icon="history" title={t('link.History')} onPress={() => navigate('History')} />
          <ListRow icon="autorenew" title={t('link.AutoInvest')} onPress={() => navigate('AutoInvest')} />
        </DividedList>
      </Card>
      <StatsCard />
    </Screen>
  );
}
