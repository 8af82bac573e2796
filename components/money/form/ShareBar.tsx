import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TOTAL_SHARE_BP } from '@/constants/limits';
import { RADIUS, SPACING, TRANSITION_MS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Project } from '@/domain/project';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { sumNumbers } from '@/utils/collections';
import { getProjectColors } from '@/utils/projectColors';

const SEGMENT_GAP = 2;

interface SegmentProps {
  /** A project's stored colour. */
  color: string;
  widthPercent: number;
}

function Segment({ color, widthPercent }: SegmentProps): ReactNode {
  const styles = useStyles();
  const { solid } = getProjectColors(color, useTheme());
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${widthPercent}%` as const, { duration: TRANSITION_MS }),
  }));
  return <Animated.View style={[styles.segment, { backgroundColor: solid }, widthStyle]} />;
}

/** A decorative bar with one segment per share. The unallocated part stays empty. */
export function ShareBar({
  shares,
}: {
  shares: { project: Project; shareBp: number }[];
}): ReactNode {
  const styles = useStyles();
  const fullWidthBp = Math.max(TOTAL_SHARE_BP, sumNumbers(shares.map(({ shareBp }) => shareBp)));
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.segments}>
        {shares
          .filter(({ shareBp }) => shareBp > 0)
          .map(({ project, shareBp }) => (
            <Segment
              key={project.id}
              color={project.color}
              widthPercent={(shareBp * 100) / fullWidthBp}
            />
          ))}
      </View>
    </View>
  );
}

// Each segment ends in a gap. The row is wider than the track, which clips the last gap.
const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
  segments: { height: SPACING.sm, flexDirection: 'row', marginRight: -SEGMENT_GAP },
  segment: { borderRightWidth: SEGMENT_GAP, borderRightColor: colors.cardBackground },
}));
