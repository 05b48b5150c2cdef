import { Loaded, SegmentedControl, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { Holdings } from '@/features/portfolio/Holdings';
import { Overview } from '@/features/portfolio/Overview';
import { type ShelfName, shelvesOf } from '@/features/portfolio/shelves';
import { portfolioStrings } from '@/features/portfolio/strings';
import { usePortfolio } from '@/features/portfolio/usePortfolio';

const VIEWS = ['overview', 'positions'] as const;

export function PortfolioScreen(): ReactNode {
  const t = useStrings(portfolioStrings);
  const portfolio = usePortfolio();
  const [chosen, choose] = useState<ShelfName | null>(null);
  const shelves = portfolio.data ? shelvesOf(portfolio.data) : [];
  const first = shelves[0];
  // A shelf can empty while it is open, as when its last reservation is issued.
  const open = chosen && (shelves.find(({ group }) => group === chosen) ?? first);

  const viewSwitch = first && (
    <SegmentedControl
      label={t('view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={open ? 'positions' : 'overview'}
      onChange={(view) => choose(view === 'positions' ? first.group : null)}
    />
  );

  return open ? (
    <Holdings shelves={shelves} open={open.group} onOpen={choose}>
      {viewSwitch}
    </Holdings>
  ) : (
    <Screen title={t('title')}>
      {viewSwitch}
      <Loaded query={portfolio}>{(data) => <Overview portfolio={data} onOpen={choose} />}</Loaded>
    </Screen>
  );
}
