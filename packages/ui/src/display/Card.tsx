import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SplitRow, Stack, type StackProps } from '../primitives/layout';
import { Text, type TextProps } from '../primitives/Text';
import { radius } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface HeadingProps {
  title: string;
  subtitle?: string;
  /** Stands at the right: a badge, or buttons. */
  action?: ReactNode;
}

const LETTER_WIDTH = 11;
const FEWEST_LETTERS = 8;

/** The action moves under a title rather than break one of its words. */
const roomFor = (title: string): number =>
  LETTER_WIDTH * Math.max(FEWEST_LETTERS, ...title.split(/\P{L}+/u).map(({ length }) => length));

export function Heading({
  title,
  subtitle,
  action,
  variant = 'subheading',
}: HeadingProps & Pick<TextProps, 'variant'>): ReactNode {
  return (
    <SplitRow end={action} minWidth={roomFor(title)} style={styles.heading}>
      <Text role="heading" aria-level={variant === 'title' ? 1 : 2} variant={variant}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant={variant === 'subheading' ? 'caption' : 'body'} color="faint">
          {subtitle}
        </Text>
      )}
    </SplitRow>
  );
}

interface CardProps extends StackProps, Partial<HeadingProps> {
  /** Makes the whole card a button, so it must hold no other. */
  onPress?: () => unknown;
  /** It holds only rows, which bring their own space above and below. */
  rows?: boolean;
}

export function Card({
  title,
  subtitle,
  action,
  onPress,
  rows,
  padding = 16,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const card = (
    <Stack
      {...props}
      padding={padding}
      style={[
        styles.card,
        rows && styles.rows,
        { backgroundColor: colors.card, borderColor: colors.divider },
        style,
      ]}
    >
      {!!title && <Heading title={title} subtitle={subtitle} action={action} />}
      {children}
    </Stack>
  );
  if (!onPress) return card;
  return (
    <Pressable role="button" onPress={() => onPress()} style={({ pressed }) => pressed && styles.pressed}>
      {card}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.md, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.05)' },
  heading: { rowGap: 8 },
  rows: { paddingVertical: 4 },
  pressed: { opacity: 0.8, transform: [{ scale: 0.99 }] },
});
