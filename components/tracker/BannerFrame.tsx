import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { usePauseToggle } from '@/components/deepWork/usePauseToggle';
import { RADIUS, SPACING, TRANSITION_MS } from '@/constants/theme';
import { useTrackerActions } from '@/contexts/TrackerContext';
import type { DeepWorkSession } from '@/domain/deepWork';
import type { LiveTracker } from '@/domain/liveTracker';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface BannerFrameProps {
  tracker: LiveTracker;
  style: ViewStyle;
  contentStyle: ViewStyle;
  children: ReactNode;
}

function PauseButton({ session }: { session: DeepWorkSession }): ReactNode {
  const pauseToggle = usePauseToggle(session);
  const isPaused = session.state === 'paused';
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      iconSize={20}
      label={isPaused ? 'Resume Deep Work' : 'Pause Deep Work'}
      variant="tracker"
      onPress={pauseToggle.run}
    />
  );
}

/** The surface of every tracker banner: `children` open the tracker, and a button controls it. */
export function BannerFrame({
  tracker,
  style,
  contentStyle,
  children,
}: BannerFrameProps): ReactNode {
  const styles = useStyles();
  const { openLiveTracker, stopTracker } = useTrackerActions();
  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS)}
      exiting={FadeOut.duration(TRANSITION_MS)}
      style={[styles.frame, style]}
    >
      <Touchable
        accessibilityHint={tracker.kind === 'timer' ? 'Opens the timer' : 'Opens Deep Work'}
        onPress={() => openLiveTracker(tracker)}
        style={contentStyle}
      >
        {children}
      </Touchable>
      {tracker.kind === 'timer' ? (
        <IconButton
          icon="stop"
          iconSize={18}
          label="Stop timer"
          variant="tracker"
          onPress={stopTracker}
        />
      ) : (
        <PauseButton session={tracker.session} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.trackerBackground,
  },
}));
