import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/motion';
import { Text } from '../primitives/Text';
import { radius, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** A count in the corner. Say it in the label too. */
  badge?: number;
  /** Without the disc, for use inside a card or a field. */
  plain?: boolean;
  disabled?: boolean;
}

const HIGHEST_BADGE = 9;

export function IconButton({ icon, label, onPress, badge = 0, plain, disabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !plain && [styles.disc, { backgroundColor: colors.card, borderColor: colors.divider }],
      ]}
    >
      <Icon name={icon} size={22} color={disabled ? 'faint' : 'text'} />
      {badge > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.error }]}>
          <Text variant="caption" weight="bold" color="onPrimary" allowFontScaling={false}>
            {badge > HIGHEST_BADGE ? `${HIGHEST_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { width: 48, height: 48, borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
});
