import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { FadeInDown, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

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
export function Appear({ order = 0, ...props }: ViewProps & { order?: number }): ReactNode {
  return <Animated.View {...props} entering={FadeInDown.duration(250).delay(35 * order)} />;
}
