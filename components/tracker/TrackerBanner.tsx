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

/** At the default text size, a narrower window fits only the project, the cost and the clock. */
const MIN_FULL_BANNER_WIDTH = 360;

/** A banner cannot grow wider. The sheet or screen that it opens has the same text at full scale. */
const MAX_BANNER_FONT_SCALE = 1.3;

const TEXT_PROPS = {
  color: 'trackerText',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BANNER_FONT_SCALE,
} as const;
const MUTED_TEXT_PROPS = { ...TEXT_PROPS, color: 'trackerTextMuted' } as const;
const COST_TEXT_PROPS = { ...MUTED_TEXT_PROPS, adjustsFontSizeToFit: true } as const;

function isTrackerPaused(tracker: LiveTracker): boolean {
  return tracker.kind === 'deepWork' && tracker.session.state === 'paused';
}

function formatTitle(tracker: LiveTracker, runningTitle: string): string {
  return isTrackerPaused(tracker) ? `Paused · ${tracker.project.name}` : runningTitle;
}

interface ProgressTextProps {
  tracker: LiveTracker;
  isCondensed: boolean;
}

/** A session's clock counts down, so its text also has the elapsed time. */
function ProgressText({ tracker, isCondensed }: ProgressTextProps): ReactNode {
  function formatProgress(cost: string, duration: string): string {
    if (tracker.kind === 'timer') return `${cost} so far`;
    return isCondensed ? `${duration} · ${cost}` : `${duration} · ${cost} so far`;
  }

  return (
    <TrackerCost
      tracker={tracker}
      formatText={formatProgress}
      style={styles.progress}
      {...COST_TEXT_PROPS}
    />
  );
}

/** The live tracker on a compact window. */
export function TrackerBanner(): ReactNode {
  const tracker = useLiveTracker();
  const { width, fontScale } = useWindowDimensions();
  if (!tracker) return null;
  const isTimer = tracker.kind === 'timer';
  const isCondensed = width < MIN_FULL_BANNER_WIDTH * Math.min(fontScale, MAX_BANNER_FONT_SCALE);
  return (
    <BannerFrame tracker={tracker} style={styles.rowFrame} contentStyle={styles.barContent}>
      {!isCondensed && (
        <Icon name={isTimer ? 'ellipse' : 'flash'} size={isTimer ? 12 : 16} color="trackerAccent" />
      )}
      <View style={styles.barTexts}>
        <AppText variant="label" {...TEXT_PROPS}>
          {formatTitle(tracker, tracker.project.name)}
        </AppText>
        <View style={styles.detail}>
          {isTimer && !isCondensed && (
            <View style={styles.activity}>
              <AppText variant="caption" style={styles.activityName} {...MUTED_TEXT_PROPS}>
                {tracker.activity.name}
              </AppText>
              <AppText variant="caption" style={styles.separator} {...MUTED_TEXT_PROPS}>
                ·
              </AppText>
            </View>
          )}
          <ProgressText tracker={tracker} isCondensed={isCondensed} />
        </View>
      </View>
      <TrackerClock
        tracker={tracker}
        variant={width < MIN_FULL_BANNER_WIDTH ? 'heading' : 'title'}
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
        {formatTitle(tracker, formatTrackerSubject(tracker))}
      </AppText>
      <TrackerClock tracker={tracker} variant="title" weight="semibold" {...TEXT_PROPS} />
      <ProgressText tracker={tracker} isCondensed />
    </BannerFrame>
  );
}

/** With `isHorizontal`, the button is beside the texts instead of below them. */
export function RailTrackerBanner({ isHorizontal }: { isHorizontal: boolean }): ReactNode {
  const tracker = useLiveTracker();
  if (!tracker) return null;
  return (
    <BannerFrame
      tracker={tracker}
      style={isHorizontal ? styles.rowFrame : styles.columnFrame}
      contentStyle={isHorizontal ? styles.railRowContent : styles.railColumnContent}
    >
      <AppText variant="micro" isCentered={!isHorizontal} {...MUTED_TEXT_PROPS}>
        {isTrackerPaused(tracker) ? 'Paused' : tracker.project.name}
      </AppText>
      <TrackerClock
        tracker={tracker}
        variant="caption"
        weight="semibold"
        isCentered={!isHorizontal}
        adjustsFontSizeToFit
        {...TEXT_PROPS}
      />
      <TrackerCost
        tracker={tracker}
        formatText={(cost) => cost}
        variant="micro"
        isCentered={!isHorizontal}
        {...COST_TEXT_PROPS}
      />
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  rowFrame: { flexDirection: 'row', paddingRight: 10 },
  columnFrame: { paddingVertical: SPACING.md },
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
  railRowContent: { flex: 1, paddingLeft: 14, paddingVertical: SPACING.sm },
  railColumnContent: { alignSelf: 'stretch', gap: 2, paddingHorizontal: 5 },
});
