import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING } from '@/constants/theme';
import type { LiveTimer } from '@/domain/liveTracker';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { TrackerClock, TrackerCost } from './TrackerClock';

export function TimerCard({ tracker }: { tracker: LiveTimer }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppText variant="label" color="trackerAccent" isCentered>
        {tracker.project.name}
      </AppText>
      <TrackerClock
        tracker={tracker}
        variant="headline"
        color="trackerText"
        isCentered
        adjustsFontSizeToFit
      />
      <TrackerCost
        tracker={tracker}
        formatText={(cost) => `${cost} so far`}
        color="trackerTextMuted"
        isCentered
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.trackerBackground,
  },
}));
