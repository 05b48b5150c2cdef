import { BarChart, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { statsStrings } from './strings';
import { useShareText } from './useShareText';

interface DefaultsChartProps {
  label: string;
  years: { year: string; defaulted: number | null; overdue: number | null }[];
  /** The year that stands out. */
  picked?: string;
  highest?: number;
}

/** Each year's default rate, with its overdue share beside it. */
export function DefaultsChart({ label, years, picked, highest }: DefaultsChartProps): ReactNode {
  const t = useStrings(statsStrings);
  return (
    <BarChart
      label={label}
      height={72}
      highest={highest}
      series={[
        { label: t('part.defaulted'), color: 'error' },
        { label: t('part.overdue'), color: 'series3' },
      ]}
      groups={years.map(({ year, defaulted, overdue }) => ({
        label: year,
        values: [defaulted, overdue],
        muted: !!picked && year !== picked,
      }))}
      formatValue={useShareText()}
    />
  );
}
