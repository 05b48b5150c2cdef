import { useEffect, useEffectEvent, useState } from 'react';
import {
  PanResponder,
  type GestureResponderHandlers,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { SPRING } from '../primitives/motion';

/** A share of the sheet's height. */
const LONG_DRAG = 1 / 3;
/** Points a millisecond. */
const FLICK_SPEED = 0.5;
/** Anything shorter is a tap with a shaky finger. */
const SHORTEST_FLICK = 24;
/** A finger that has rested this long has stopped, whatever the speed of its last move. */
const REST_MS = 100;
const EXIT_MS = 160;

function springBack(offset: SharedValue<number>): void {
  // An overshoot would open a gap under the sheet.
  offset.set(withSpring(0, { ...SPRING, overshootClamping: true }));
}

function followFinger(
  offset: SharedValue<number>,
  height: SharedValue<number>,
  onSwipe: () => void,
): GestureResponderHandlers {
  let movedAt = 0;
  return PanResponder.create({
    // A phone's Modal takes any touch that nobody claims as it starts, and never offers its moves.
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: ({ nativeEvent }, { dy }) => {
      movedAt = nativeEvent.timestamp;
      offset.set(Math.max(0, dy));
    },
    onPanResponderRelease: ({ nativeEvent }, { dy, vy }) => {
      const stillMoving = nativeEvent.timestamp - movedAt < REST_MS;
      const flicked = stillMoving && vy > FLICK_SPEED && dy > SHORTEST_FLICK;
      const draggedFar = dy > height.get() * LONG_DRAG;
      const thrownBack = stillMoving && vy < -FLICK_SPEED;
      if (flicked || (draggedFar && !thrownBack)) onSwipe();
      else springBack(offset);
    },
    onPanResponderTerminate: () => springBack(offset),
  }).panHandlers;
}

interface SwipeToClose {
  /** For the part of the sheet that the finger drags. */
  gripHandlers: GestureResponderHandlers;
  onPanelLayout: (event: LayoutChangeEvent) => void;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
}

/** A swiped sheet slides away, then calls `onClose`. If its owner keeps it open, it springs back. */
export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const offset = useSharedValue(0);
  const height = useSharedValue(0);
  const [leaving, setLeaving] = useState(false);
  const [gripHandlers] = useState(() => followFinger(offset, height, () => setLeaving(true)));

  const askToClose = useEffectEvent(() => {
    onClose();
    setLeaving(false);
  });
  useEffect(() => {
    if (!leaving) {
      springBack(offset);
      return undefined;
    }
    offset.set(withTiming(height.get(), { duration: EXIT_MS, easing: Easing.out(Easing.quad) }));
    const timer = setTimeout(askToClose, EXIT_MS);
    return () => clearTimeout(timer);
  }, [leaving, offset, height]);

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), [0, height.get()], [1, 0], 'clamp'),
  }));
  return {
    gripHandlers,
    onPanelLayout: ({ nativeEvent }) => height.set(nativeEvent.layout.height),
    panelStyle,
    scrimStyle,
  };
}
