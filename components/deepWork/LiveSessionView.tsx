import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/theme';
import type { DeepWorkSession } from '@/domain/deepWork';
import type { TrackerSubject } from '@/domain/liveTracker';
import { useIsLargeText, useLayoutSize } from '@/hooks/useLayout';

import { BlockingStatus } from './BlockingStatus';
import { CountdownRing } from './CountdownRing';
import { DeepWorkLayout } from './DeepWorkLayout';
import { SessionControls } from './SessionControls';
import { SessionMenu } from './SessionMenu';

const MAX_RING_SIZE = 480;
const MIN_RING_SIZE = 200;
const RING_WIDTH_RATIO = 0.76;
/** Window height that the other parts of the screen need, by orientation. */
const PORTRAIT_RESERVED_HEIGHT = 356;
const LANDSCAPE_RESERVED_HEIGHT = 130;
const MAX_CONDENSED_WINDOW_HEIGHT = 700;

interface LiveSessionViewProps extends TrackerSubject {
  session: DeepWorkSession;
  onMinimize: () => void;
}

function getRingSize(availableWidth: number, availableHeight: number): number {
  const size = Math.min(MAX_RING_SIZE, availableWidth * RING_WIDTH_RATIO, availableHeight);
  return Math.round(Math.max(MIN_RING_SIZE, size));
}

/** A running or paused session: one column in portrait, the ring beside the rest in landscape. */
export function LiveSessionView({
  session,
  project,
  activity,
  onMinimize,
}: LiveSessionViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isCompact = useLayoutSize() === 'compact';
  const isLargeText = useIsLargeText();
  const isCondensed = height <= MAX_CONDENSED_WINDOW_HEIGHT || (isCompact && isLargeText);
  const gap = isCondensed ? SPACING.md : SPACING.xl;
  const layoutProps = {
    closeLabel: 'Minimise',
    onClose: onMinimize,
    headerAction: <SessionMenu session={session} />,
  } as const;

  const subject = (
    <View style={styles.subject}>
      <AppText
        variant={isCondensed ? 'title' : 'screenTitle'}
        isCentered
        numberOfLines={isCondensed ? 1 : 2}
      >
        {project.name}
      </AppText>
      <View style={styles.activity}>
        <ColorDot color={project.color} />
        <AppText color="textMuted" numberOfLines={1} style={styles.activityName}>
          {activity.name}
        </AppText>
      </View>
    </View>
  );

  if (width > height) {
    const ringSize = getRingSize(width / 2, height - LANDSCAPE_RESERVED_HEIGHT);
    return (
      <DeepWorkLayout {...layoutProps} maxContentWidth={ringSize + MAX_FORM_WIDTH}>
        <View style={[styles.row, { gap: ringSize / 5 }]}>
          <CountdownRing session={session} size={ringSize} />
          <View style={[styles.sideColumn, { gap }]}>
            {subject}
            <BlockingStatus session={session} />
            <SessionControls session={session} />
          </View>
        </View>
      </DeepWorkLayout>
    );
  }
  return (
    <DeepWorkLayout {...layoutProps} footer={<SessionControls session={session} />}>
      <View style={{ gap }}>
        {subject}
        <View style={styles.ring}>
          <CountdownRing
            session={session}
            size={getRingSize(width, height - PORTRAIT_RESERVED_HEIGHT)}
          />
        </View>
        <BlockingStatus session={session} />
      </View>
    </DeepWorkLayout>
  );
}

const styles = StyleSheet.create({
  subject: { gap: SPACING.xs },
  activity: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  activityName: { flexShrink: 1 },
  ring: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  sideColumn: { flex: 1 },
});
