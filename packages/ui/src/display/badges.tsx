import { macroOf, type LoanStatus, type MacroRating, type Rating } from '@lepta/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { radius, tones, type ColorName, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { ink, ground } = tones[tone];
  const backgroundColor = useTheme().colors[ground];
  // The outer row keeps the pill from stretching across a column.
  return (
    <Row>
      <Row gap={4} style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="caption" weight="semibold" color={ink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export const MACRO_COLORS: Record<MacroRating, ColorName> = {
  A: 'series1',
  B: 'series2',
  C: 'series3',
  D: 'series4',
};

const MACRO_TONES: Record<MacroRating, Tone> = { A: 'success', B: 'info', C: 'warning', D: 'error' };

export function RatingBadge({ rating }: { rating: Rating }): ReactNode {
  const t = useStrings(commonStrings);
  const { ink, ground } = tones[MACRO_TONES[macroOf(rating)]];
  const backgroundColor = useTheme().colors[ground];
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating', { rating })}
      testID="rating-badge"
      style={[styles.rating, { backgroundColor }]}
    >
      <Text variant="caption" weight="bold" color={ink}>
        {rating}
      </Text>
    </View>
  );
}

const STATUS_TONES: Record<LoanStatus, Tone> = {
  draft: 'neutral',
  review: 'info',
  rejected: 'error',
  fundraising: 'primary',
  funded: 'info',
  active: 'success',
  overdue: 'warning',
  default: 'error',
  repaid: 'neutral',
  cancelled: 'neutral',
};

export function LoanStatusBadge({ status }: { status: LoanStatus }): ReactNode {
  const t = useStrings(commonStrings);
  return <Badge label={t(`loanStatus.${status}`)} tone={STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: radius.md },
  rating: {
    minWidth: 40,
    minHeight: 32,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
