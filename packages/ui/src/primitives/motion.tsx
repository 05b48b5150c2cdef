import { useEffect, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Like any of Reanimated's animations, it jumps to its end under reduced motion. */
export const SPRING = { damping: 18, stiffness: 260, mass: 0.6 };

const ENTRY_MS = 250;
const STAGGER_MS = 35;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that dips under the finger. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressed = useSharedValue(0);
  const dip = useAnimatedStyle(() => ({
    opacity: interpolate(pressed.get(), [0, 1], [1, 0.85], 'clamp'),
    transform: [{ scale: interpolate(pressed.get(), [0, 1], [1, 0.96]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressed.set(withSpring(1, SPRING))}
      onPressOut={() => pressed.set(withSpring(0, SPRING))}
      style={[style, dip]}
    />
  );
}

/** Fades its content in from below; `order` staggers neighbours. */
export function FadeInView({ order = 0, style, ...props }: ViewProps & { order?: number }): ReactNode {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    shown.set(withDelay(STAGGER_MS * order, withTiming(1, { duration: ENTRY_MS })));
  }, [order, shown]);
  const entry = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: interpolate(shown.get(), [0, 1], [20, 0]) }],
  }));
  return <Animated.View {...props} style={[style, entry]} />;
}
