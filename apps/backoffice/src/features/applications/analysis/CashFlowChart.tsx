import type { MonthFigures } from '@lepta/domain';
import { Row, Stack, Swatch, Text, useFormat, useStrings, useTheme } from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthName } from './monthName';
import { analysisStrings } from './strings';

const SERIES = [
  ['inflow', 'series1'],
  ['outflow', 'series2'],
] as const;

/** A pair of bars a month. They lie on their side, so that a whole year fits a narrow column on one scale. */
export function CashFlowChart({ months }: { months: readonly MonthFigures[] }): ReactNode {
  const t = useStrings(analysisStrings);
  const format = useFormat();
  const { colors } = useTheme();
  const highest = Math.max(1, ...months.flatMap(({ inflow, outflow }) => [inflow, outflow]));

  const bars = (figures: MonthFigures): ReactNode =>
    SERIES.map(([flow, color]) => (
      <Row key={flow} gap={4}>
        <Stack flex>
          <View
            style={[
              styles.bar,
              { width: `${(100 * Math.max(0, figures[flow])) / highest}%`, backgroundColor: colors[color] },
            ]}
          />
        </Stack>
        <Text
          variant="caption"
          align="right"
          color={flow === 'inflow' ? 'text' : 'faint'}
          style={styles.figure}
        >
          {format.compactMoney(figures[flow])}
        </Text>
      </Row>
    ));

  return (
    <Stack gap={8} role="img" aria-label={t('chart')}>
      <Row wrap gap={16}>
        {SERIES.map(([flow, color]) => (
          <Row key={flow} gap={4}>
            <Swatch color={color} />
            <Text variant="caption" color="secondary">
              {t(flow)}
            </Text>
          </Row>
        ))}
      </Row>
      {months.map((figures) => (
        <Row key={figures.month} gap={4}>
          <Stack gap={0} style={styles.month}>
            <Text variant="caption" color="secondary" style={styles.tight}>
              {monthName(figures.month, format)}
            </Text>
            {figures.coverage === 'part' && (
              <Text variant="caption" color="warning" style={styles.tight}>
                {t('coverage.part')}
              </Text>
            )}
          </Stack>
          <Stack gap={0} flex>
            {figures.coverage === 'missing' ? (
              <Text variant="caption" color="warning">
                {t('coverage.missing')}
              </Text>
            ) : (
              bars(figures)
            )}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  month: { width: 76 },
  tight: { lineHeight: 14 },
  figure: { width: 80, lineHeight: 14 },
  bar: { height: 10, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
});
