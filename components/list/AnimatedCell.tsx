import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { ROW_ANIMATIONS } from './rowAnimations';

/** Cells animate only while this is true, because scrolling also moves a recycled cell. */
export const AreCellsAnimatedContext = createContext(false);

/** A FlashList cell container that animates insertion, removal and movement. */
export function AnimatedCell({ style, ...cellProps }: ViewProps): ReactNode {
  const isAnimated = use(AreCellsAnimatedContext);
  // FlashList sets an opacity for sticky headers, which would conflict with the fades.
  const { opacity, ...positionStyle } = StyleSheet.flatten(style) ?? {};
  return <Animated.View {...cellProps} style={positionStyle} {...(isAnimated && ROW_ANIMATIONS)} />;
}
