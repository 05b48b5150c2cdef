import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, IconDisc, type IconName } from '../primitives/Icon';
import { Row, SplitRow, Stack } from '../primitives/layout';
import { Text, useFontScale } from '../primitives/Text';
import type { ColorName, Tone } from '../theme/tokens';

/** Text takes the given look; an element stands as it is. */
function Value({
  children,
  color,
  strong,
}: {
  children: ReactNode;
  color?: ColorName;
  strong?: boolean;
}): ReactNode {
  if (typeof children !== 'string' && typeof children !== 'number') return children;
  return (
    <Text variant={strong ? 'subheading' : 'label'} color={color} align="right">
      {children}
    </Text>
  );
}

function Caption({ children }: { children: ReactNode }): ReactNode {
  if (typeof children !== 'string') return children;
  return (
    <Text variant="caption" color="faint" style={styles.caption}>
      {children}
    </Text>
  );
}

export interface ListRowProps {
  title: string;
  caption?: ReactNode;
  value?: ReactNode;
  valueCaption?: ReactNode;
  /** Stands under both captions, with the whole width to itself. */
  footer?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Stands in the icon's place. */
  leading?: ReactNode;
  /** Stands last. A row that can be pressed and has no value ends in a chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

/** In a narrower window, a row gives its icon's room to the name. */
const ROOM_FOR_ICON = { plain: 240, withFigure: 360 };

/** A name over its caption, with a figure at the right. */
export function ListRow({
  title,
  caption,
  value,
  valueCaption,
  footer,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactNode {
  const hasValue = value !== undefined;
  const { width, fontScale } = useWindowDimensions();
  const crowded = width / fontScale < ROOM_FOR_ICON[hasValue ? 'withFigure' : 'plain'];
  const row = (
    <Row gap={12} testID={testID} style={styles.row}>
      {icon && !crowded ? <IconDisc name={icon} tone={tone} /> : leading}
      <Stack gap={0} flex>
        <SplitRow align="flex-start" end={hasValue && <Value>{value}</Value>}>
          <Text variant="label">{title}</Text>
        </SplitRow>
        <SplitRow align="baseline" minWidth={64} end={!!valueCaption && <Caption>{valueCaption}</Caption>}>
          <Stack gap={0} align="flex-start">
            <Caption>{caption}</Caption>
          </Stack>
        </SplitRow>
        {!!footer && <Stack style={styles.footer}>{footer}</Stack>}
      </Stack>
      {trailing ?? (onPress && !hasValue && <Icon name="chevron-right" color="faint" />)}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Pressable role="button" onPress={() => onPress()} style={({ pressed }) => pressed && styles.pressed}>
      {row}
    </Pressable>
  );
}

interface LabelValueRowProps {
  label: string;
  value: ReactNode;
  color?: ColorName;
  /** For a total. */
  strong?: boolean;
  testID?: string;
}

/** A longer label wraps to leave its value room. */
const SHORT_LABEL = 14;
const LABEL_WIDTH = 110;

/** A label and its value. A value too long for the line moves under the label. */
export function LabelValueRow({ label, value, color, strong, testID }: LabelValueRowProps): ReactNode {
  const flexBasis = LABEL_WIDTH * useFontScale();
  return (
    <Row wrap gap={12} testID={testID} style={styles.fact}>
      <Text
        variant={strong ? 'label' : 'body'}
        color={strong ? 'text' : 'secondary'}
        style={label.length > SHORT_LABEL && { flexGrow: 1, flexBasis }}
      >
        {label}
      </Text>
      <Stack style={styles.factValue}>
        <Value color={color} strong={strong}>
          {value}
        </Value>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10 },
  caption: { maxWidth: '100%' },
  footer: { marginTop: 4 },
  pressed: { opacity: 0.6 },
  fact: { rowGap: 0, paddingVertical: 10 },
  factValue: { marginLeft: 'auto', maxWidth: '100%' },
});
