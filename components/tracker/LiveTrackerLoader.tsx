import { useLayoutEffect } from 'react';

import { findLiveTracker } from '@/database/liveTracker';
import type { LiveTracker } from '@/domain/liveTracker';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useQuery } from '@/hooks/useQuery';

interface LiveTrackerLoaderProps {
  onLoad: (tracker: LiveTracker | null) => void;
}

/**
 * Must be rendered before the screens. Queries run in the order of their components' effects, and
 * the banner should not wait for a screen's report.
 */
export function LiveTrackerLoader({ onLoad }: LiveTrackerLoaderProps): null {
  const { data: tracker = null, hasError, retry } = useQuery(findLiveTracker);
  useLayoutEffect(() => onLoad(tracker), [tracker, onLoad]);
  useForegroundListener(() => {
    if (hasError) retry();
  });
  return null;
}
