import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { useFormatter } from '@/contexts/LocaleContext';
import { getRemainingMs } from '@/domain/deepWork';
import { getClockOriginMs, getTrackedMs, type LiveTracker } from '@/domain/liveTracker';
import { getEffectiveRate } from '@/domain/project';
import { calculateTimeCost } from '@/domain/timeCost';
import { useClock } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { formatClock, formatCountdown, formatDuration } from '@/utils/durationFormat';

interface TrackerTextProps extends Omit<AppTextProps, 'children'> {
  tracker: LiveTracker;
}

interface TrackerCostProps extends TrackerTextProps {
  /** Builds the text from the formatted cost and duration so far. */
  formatText: (cost: string, duration: string) => string;
}

/** The elapsed time of a timer, or the remaining time of a session. */
export function TrackerClock({ tracker, ...textProps }: TrackerTextProps): ReactNode {
  const nowMs = useClock(getClockOriginMs(tracker));
  return (
    <AppText isTabular numberOfLines={1} {...textProps}>
      {tracker.kind === 'timer'
        ? formatClock(getTrackedMs(tracker, nowMs))
        : formatCountdown(getRemainingMs(tracker.session, nowMs))}
    </AppText>
  );
}

/** What the tracked time has cost so far, at the rate now in effect. */
export function TrackerCost({ tracker, formatText, ...textProps }: TrackerCostProps): ReactNode {
  const { formatMoney } = useFormatter();
  const rateMinor = getEffectiveRate(tracker.project, useSettings());
  const trackedMs = getTrackedMs(tracker, useClock(getClockOriginMs(tracker)));
  return (
    <AppText variant="caption" isTabular numberOfLines={1} {...textProps}>
      {formatText(formatMoney(calculateTimeCost(trackedMs, rateMinor)), formatDuration(trackedMs))}
    </AppText>
  );
}
