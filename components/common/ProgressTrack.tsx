import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const TRACK_HEIGHT = 6;

interface ProgressTrackProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** A colour value. Defaults to the accent colour. */
  fillColor?: string;
  style?: ViewProps['style'];
}

/** A decorative bar. The text beside it must state the value. */
export function ProgressTrack({ fraction, fillColor, style }: ProgressTrackProps): ReactNode {
  const styles = useStyles();
  const width = `${Math.min(1, fraction) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.track, style]}>
      {fraction > 0 && (
        <View
          style={[
            styles.fill,
            { width },
            fillColor !== undefined && { backgroundColor: fillColor },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.controlBackground,
  },
  fill: {
    height: TRACK_HEIGHT,
    minWidth: TRACK_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
