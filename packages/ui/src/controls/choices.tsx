import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/layout';
import { Touchable } from '../primitives/motion';
import { Text } from '../primitives/Text';
import { GUTTER, radius, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { checkable } from './checkable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, selected = false, icon, role = 'button' }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      {...(role === 'button' ? { onPress: () => onPress() } : checkable(role, selected, onPress))}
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

/** One of several. The chips wrap, or with `scroll` run from one edge of the page to the other. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactNode {
  const line = useRef<ScrollView>(null);
  const reveal = (x: number): void => line.current?.scrollTo({ x: x - GUTTER, animated: false });
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={styles.chips}>
      {options.map((option) => (
        <View
          key={option.label}
          style={styles.target}
          onLayout={({ nativeEvent }) => option.value === value && reveal(nativeEvent.layout.x)}
        >
          <Chip
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      ref={line}
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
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

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** An option's icon is drawn in place of its label. */
  options: readonly (Option<Value> & { icon?: IconName })[];
}

/** Two or three views of one thing. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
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
        const ink = selected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={option.label}
            aria-label={option.label}
            {...checkable('radio', selected, () => onChange(option.value))}
            style={[
              styles.target,
              styles.segment,
              { borderColor: colors.divider },
              selected && { backgroundColor: colors.card },
            ]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={ink} />
            ) : (
              <Text variant="label" color={ink} align="center">
                {option.label}
              </Text>
            )}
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
  line: { flexGrow: 0, marginHorizontal: -GUTTER },
  lineContent: { paddingHorizontal: GUTTER },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 8,
    borderWidth: 3,
    borderRadius: radius.md,
  },
});
