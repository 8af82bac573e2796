import { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { TRANSITION_MS } from '@/constants/theme';

/** The props of an `Animated.View` that animate a row's insertion, removal and movement. */
export const ROW_ANIMATIONS = {
  entering: FadeIn.duration(TRANSITION_MS),
  exiting: FadeOut.duration(TRANSITION_MS / 2),
  layout: LinearTransition.duration(TRANSITION_MS),
};
