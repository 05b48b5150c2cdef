import { sum } from '@lepta/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as Bars } from 'react-native-gifted-charts';
import { Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Swatch } from './Swatch';

export interface BarGroup {
  label: string;
  /** One for each series. */
  values: readonly number[];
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
}

const BAR = 20;
const GROUPED_SLOT = 40;
const CORNER = 6;
const VALUE_HEIGHT = 22;
const MUTED_ALPHA = '59';

/** Bars with their figures above them, in place of an axis. */
export function BarChart({
  label,
  groups,
  series = [{ label: '', color: 'series1' }],
  stacked,
  formatValue,
  height = 120,
}: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const columns = groups.flatMap(({ values, muted }) => {
    const parts = series.map(({ color }, index) => ({
      value: values[index] ?? 0,
      color: colors[color] + (muted ? MUTED_ALPHA : ''),
    }));
    return (stacked ? [parts] : parts.map((part) => [part])).map((stacks) => ({
      stacks,
      muted,
      total: sum(stacks.map(({ value }) => value)),
    }));
  });
  const highest = Math.max(0, ...columns.map(({ total }) => total)) || 1;
  const perGroup = stacked ? 1 : series.length;
  const slot = Math.min(width / columns.length, perGroup > 1 ? GROUPED_SLOT : Infinity) || 0;
  const groupGap = width / groups.length - slot * perGroup || 0;
  const gapAfter = (column: number): number => ((column + 1) % perGroup === 0 ? groupGap : 0);
  const barWidth = Math.min(BAR, slot * 0.7);
  const summary = groups.map(
    (group) =>
      `${group.label}: ${series.map((each, index) => `${each.label} ${formatValue(group.values[index] ?? 0)}`.trim()).join(', ')}`,
  );

  return (
    <Stack
      accessible
      role="img"
      aria-label={[label, ...summary].join('. ')}
      gap={4}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        style={[
          styles.plot,
          {
            height: height + VALUE_HEIGHT,
            paddingLeft: (groupGap + slot - barWidth) / 2,
            borderColor: colors.divider,
          },
        ]}
      >
        {width > 0 && (
          <Bars
            stackData={columns.map(({ stacks }, index) => ({
              stacks,
              spacing: slot - barWidth + gapAfter(index),
            }))}
            width={width}
            height={height}
            maxValue={highest}
            yAxisExtraHeight={VALUE_HEIGHT}
            barWidth={barWidth}
            spacing={0}
            initialSpacing={0}
            endSpacing={0}
            stackBorderTopLeftRadius={CORNER}
            stackBorderTopRightRadius={CORNER}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disableScroll
            disablePress
          />
        )}
        <Row gap={0} align="flex-end" style={[styles.figures, { left: groupGap / 2 }]}>
          {columns.map(({ total, muted }, index) => (
            <Text
              key={index}
              variant="caption"
              weight="semibold"
              color={muted ? 'faint' : 'text'}
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
              style={{
                width: slot,
                marginRight: gapAfter(index),
                marginBottom: (height * Math.max(0, total)) / highest + 2,
              }}
            >
              {formatValue(total)}
            </Text>
          ))}
        </Row>
      </View>
      <Row gap={0} align="flex-start">
        {groups.map((group, index) => (
          <Text key={index} flex variant="caption" color="faint" align="center">
            {group.label}
          </Text>
        ))}
      </Row>
      {series.length > 1 && (
        <Row wrap gap={16} justify="center" style={styles.legend}>
          {series.map((each) => (
            <Row key={each.label} gap={4}>
              <Swatch color={each.color} />
              <Text variant="caption" color="secondary">
                {each.label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', borderBottomWidth: 1, pointerEvents: 'none' },
  figures: { position: 'absolute', bottom: 0 },
  legend: { rowGap: 0, paddingTop: 4 },
});
