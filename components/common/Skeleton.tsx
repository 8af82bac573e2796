import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Card } from './Card';

/** A faster load shows no skeleton, which would only flash. */
export const SKELETON_DELAY_MS = 150;
/** A taller card also has a block for its figures or chart. */
const MAX_ROW_CARD_HEIGHT = 110;

/** One item per row: the height of its card, or the heights of its cards. */
export type SkeletonHeights = (number | number[])[];

function SkeletonCard({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.fill, { height }]}>
      <View style={styles.row}>
        <View style={[styles.block, styles.tile]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.longLine]} />
          <View style={[styles.block, styles.shortLine]} />
        </View>
      </View>
      {height > MAX_ROW_CARD_HEIGHT && <View style={[styles.block, styles.fill]} />}
    </Card>
  );
}

/** Placeholder cards for a first load. */
export function Skeleton({ cardHeights }: { cardHeights: SkeletonHeights }): ReactNode {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View role="progressbar" aria-label="Loading" entering={FadeIn} style={styles.list}>
      {cardHeights.map((rowHeights, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {[rowHeights].flat().map((height, columnIndex) => (
            <SkeletonCard key={columnIndex} height={height} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
  block: { borderRadius: RADIUS.control, backgroundColor: colors.controlBackground },
  tile: { width: 38, height: 38 },
  lines: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
  longLine: { width: '60%', height: 12 },
  shortLine: { width: '35%', height: 10 },
}));
