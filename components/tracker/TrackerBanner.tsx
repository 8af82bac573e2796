import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/theme';
import { useLiveTracker } from '@/contexts/TrackerContext';
import type { LiveTracker } from '@/domain/liveTracker';
import { formatTrackerSubject } from '@/utils/trackerFormat';

import { BannerFrame } from './BannerFrame';
import { TrackerClock, TrackerCost } from './TrackerClock';

/** A narrower window has room only for the project, the cost and the clock. */
const MIN_FULL_BANNER_WIDTH = 360;

/** A banner cannot grow wider. The sheet or screen that it opens has the same text at full scale. */
const TEXT_PROPS = { color: 'trackerText', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;
const MUTED_TEXT_PROPS = { ...TEXT_PROPS, color: 'trackerTextMuted' } as const;

/** A session's clock counts down, so its text also has the elapsed time. */
function formatProgress(tracker: LiveTracker, cost: string, duration: string): string {
  if (tracker.kind === 'timer') return `${cost} so far`;
  const isPaused = tracker.session.state === 'paused';
  return isPaused ? `Paused · ${duration} · ${cost}` : `${duration} · ${cost} so far`;
}

interface ProgressTextProps {
  tracker: LiveTracker;
  maxLineCount: number;
}

function ProgressText({ tracker, maxLineCount }: ProgressTextProps): ReactNode {
  return (
    <TrackerCost
      tracker={tracker}
      formatText={(cost, duration) => formatProgress(tracker, cost, duration)}
      style={styles.progress}
      {...MUTED_TEXT_PROPS}
      numberOfLines={maxLineCount}
    />
  );
}

/** The live tracker on a compact window. */
export function TrackerBanner(): ReactNode {
  const tracker = useLiveTracker();
  const isNarrow = useWindowDimensions().width < MIN_FULL_BANNER_WIDTH;
  if (!tracker) return null;
  const isTimer = tracker.kind === 'timer';
  return (
    <BannerFrame tracker={tracker} style={styles.rowFrame} contentStyle={styles.barContent}>
      {!isNarrow && (
        <Icon name={isTimer ? 'ellipse' : 'flash'} size={isTimer ? 12 : 16} color="trackerAccent" />
      )}
      <View style={styles.barTexts}>
        <AppText variant="label" {...TEXT_PROPS}>
          {tracker.project.name}
        </AppText>
        <View style={styles.detail}>
          {isTimer && !isNarrow && (
            <View style={styles.activity}>
              <AppText variant="caption" style={styles.activityName} {...MUTED_TEXT_PROPS}>
                {tracker.activity.name}
              </AppText>
              <AppText variant="caption" style={styles.separator} {...MUTED_TEXT_PROPS}>
                ·
              </AppText>
            </View>
          )}
          <ProgressText tracker={tracker} maxLineCount={1} />
        </View>
      </View>
      <TrackerClock
        tracker={tracker}
        variant={isNarrow ? 'heading' : 'title'}
        weight="semibold"
        {...TEXT_PROPS}
      />
    </BannerFrame>
  );
}

export function SidebarTrackerBanner(): ReactNode {
  const tracker = useLiveTracker();
  if (!tracker) return null;
  return (
    <BannerFrame tracker={tracker} style={styles.rowFrame} contentStyle={styles.sidebarContent}>
      <AppText variant="caption" {...MUTED_TEXT_PROPS}>
        {formatTrackerSubject(tracker)}
      </AppText>
      <TrackerClock tracker={tracker} variant="title" weight="semibold" {...TEXT_PROPS} />
      <ProgressText tracker={tracker} maxLineCount={2} />
    </BannerFrame>
  );
}

export function RailTrackerBanner(): ReactNode {
  const tracker = useLiveTracker();
  if (!tracker) return null;
  return (
    <BannerFrame tracker={tracker} style={styles.railFrame} contentStyle={styles.railContent}>
      <AppText variant="micro" isCentered {...MUTED_TEXT_PROPS}>
        {tracker.project.name}
      </AppText>
      <TrackerClock
        tracker={tracker}
        variant="caption"
        weight="semibold"
        isCentered
        adjustsFontSizeToFit
        {...TEXT_PROPS}
      />
      <TrackerCost
        tracker={tracker}
        formatText={(cost) => cost}
        variant="micro"
        isCentered
        {...MUTED_TEXT_PROPS}
      />
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  rowFrame: { flexDirection: 'row', paddingRight: 10 },
  barContent: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  barTexts: { flex: 1 },
  // The activity's name is shortened before the cost is.
  detail: { flexDirection: 'row' },
  activity: { flexShrink: 1, flexDirection: 'row', overflow: 'hidden' },
  activityName: { flexShrink: 1 },
  separator: { flexShrink: 0, marginHorizontal: SPACING.xs },
  progress: { flexShrink: 0, maxWidth: '100%' },
  sidebarContent: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: 10 },
  railFrame: { paddingBottom: SPACING.md },
  railContent: { alignSelf: 'stretch', gap: 2, paddingHorizontal: 5, paddingTop: SPACING.md },
});
