import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Card } from './Card';

/** A faster load shows no skeleton, which would only flash. */
const SKELETON_DELAY_MS = 150;
/** A taller card also has a block for its figures or chart. */
const MAX_ROW_CARD_HEIGHT = 110;

/** Placeholder cards for a first load, one for each of `cardHeights`. */
export function Skeleton({ cardHeights }: { cardHeights: number[] }): ReactNode {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View role="progressbar" aria-label="Loading" entering={FadeIn} style={styles.list}>
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.longLine]} />
              <View style={[styles.block, styles.shortLine]} />
            </View>
          </View>
          {height > MAX_ROW_CARD_HEIGHT && <View style={[styles.block, styles.body]} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  body: { flex: 1 },
  block: { borderRadius: RADIUS.control, backgroundColor: colors.controlBackground },
  tile: { width: 38, height: 38 },
  lines: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
  longLine: { width: '60%', height: 12 },
  shortLine: { width: '35%', height: 10 },
}));
