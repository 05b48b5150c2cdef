import { MIN_INVESTMENT, reservedOrHeld } from '@lepta/domain';
import { FadeInView, Hero, Stack, StateCard, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useOpenTab } from '@/hooks';
import { AccountReturnTiles } from './AccountReturnTiles';
import { DefaultsCard } from './DefaultsCard';
import { FiguresExplanation } from './FiguresExplanation';
import { type HoldingGroupName, holdingGroupsOf } from './holdingGroups';
import { HoldingGroupsCard } from './HoldingGroupsCard';
import { LargestExposuresCard } from './LargestExposuresCard';
import { MonthlyReceiptsCard } from './MonthlyReceiptsCard';
import { RatingSharesCard } from './RatingSharesCard';
import { ResultCard } from './ResultCard';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

export function PortfolioOverview({
  portfolio,
  onOpen,
}: {
  portfolio: Portfolio;
  onOpen: (name: HoldingGroupName) => void;
}): ReactNode {
  const t = useStrings(portfolioStrings);
  const { money } = useFormat();
  const openTab = useOpenTab();
  const { value, wallet, totals } = portfolio;
  const reserved = reservedOrHeld(wallet);
  const holdingGroups = holdingGroupsOf(portfolio);
  return (
    <>
      <FadeInView>
        <Hero
          testID="portfolio-value"
          label={t('value')}
          value={money(value)}
          caption={reserved > 0 ? t('reserved', { amount: money(reserved) }) : undefined}
          action={<FiguresExplanation />}
        >
          <AccountReturnTiles portfolio={portfolio} />
        </Hero>
      </FadeInView>
      <FadeInView order={1}>
        {holdingGroups.length === 0 ? (
          <StateCard
            icon="briefcase-outline"
            title={t('empty.title')}
            hint={t('empty.hint', { minimum: MIN_INVESTMENT })}
            action={{ variant: 'filled', title: t('empty.action'), onPress: () => openTab('Loans') }}
          />
        ) : (
          <Stack gap={16}>
            <RatingSharesCard {...portfolio} />
            <HoldingGroupsCard holdingGroups={holdingGroups} onOpen={onOpen} />
            <LargestExposuresCard {...portfolio} />
            <MonthlyReceiptsCard {...portfolio} />
            {totals.earned && <ResultCard totals={totals} wallet={wallet} />}
            <DefaultsCard {...portfolio} />
          </Stack>
        )}
      </FadeInView>
    </>
  );
}
