import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SKELETON_DELAY_MS } from '@/components/common/Skeleton';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const RING_SIZE = 240;

/** The placeholder of a session that is loading. */
export function RingSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(SKELETON_DELAY_MS)}
      style={styles.ring}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignSelf: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 10,
    borderColor: colors.controlBackground,
  },
}));
