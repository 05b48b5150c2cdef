import { useEffect, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = { damping: 18, stiffness: 260, mass: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that dips under the finger. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressed = useSharedValue(0);
  const dip = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressed.get(),
    transform: [{ scale: 1 - 0.04 * pressed.get() }],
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
export function Appear({ order = 0, style, ...props }: ViewProps & { order?: number }): ReactNode {
  // Not an entering animation: on the web that hides its content at first, so no field in it can take focus.
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withDelay(35 * order, withTiming(1, { duration: 250 }))), [order, shown]);
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: 20 * (1 - shown.get()) }],
  }));
  return <Animated.View {...props} style={[style, rise]} />;
}
