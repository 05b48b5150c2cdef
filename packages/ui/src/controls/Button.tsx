import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable, type TouchableProps } from '../primitives/motion';
import { Text } from '../primitives/Text';
import { radius, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

type Variant = 'filled' | 'tinted' | 'outline' | 'ghost' | 'danger';

const LOOKS: Record<Variant, { ink: ColorName; ground?: ColorName; border?: ColorName }> = {
  filled: { ink: 'onPrimary', ground: 'primary' },
  tinted: { ink: 'primary', ground: 'tint' },
  outline: { ink: 'primary', border: 'faint' },
  ghost: { ink: 'primary' },
  danger: { ink: 'error', ground: 'errorTint' },
};

const SIZES = {
  sm: { minHeight: 44, paddingHorizontal: 12 },
  md: { minHeight: 48, paddingHorizontal: 16 },
  lg: { minHeight: 56, paddingHorizontal: 20 },
};

export interface ButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  title: string;
  onPress: () => unknown;
  variant?: Variant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  title,
  onPress,
  variant = 'filled',
  size = 'md',
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ground, border } = LOOKS[variant];
  const ink = disabled ? 'faint' : LOOKS[variant].ink;
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        SIZES[size],
        ground && { backgroundColor: colors[disabled ? 'divider' : ground] },
        border && { borderWidth: 1, borderColor: colors[disabled ? 'divider' : border] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={size === 'lg' ? 'subheading' : 'label'}
        color={ink}
        align="center"
        style={disabled && ground && styles.faded}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: radius.sm,
  },
  faded: { opacity: 0.65 },
});
