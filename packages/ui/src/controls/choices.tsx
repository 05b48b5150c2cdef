import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/layout';
import { Touchable } from '../primitives/motion';
import { Text } from '../primitives/Text';
import { radius, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  disabled,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap={4}
        justify="center"
        style={[
          styles.chip,
          {
            backgroundColor: colors[selected ? 'primary' : 'card'],
            borderColor: colors[selected ? 'primary' : 'divider'],
          },
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text weight="medium" color={ink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value, Chosen = Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Readonly<Chosen> | null | undefined;
  onChange: (value: Chosen) => void;
}

/** One of several. The chips wrap, or with `scroll` stay on one line. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.line}>
      {chips}
    </ScrollView>
  );
}

/** Any of several. The chosen values keep the options' order. */
export function MultiChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Value[]>): ReactNode {
  const has = (each: Value): boolean => value?.includes(each) ?? false;
  const toggle = (toggled: Value): void =>
    onChange(options.map((option) => option.value).filter((each) => has(each) !== (each === toggled)));
  return (
    <Row role="group" aria-label={label} wrap style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          selected={has(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Row>
  );
}

/** Two or three views of one thing. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      align="stretch"
      style={{ borderRadius: radius.md, backgroundColor: colors.divider }}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              styles.segment,
              { borderColor: colors.divider },
              selected && { backgroundColor: colors.card },
            ]}
          >
            <Text variant="label" color={selected ? 'primary' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: { minHeight: 36, paddingHorizontal: 14, borderWidth: 1, borderRadius: radius.xl },
  chips: { rowGap: 0 },
  line: { flexGrow: 0 },
  disabled: { opacity: 0.5 },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, borderWidth: 3, borderRadius: radius.md },
});
