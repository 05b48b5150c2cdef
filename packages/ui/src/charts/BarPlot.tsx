import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/useTheme';

interface Bar {
  stacks: { value: number; color: string }[];
  total: number;
  figure: string;
  muted?: boolean;
}

interface BarPlotProps {
  groups: { label: string; bars: Bar[] }[];
  groupWidth: number;
  height: number;
  highest: number;
}

/** The room that a bar's figure needs. */
export const FIGURE_WIDTH = 40;
const FIGURE_HEIGHT = 22;
const BAR_WIDTH = 20;
const CORNER = 6;

/** One line of bars, each under its figure. */
export function BarPlot({ groups, groupWidth, height, highest }: BarPlotProps): ReactNode {
  const borderColor = useTheme().colors.divider;
  const bars = groups.flatMap((group) => group.bars);
  const perGroup = bars.length / groups.length;
  const slot = perGroup > 1 ? FIGURE_WIDTH : groupWidth;
  const groupGap = groupWidth - slot * perGroup;
  const gapAfter = (index: number): number => ((index + 1) % perGroup === 0 ? groupGap : 0);
  return (
    <Stack gap={4}>
      <View
        style={[
          styles.plot,
          { height: height + FIGURE_HEIGHT, paddingLeft: (groupGap + slot - BAR_WIDTH) / 2, borderColor },
        ]}
      >
        <BarChart
          stackData={bars.map(({ stacks }, index) => ({
            stacks,
            spacing: slot - BAR_WIDTH + gapAfter(index),
          }))}
          width={groupWidth * groups.length}
          height={height}
          maxValue={highest}
          yAxisExtraHeight={FIGURE_HEIGHT}
          barWidth={BAR_WIDTH}
          spacing={0}
          stackBorderTopLeftRadius={CORNER}
          stackBorderTopRightRadius={CORNER}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
        <Row gap={0} align="flex-end" style={[styles.figures, { left: groupGap / 2 }]}>
          {bars.map(({ total, figure, muted }, index) => (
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
                marginBottom: (height * total) / highest + 2,
              }}
            >
              {figure}
            </Text>
          ))}
        </Row>
      </View>
      <Row gap={0} align="flex-start">
        {groups.map(({ label }, index) => (
          <Text
            key={index}
            variant="caption"
            color="faint"
            align="center"
            allowFontScaling={false}
            style={{ width: groupWidth }}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', borderBottomWidth: 1, pointerEvents: 'none' },
  figures: { position: 'absolute', bottom: 0 },
});
