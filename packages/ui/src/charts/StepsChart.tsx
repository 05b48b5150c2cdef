import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { SplitRow, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { spansOf, type Step } from './scales';

export interface ChartStep extends Step {
  label: string;
  figure: string;
  color: ColorName;
  hint?: string;
}

/** How one total becomes another: each step's bar starts where the last ended. Its rows are its text equivalent. */
export function StepsChart({ steps }: { steps: readonly ChartStep[] }): ReactNode {
  const { colors } = useTheme();
  const spans = spansOf(steps);
  const ends = [0, ...spans.map(({ to }) => to)];
  const least = Math.min(...ends);
  const share = (length: number): DimensionValue => `${(100 * length) / (Math.max(...ends) - least || 1)}%`;
  return (
    <Stack gap={12}>
      {spans.map(({ label, figure, color, hint, total, from, to }) => (
        <Stack key={label} accessible gap={4} testID="chart-step">
          <SplitRow end={<Text variant={total ? 'subheading' : 'label'}>{figure}</Text>}>
            <Text weight={total ? 'semibold' : 'medium'}>{label}</Text>
          </SplitRow>
          <View style={[styles.track, total && styles.total, { backgroundColor: colors.tile }]}>
            <View style={[styles.before, { width: share(Math.min(from, to) - least) }]} />
            {from !== to && (
              <View
                style={[styles.bar, { width: share(Math.abs(to - from)), backgroundColor: colors[color] }]}
              />
            )}
            {least < 0 && <View style={[styles.zero, { left: share(-least), borderColor: colors.faint }]} />}
          </View>
          {!!hint && (
            <Text variant="caption" color="faint">
              {hint}
            </Text>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 12, borderRadius: 4 },
  total: { height: 20 },
  before: { flexShrink: 1 },
  bar: { minWidth: 3, borderRadius: 4 },
  zero: { position: 'absolute', top: -2, bottom: -2, marginLeft: -1, borderLeftWidth: 1 },
});
