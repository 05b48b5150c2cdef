import { sum } from '@lepta/domain';
import { useState, type ReactNode } from 'react';
import { Stack } from '../primitives/layout';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { BarPlot, FIGURE_WIDTH } from './BarPlot';
import { Legend } from './Legend';

interface BarGroup {
  label: string;
  /** One for each series: zero or more, or null where it is not known. */
  values: readonly (number | null)[];
  /** Drawn paler, so that the others stand out. */
  muted?: boolean;
}

interface BarChartProps {
  /** Opens the chart's text equivalent. */
  label: string;
  groups: readonly BarGroup[];
  /** Needed for more than one series. They stand side by side unless `stacked`. */
  series?: readonly { label: string; color: ColorName }[];
  stacked?: boolean;
  formatValue: (value: number) => string;
  height?: number;
  /** The least value that fills the height, to put several charts on one scale. */
  highest?: number;
}

const MUTED_ALPHA = '59';

/** Bars with their figures above them, in place of an axis. Groups that do not fit share out over more lines. */
export function BarChart({
  label,
  groups,
  series = [{ label: '', color: 'series1' }],
  stacked,
  formatValue,
  height = 120,
  highest: least = 0,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const figureOf = (value?: number | null): string => (typeof value === 'number' ? formatValue(value) : '—');

  const drawn = groups.map(({ values, muted, ...group }) => {
    const parts = series.map(({ color }, index) => ({
      value: values[index] ?? 0,
      color: colors[color] + (muted ? MUTED_ALPHA : ''),
    }));
    const bars = (stacked ? [parts] : parts.map((part) => [part])).map((stacks, index) => {
      const total = sum(stacks.map(({ value }) => value));
      return { stacks, total, muted, figure: figureOf(stacked ? total : values[index]) };
    });
    const spoken = series.map((each, index) => `${each.label} ${figureOf(values[index])}`.trim());
    return { ...group, bars, spoken: `${group.label}: ${spoken.join(', ')}` };
  });
  const highest = Math.max(least, ...drawn.flatMap(({ bars }) => bars.map(({ total }) => total))) || 1;
  const room = Math.floor(width / FIGURE_WIDTH / (stacked ? 1 : series.length));
  const perLine = Math.ceil(groups.length / Math.ceil(groups.length / room));
  const lines = drawn.flatMap((_, index) =>
    index % perLine === 0 ? [drawn.slice(index, index + perLine)] : [],
  );

  return (
    <Stack
      accessible
      role="img"
      aria-label={[label, ...drawn.map(({ spoken }) => spoken)].join('. ')}
      gap={8}
      style={{ minHeight: height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {lines.map((line, index) => (
        <BarPlot key={index} groups={line} groupWidth={width / perLine} height={height} highest={highest} />
      ))}
      {series.length > 1 && <Legend series={series} />}
    </Stack>
  );
}
