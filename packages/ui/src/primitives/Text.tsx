import { useState, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextProps as NativeTextProps,
} from 'react-native';
import { fontFamily, typography, type ColorName } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontFamily;
  align?: 'left' | 'center' | 'right';
  /** Takes the room that is left in a row. */
  flex?: boolean;
}

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  flex,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamily[weight] },
        flex && styles.flex,
        style,
      ]}
    />
  );
}

/** Widths in Montserrat Bold, as shares of the font size. */
const GLYPH = { wide: 0.72, narrow: 0.3 };

/** A figure on one line, set smaller when its column is too narrow for it. */
export function FitText({
  children,
  variant = 'body',
  style,
  ...props
}: TextProps & { children: string }): ReactNode {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const wide = children.replace(/[\s.,]/g, '').length;
  const ems = wide * GLYPH.wide + (children.length - wide) * GLYPH.narrow;
  const fontSize = Math.min(typography[variant].fontSize, Math.floor(width / ems / scale) || Infinity);
  return (
    <View style={styles.column} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text {...props} variant={variant} numberOfLines={1} style={[{ fontSize }, style]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  flex: { flex: 1, minWidth: 0 },
  column: { alignSelf: 'stretch' },
});
