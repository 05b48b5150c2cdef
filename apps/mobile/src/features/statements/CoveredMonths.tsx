import { monthsAskedFor, yearOf, type CoveredMonth } from '@lepta/domain';
import {
  Icon,
  radius,
  Row,
  Stack,
  Text,
  tones,
  useAnnounced,
  useFormat,
  useStrings,
  useTheme,
  type IconName,
  type Tone,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '@/hooks';
import { statementStrings } from './strings';

const LOOKS: Record<CoveredMonth['coverage'], { icon: IconName; tone: Tone }> = {
  whole: { icon: 'check', tone: 'success' },
  part: { icon: 'circle-half-full', tone: 'warning' },
  missing: { icon: 'minus', tone: 'neutral' },
};

/** In a narrower window a row holds four months, not six. */
const ROOM_FOR_SIX = 360;

function MonthTile({ month, coverage }: CoveredMonth): ReactNode {
  const t = useStrings(statementStrings);
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone } = LOOKS[coverage];
  const backgroundColor = useTheme().colors[tones[tone].ground];
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.month(month)} ${yearOf(month)}: ${t(`coverage.${coverage}`)}`}
      style={[
        styles.cell,
        { flexBasis: width / fontScale < ROOM_FOR_SIX ? '25%' : '16%', minWidth: 44 * fontScale },
      ]}
    >
      <Stack gap={0} align="center" style={[styles.tile, { backgroundColor }]}>
        <Text variant="caption">{format.shortMonth(month)}</Text>
        <Icon name={icon} size={16} color={tones[tone].ink} />
      </Stack>
    </View>
  );
}

/** The twelve months that are asked for, and how much of each the statements have. */
export function CoveredMonths({ months }: { months: readonly CoveredMonth[] }): ReactNode {
  const t = useStrings(statementStrings);
  const asked = monthsAskedFor(useToday()).map(
    (month): CoveredMonth => months.find((each) => each.month === month) ?? { month, coverage: 'missing' },
  );
  const whole = asked.filter(({ coverage }) => coverage === 'whole').length;
  const summary = t('covered', { whole, all: asked.length });
  const announced = useAnnounced([summary], 'changed');
  return (
    <Stack gap={8}>
      <Text variant="label" {...announced}>
        {summary}
      </Text>
      <Row wrap gap={0} style={styles.grid}>
        {asked.map((month) => (
          <MonthTile key={month.month} {...month} />
        ))}
      </Row>
      {asked.some(({ coverage }) => coverage === 'part') && (
        <Text variant="caption" color="faint">
          {t('partHint')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -2 },
  cell: { flexGrow: 1, padding: 2 },
  tile: { borderRadius: radius.sm, paddingVertical: 4 },
});
