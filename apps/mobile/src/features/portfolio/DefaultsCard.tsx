import { currentStats, useDocument } from '@lepta/client';
import { ownDefaultRates } from '@lepta/domain';
import { BarChart, Card, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

export function DefaultsCard({ totals }: Portfolio): ReactNode {
  const t = useStrings(portfolioStrings);
  const { percent } = useFormat();
  const platform = useDocument(currentStats()).data?.defaultRateByCohort;
  const groups = Object.entries(ownDefaultRates(totals)).map(([year, mine]) => ({
    label: year,
    values: [mine, platform?.[year] ?? null],
  }));
  if (groups.length === 0) return null;
  return (
    <Card testID="defaults-card" title={t('defaults.title')} subtitle={t('defaults.subtitle')}>
      <BarChart
        height={96}
        label={t('defaults.title')}
        series={[
          { label: t('defaults.mine'), color: 'series1' },
          { label: t('defaults.platform'), color: 'series3' },
        ]}
        groups={groups}
        formatValue={(share) => percent(100 * share, 1)}
      />
    </Card>
  );
}
