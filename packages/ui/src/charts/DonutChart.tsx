import { sum } from '@lepta/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useFormat } from '../i18n/i18n';
import { DividedList, Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Swatch } from './Swatch';

interface DonutSlice {
  label: string;
  value: number;
  color: ColorName;
  caption?: string;
}

const SIZE = 136;
const RING = 18;

/** Shares of a whole. The list beside the ring is its text equivalent; `children` stand in its hole. */
export function DonutChart({
  label,
  slices,
  children,
}: {
  label: string;
  slices: readonly DonutSlice[];
  children?: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { percent } = useFormat();
  const shown = slices.filter(({ value }) => value > 0);
  const total = sum(shown.map(({ value }) => value));
  return (
    <Row wrap gap={16} justify="center">
      <View style={styles.ring}>
        <View role="img" aria-label={label}>
          <PieChart
            donut
            data={shown.map(({ value, color }) => ({ value, color: colors[color] }))}
            radius={SIZE / 2}
            innerRadius={SIZE / 2 - RING}
            innerCircleColor={colors.card}
            strokeColor={colors.card}
            strokeWidth={shown.length > 1 ? 2 : 0}
          />
        </View>
        <Stack gap={0} padding={24} justify="center" style={StyleSheet.absoluteFill}>
          {children}
        </Stack>
      </View>
      <View style={styles.legend}>
        <DividedList>
          {shown.map(({ label, value, color, caption }) => (
            <Row key={label} accessible style={styles.entry}>
              <Swatch color={color} />
              <Stack gap={0} flex>
                <Row justify="space-between">
                  <Text weight="medium">{label}</Text>
                  <Text variant="label">{percent((100 * value) / total, 1)}</Text>
                </Row>
                {!!caption && (
                  <Text variant="caption" color="faint">
                    {caption}
                  </Text>
                )}
              </Stack>
            </Row>
          ))}
        </DividedList>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, pointerEvents: 'none' },
  legend: { flexGrow: 1, flexBasis: 140 },
  entry: { paddingVertical: 6 },
});
