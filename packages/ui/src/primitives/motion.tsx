import { useEffect, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DRIVER = { useNativeDriver: Platform.OS !== 'web' };
const SPRING = { ...DRIVER, damping: 18, stiffness: 260, mass: 0.6 };

/** Runs from 0 to 1. */
const useProgress = (): Animated.Value => useState(() => new Animated.Value(0))[0];

const between = (
  progress: Animated.Value,
  from: number,
  to: number,
): Animated.AnimatedInterpolation<number> =>
  progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });

/** Under reduced motion it jumps to the end. */
async function move(
  progress: Animated.Value,
  toValue: number,
  animation: Animated.CompositeAnimation,
): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) progress.setValue(toValue);
  else animation.start();
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that dips under the finger. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressed = useProgress();
  const springTo = (toValue: number) => () =>
    move(pressed, toValue, Animated.spring(pressed, { ...SPRING, toValue }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={springTo(1)}
      onPressOut={springTo(0)}
      style={[
        style,
        { opacity: between(pressed, 1, 0.85), transform: [{ scale: between(pressed, 1, 0.96) }] },
      ]}
    />
  );
}

/** Fades its content in from below; `order` staggers neighbours. */
export function Appear({ order = 0, style, ...props }: ViewProps & { order?: number }): ReactNode {
  const shown = useProgress();
  useEffect(() => {
    void move(shown, 1, Animated.timing(shown, { ...DRIVER, toValue: 1, duration: 250, delay: 35 * order }));
  }, [order, shown]);
  return (
    <Animated.View
      {...props}
      style={[style, { opacity: shown, transform: [{ translateY: between(shown, 20, 0) }] }]}
    />
  );
}
