import { currentStats, useDocument } from '@lepta/client';
import { cohortFigures, ownDefaultRates } from '@lepta/domain';
import { Card, Stack, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { DefaultsChart } from '@/features/stats/DefaultsChart';
import { YoungYearsNote } from '@/features/stats/RiskNote';
import { portfolioStrings } from './strings';
import type { Portfolio } from './usePortfolio';

const UNKNOWN = { defaulted: null, overdue: null, young: null };

export function DefaultsCard({ totals }: Portfolio): ReactNode {
  const t = useStrings(portfolioStrings);
  const cohorts = useDocument(currentStats()).data?.cohorts;
  const mine = Object.entries(ownDefaultRates(totals)).map(([year, figures]) => ({ year, ...figures }));
  if (mine.length === 0) return null;

  const platform = mine.map(({ year }) => ({
    year,
    ...(cohorts?.[year] ? cohortFigures(cohorts[year]) : UNKNOWN),
  }));
  const highest = Math.max(
    ...[...mine, ...platform].flatMap(({ defaulted, overdue }) => [defaulted ?? 0, overdue ?? 0]),
  );
  const charts = [
    { label: t('defaults.mine'), years: mine },
    { label: t('defaults.platform'), years: platform },
  ];
  return (
    <Card testID="defaults-card" title={t('defaults.title')} subtitle={t('defaults.subtitle')}>
      {charts.map((chart) => (
        <Stack key={chart.label} gap={4}>
          <Text variant="label">{chart.label}</Text>
          <DefaultsChart {...chart} highest={highest} />
        </Stack>
      ))}
      <YoungYearsNote years={platform} />
    </Card>
  );
}
