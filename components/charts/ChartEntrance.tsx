import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '@/constants/theme';

const ENTRANCE_TIMING = { duration: 2 * TRANSITION_MS, easing: Easing.out(Easing.cubic) };
const INITIAL_SCALE = 0.6;

interface ChartEntranceProps {
  /** The animation restarts when this changes. */
  dataKey: string;
  /** The chart grows horizontally from this coordinate, if it is given. */
  originX?: number;
  /** The chart grows vertically from this coordinate, if it is given. */
  originY?: number;
  children: ReactNode;
}

/**
 * Fills its parent with a canvas that grows into view, unless Reduce Motion is on. The canvas
 * receives no touches, so victory-native's own gesture handler cannot block scrolling.
 */
export function ChartEntrance({
  dataKey,
  originX,
  originY,
  children,
}: ChartEntranceProps): ReactNode {
  const progress = useSharedValue(0);

  useLayoutEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [dataKey, progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const scale = INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get();
    return {
      opacity: progress.get(),
      transform: [
        { scaleX: originX === undefined ? 1 : scale },
        { scaleY: originY === undefined ? 1 : scale },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.layer, { transformOrigin: [originX ?? 0, originY ?? 0, 0] }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
