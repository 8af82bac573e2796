import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { FigureRow } from '@/components/figures/FigureRow';
import { SPACING, TRANSITION_MS } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { type DeepWorkSession, getPlannedMs } from '@/domain/deepWork';
import type { TrackerSubject } from '@/domain/liveTracker';
import { getEntryCostMinor, getEntryDurationMs, type TimeEntry } from '@/domain/timeEntry';
import { useFontScale } from '@/hooks/useLayout';
import { formatDuration } from '@/utils/durationFormat';
import { formatTrackerSubject } from '@/utils/trackerFormat';

import { ProgressRing, RING_TRANSITION_MS } from './ProgressRing';

/** With less space than this, the ring is omitted so that the note field stays visible. */
const MIN_RING_SIZE = 72;
const MAX_RING_SIZE = 168;
/** Window height that the other parts of the summary need at the default text size. */
const RESERVED_HEIGHT = 540;

export interface SessionResultProps extends TrackerSubject {
  session: DeepWorkSession;
  entry: TimeEntry;
}

/** The outcome, focused time and cost of an ended session. */
export function SessionResult({ session, entry, ...subject }: SessionResultProps): ReactNode {
  const { formatDateTime, formatMoney, formatTime } = useFormatter();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const ringSize = Math.min(MAX_RING_SIZE, height - RESERVED_HEIGHT * fontScale);
  const focusedMs = getEntryDurationMs(entry);
  const figures = [
    { label: 'Focused', value: formatDuration(focusedMs) },
    ...(entry.pausedMs > 0 ? [{ label: 'Paused', value: formatDuration(entry.pausedMs) }] : []),
    { label: 'Cost', value: formatMoney(getEntryCostMinor(entry)) },
  ];

  return (
    <>
      <View style={styles.outcome}>
        {ringSize >= MIN_RING_SIZE && (
          <ProgressRing
            size={ringSize}
            strokeWidth={ringSize / 16}
            fraction={focusedMs / getPlannedMs(session)}
            color="positive"
          >
            <Animated.View entering={ZoomIn.delay(RING_TRANSITION_MS / 2).duration(TRANSITION_MS)}>
              <Icon name="checkmark" size={ringSize / 2} color="positive" />
            </Animated.View>
          </ProgressRing>
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="screenTitle" isCentered>
            {session.state === 'completed' ? 'Session complete' : 'Session ended early'}
          </AppText>
          <AppText color="textMuted" isCentered numberOfLines={2}>
            {formatTrackerSubject(subject)}
          </AppText>
        </View>
      </View>
      <Card>
        <FigureRow figures={figures} />
        <Divider />
        <View style={styles.logDetail}>
          <AppText variant="caption" color="positive">
            Saved to your time log
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDateTime(entry.startMs)} – {formatTime(entry.endMs)}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.sm },
  titles: { alignSelf: 'stretch', gap: SPACING.xs },
  logDetail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
