import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, TRANSITION_MS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const RING_TRANSITION_MS = 3 * TRANSITION_MS;
/** One second of a countdown is a smaller change, so a session does not animate continuously. */
const MIN_ANIMATED_CHANGE = 0.01;

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** The length of the arc, from 0 to 1, clockwise from the top. */
  fraction: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth,
  fraction,
  color,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const shownFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  useEffect(() => {
    const isAnimated = Math.abs(fraction - shownFraction.get()) >= MIN_ANIMATED_CHANGE;
    shownFraction.set(
      isAnimated ? withTiming(fraction, { duration: RING_TRANSITION_MS }) : fraction,
    );
  }, [fraction, shownFraction]);

  return (
    <View style={[styles.ring, { width: size, height: size, padding: 2 * strokeWidth }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.arcs]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.controlBackground} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { transform: [{ rotate: '-90deg' }] },
});
