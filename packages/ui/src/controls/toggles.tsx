import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/layout';
import { Text } from '../primitives/Text';
import { palettes, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Caption({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  return (
    <Stack gap={0} flex>
      <Text weight="medium">{label}</Text>
      {!!hint && (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function SwitchRow({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  // react-native-web takes the colour of a thumb that is on from a prop of its own.
  const thumb = { thumbColor: palettes.light.card, activeThumbColor: palettes.light.card };
  return (
    <Row gap={12} style={styles.row}>
      <Caption label={label} hint={hint} />
      <Switch
        {...thumb}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: colors.faint, true: colors.primary }}
        ios_backgroundColor={colors.faint}
      />
    </Row>
  );
}

export function Checkbox({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => (pressed || disabled) && styles.dimmed}
    >
      <Row gap={12} style={styles.row}>
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={value ? 'primary' : 'faint'}
        />
        <Caption label={label} hint={hint} />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingVertical: 8 },
  dimmed: { opacity: 0.6 },
});
