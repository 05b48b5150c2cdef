import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../theme/useTheme';
import { AxisText } from './AxisText';
import { ticksAround } from './scales';

interface AreaPoint {
  /** Stands under the axis, where there is room. */
  label: string;
  /** The point in the chart's text equivalent. */
  spoken: string;
  value: number;
  base: number;
}

interface AreaChartProps {
  /** Opens the chart's text equivalent. */
  label: string;
  /** A short word for each line, which stands at its end. */
  names: Record<'value' | 'base', string>;
  /** Two or more. */
  points: readonly AreaPoint[];
  formatTick: (value: number) => string;
  /** The least difference that `formatTick` shows. */
  leastStep: number;
}

const HEIGHT = 176;
const AXIS_WIDTH = 36;
const NAME_WIDTH = 64;
const LABEL_WIDTH = 44;
const LINE_HEIGHT = 18;
const MARGIN = LINE_HEIGHT / 2;

/** A value over time, against a dashed base. */
export function AreaChart({ label, names, points, formatTick, leastStep }: AreaChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = ticksAround(
    points.flatMap(({ value, base }) => [value, base]),
    leastStep,
  );
  const [bottom, top] = [Math.min(...ticks), Math.max(...ticks)];
  const yOf = (value = 0): number => (HEIGHT * (top - value)) / (top - bottom);
  const plotWidth = width - AXIS_WIDTH - NAME_WIDTH;
  const last = points.length - 1;
  const spacing = plotWidth / last;
  const labelEvery = Math.ceil(LABEL_WIDTH / spacing);

  // Where the lines end close together, their names move apart.
  const [valueEnd, baseEnd] = [yOf(points[last]?.value), yOf(points[last]?.base)];
  const apart = Math.max(0, LINE_HEIGHT - Math.abs(valueEnd - baseEnd)) / (valueEnd <= baseEnd ? 2 : -2);

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...points.map(({ spoken }) => spoken)].join('. ')}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {ticks.map((tick) => (
        <View key={tick} style={[styles.rule, { top: MARGIN + yOf(tick), borderColor: colors.divider }]}>
          <AxisText style={styles.tick}>{formatTick(tick)}</AxisText>
        </View>
      ))}
      {plotWidth > 0 && (
        <View style={styles.plot}>
          <LineChart
            // It keeps its first spacing when the width changes.
            key={spacing}
            data={points.map(({ value }) => ({ value: value - bottom }))}
            data2={points.map(({ base }) => ({ value: base - bottom }))}
            maxValue={top - bottom}
            width={plotWidth}
            height={HEIGHT}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            overflowBottom={2}
            yAxisExtraHeight={MARGIN + 3}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            areaChart1
            color1={colors.series1}
            thickness1={3}
            startFillColor1={colors.series1}
            endFillColor1={colors.series1}
            startOpacity1={0.2}
            endOpacity1={0}
            color2={colors.secondary}
            thickness2={2}
            strokeDashArray2={[5, 4]}
            hideDataPoints
            hideAxesAndRules
            disableScroll
          />
          {points.map(
            (point, index) =>
              (last - index) % labelEvery === 0 && (
                <AxisText
                  key={index}
                  align="center"
                  style={[styles.label, { left: index * spacing - LABEL_WIDTH / 2 }]}
                >
                  {point.label}
                </AxisText>
              ),
          )}
        </View>
      )}
      <AxisText weight="semibold" color="series1" style={[styles.name, { top: valueEnd - apart }]}>
        {names.value}
      </AxisText>
      <AxisText color="secondary" style={[styles.name, { top: baseEnd + apart }]}>
        {names.base}
      </AxisText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT + 2 * MARGIN + 2 * LINE_HEIGHT, pointerEvents: 'none' },
  plot: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, right: NAME_WIDTH },
  rule: { position: 'absolute', left: AXIS_WIDTH, right: NAME_WIDTH, borderTopWidth: 1 },
  tick: { position: 'absolute', left: -AXIS_WIDTH, top: -MARGIN - 1 },
  label: { position: 'absolute', top: HEIGHT + 2 * MARGIN, width: LABEL_WIDTH },
  name: { position: 'absolute', right: -6, width: NAME_WIDTH },
});
