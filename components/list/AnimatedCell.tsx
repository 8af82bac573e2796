import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/constants/theme';

const ANIMATIONS = {
  entering: FadeIn.duration(TRANSITION_MS),
  exiting: FadeOut.duration(TRANSITION_MS / 2),
  layout: LinearTransition.duration(TRANSITION_MS),
};

/** Cells animate only while this is true, because scrolling also moves a recycled cell. */
export const AreCellsAnimatedContext = createContext(false);

/** A FlashList cell container that animates insertion, removal and movement. */
export function AnimatedCell({ style, ...cellProps }: ViewProps): ReactNode {
  const isAnimated = use(AreCellsAnimatedContext);
  // FlashList sets an opacity for sticky headers, which would conflict with the fades.
  const { opacity, ...positionStyle } = StyleSheet.flatten(style) ?? {};
  return <Animated.View {...cellProps} style={positionStyle} {...(isAnimated && ANIMATIONS)} />;
}
