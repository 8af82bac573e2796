import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const MARKER_SIZE = 12;
/** Aligns the marker with the first line of the item's card. */
const MARKER_OFFSET = 20;

interface TimelineItemProps {
  /** A colour value. */
  markerColor: string;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Places `children` beside a marker, with a line to the neighbouring items' markers. */
export function TimelineItem({
  markerColor,
  isFirst,
  isLast,
  children,
}: TimelineItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={[styles.upperSegment, !isFirst && styles.line]} />
        <View style={[styles.marker, { backgroundColor: markerColor }]} />
        <View style={[styles.lowerSegment, !isLast && styles.line]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  axis: { width: SPACING.lg, alignItems: 'center' },
  upperSegment: { height: MARKER_OFFSET },
  lowerSegment: { flex: 1 },
  line: { width: 2, backgroundColor: colors.divider },
  marker: {
    zIndex: 1,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
  content: { flex: 1, paddingBottom: SPACING.md },
}));
