import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Stack } from '../primitives/layout';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AxisText } from './AxisText';
import { Legend } from './Legend';

interface LineChartProps {
  /** Opens the chart's text equivalent. */
  label: string;
  /** Rising places on the horizontal axis, after its zero. */
  steps: readonly number[];
  /** Names the horizontal axis. */
  unit: string;
  /** Each starts from zero, and has a value for as many of the steps as it reaches. */
  lines: readonly { label: string; color: ColorName; values: readonly number[] }[];
  formatValue: (value: number) => string;
}

const HEIGHT = 120;
const AXIS_WIDTH = 40;
const MARGIN = 10;
const STEP_WIDTH = 22;

/** The first round number from `value` up whose half is round too. */
function roundTop(value: number): number {
  const unit = 2 * 10 ** Math.floor(Math.log10(value / 2));
  return Math.ceil(value / unit) * unit;
}

/** Lines over one axis. The chart library's own keep their first spacing when the width changes. */
export function LineChart({ label, steps, unit, lines, formatValue }: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const top = roundTop(Math.max(1, ...lines.flatMap(({ values }) => values)));
  const places = [0, ...steps];
  const xOf = (place = 0): number => ((width - AXIS_WIDTH - MARGIN) * place) / (steps.at(-1) ?? 1);
  const yOf = (value: number): number => MARGIN + HEIGHT * (1 - value / top);
  const [first = 1] = steps;
  const labelEvery = first * Math.ceil(STEP_WIDTH / xOf(first));
  const spoken = lines.map(
    (line) =>
      `${line.label}: ${line.values.map((value, at) => `${steps[at]} — ${formatValue(value)}`).join(', ')}`,
  );

  return (
    <Stack
      accessible
      role="img"
      aria-label={[label, ...spoken].join('. ')}
      gap={4}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.chart}>
        {[0, 0.5, 1].map((part) => (
          <View key={part} style={[styles.rule, { top: yOf(top * part), borderColor: colors.divider }]}>
            <AxisText style={styles.value}>{formatValue(top * part)}</AxisText>
          </View>
        ))}
        {width > 0 && (
          <View style={styles.plot}>
            <Svg width={width - AXIS_WIDTH} height={HEIGHT + 2 * MARGIN}>
              {lines.map(({ color, values }) => (
                <Polyline
                  key={color}
                  points={[0, ...values].map((value, at) => `${xOf(places[at])},${yOf(value)}`).join(' ')}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={3}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ))}
            </Svg>
            {places
              .filter((place) => place % labelEvery === 0)
              .map((place) => (
                <AxisText
                  key={place}
                  align="center"
                  style={[styles.step, { left: xOf(place) - STEP_WIDTH / 2 }]}
                >
                  {place}
                </AxisText>
              ))}
          </View>
        )}
      </View>
      <AxisText align="right">{unit}</AxisText>
      <Legend series={lines} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { height: MARGIN + HEIGHT + 22, overflow: 'hidden', pointerEvents: 'none' },
  plot: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, right: 0 },
  rule: { position: 'absolute', left: AXIS_WIDTH, right: 0, borderTopWidth: 1 },
  value: { position: 'absolute', left: -AXIS_WIDTH, top: -MARGIN },
  step: { position: 'absolute', bottom: 0, width: STEP_WIDTH },
});
