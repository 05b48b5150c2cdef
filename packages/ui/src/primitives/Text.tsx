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
const MAX_FONT_SIZE = 44;

/** How many times the phone's setting enlarges body text. Room that is kept for text grows by it too. */
export const useFontScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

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
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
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

/** More than any figure needs. */
const SPARE_ROOM = 2000;

/**
 * A figure on one line, drawn smaller when its column is too narrow for it. It is measured, since its width does
 * not follow from the font scale: Android 14 enlarges each size by a different factor.
 */
export function FitText({
  align = 'left',
  style,
  ...props
}: Omit<TextProps, 'align'> & { align?: 'left' | 'center' }): ReactNode {
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const scale = room > 0 && width > room ? room / width : 1;
  return (
    <View style={styles.column} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Text
        {...props}
        style={[styles[align], { transform: [{ scale }] }, style]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  flex: { flex: 1, minWidth: 0 },
  column: { alignSelf: 'stretch' },
  left: { alignSelf: 'flex-start', marginRight: -SPARE_ROOM, transformOrigin: 'left' },
  center: { alignSelf: 'center', marginHorizontal: -SPARE_ROOM },
});
