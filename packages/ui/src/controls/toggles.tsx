import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Icon } from '../primitives/Icon';
import { DecorativeView, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { palettes, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { checkable } from './checkable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control; `children` draw its state. */
function Toggle({
  role,
  label,
  hint,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps & { role: 'checkbox' | 'switch'; children: ReactNode }): ReactNode {
  return (
    <Pressable
      {...checkable(role, value, () => disabled || onChange(!value))}
      disabled={disabled}
      style={({ pressed }) => [
        styles.row,
        role === 'switch' && styles.reversed,
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <DecorativeView>{children}</DecorativeView>
      <Stack gap={0} flex>
        <Text weight="medium">{label}</Text>
        {!!hint && (
          <Text variant="caption" color="faint">
            {hint}
          </Text>
        )}
      </Stack>
    </Pressable>
  );
}

// react-native-web takes the colour of a thumb that is on from a prop of its own.
const THUMB = { thumbColor: palettes.light.card, activeThumbColor: palettes.light.card };

const OFF_ALPHA = '73';

export function SwitchRow(props: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const off = colors.faint + OFF_ALPHA;
  return (
    <Toggle {...props} role="switch">
      <Switch
        {...THUMB}
        value={props.value}
        trackColor={{ false: off, true: colors.primary }}
        ios_backgroundColor={off}
      />
    </Toggle>
  );
}

export function Checkbox(props: ToggleProps): ReactNode {
  return (
    <Toggle {...props} role="checkbox">
      <Icon
        name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={props.value ? 'primary' : 'faint'}
      />
    </Toggle>
  );
}

export function RadioMark({ chosen }: { chosen: boolean }): ReactNode {
  return (
    <Icon
      name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
      size={24}
      color={chosen ? 'primary' : 'faint'}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET, paddingVertical: 8 },
  reversed: { flexDirection: 'row-reverse' },
  dimmed: { opacity: 0.6 },
});
