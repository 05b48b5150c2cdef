import { QueryContent, SegmentedControl, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { type HoldingGroupName, holdingGroupsOf } from '@/features/portfolio/holdingGroups';
import { PortfolioOverview } from '@/features/portfolio/PortfolioOverview';
import { PortfolioPositions } from '@/features/portfolio/PortfolioPositions';
import { portfolioStrings } from '@/features/portfolio/strings';
import { usePortfolio } from '@/features/portfolio/usePortfolio';

const VIEWS = ['overview', 'positions'] as const;

export function PortfolioScreen(): ReactNode {
  const t = useStrings(portfolioStrings);
  const portfolio = usePortfolio();
  const [chosen, choose] = useState<HoldingGroupName | null>(null);
  const holdingGroups = portfolio.data ? holdingGroupsOf(portfolio.data) : [];
  const first = holdingGroups[0];
  // A group can empty while it is open, as when its last reservation is issued.
  const open = chosen && (holdingGroups.find(({ group }) => group === chosen) ?? first);

  const viewSwitch = first && (
    <SegmentedControl
      label={t('view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={open ? 'positions' : 'overview'}
      onChange={(view) => choose(view === 'positions' ? first.group : null)}
    />
  );

  return open ? (
    <PortfolioPositions holdingGroups={holdingGroups} open={open.group} onOpen={choose}>
      {viewSwitch}
    </PortfolioPositions>
  ) : (
    <Screen title={t('title')}>
      {viewSwitch}
      <QueryContent query={portfolio}>
        {(data) => <PortfolioOverview portfolio={data} onOpen={choose} />}
      </QueryContent>
    </Screen>
  );
}
