import { useState } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';

import { findBucketIndex, getBucketCenterX, getBucketWidth, type Plot } from './plotGeometry';
import { TOUCH_SLOP, useChartTap } from './useChartTap';

const LONG_PRESS_MS = 300;

/**
 * A tap selects a bucket or clears it; a horizontal drag or a long press moves the selection. A
 * vertical drag fails every gesture, which leaves it to the scroll view.
 */
export function useBucketSelection(plot: Plot): {
  selectedIndex: number | null;
  gesture: ComposedGesture;
} {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  function selectBucket({ x }: { x: number }): void {
    setSelectedIndex(findBucketIndex(plot, x));
  }

  function toggleBucket({ x }: { x: number }): void {
    const maxDistance = Math.max(getBucketWidth(plot) / 2, TOUCH_SLOP);
    const isOnSelection =
      selectedIndex !== null && Math.abs(x - getBucketCenterX(plot, selectedIndex)) <= maxDistance;
    setSelectedIndex(isOnSelection ? null : findBucketIndex(plot, x));
  }

  // The callbacks set React state, so `disableReanimated` keeps them on the JavaScript thread.
  const horizontalDrag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate: selectBucket,
    onUpdate: selectBucket,
  });
  const longPressDrag = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: selectBucket,
    onUpdate: selectBucket,
  });
  const tap = useChartTap(toggleBucket);
  return { selectedIndex, gesture: useCompetingGestures(horizontalDrag, longPressDrag, tap) };
}
