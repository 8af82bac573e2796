import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { IconTile } from '@/components/common/IconTile';
import { TRANSITION_MS } from '@/constants/theme';

export function SuccessIcon(): ReactNode {
  return (
    <Animated.View entering={ZoomIn.duration(TRANSITION_MS)}>
      <IconTile icon="checkmark" tone="positive" size={64} />
    </Animated.View>
  );
}
