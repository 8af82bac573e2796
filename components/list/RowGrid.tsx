import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card } from '@/components/common/Card';
import { RowGroup } from '@/components/common/RowGroup';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayout';

import { ROW_ANIMATIONS } from './rowAnimations';

const CELL_PADDING = SPACING.md / 2;

/** A short list of keyed rows: one `RowGroup` on phones, two columns of cards on tablets. */
export function RowGrid({ children }: { children: ReactNode }): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const cells = Children.toArray(children)
    .filter(isValidElement)
    .map((row) => (
      <Animated.View
        key={row.key}
        exiting={ROW_ANIMATIONS.exiting}
        layout={ROW_ANIMATIONS.layout}
        style={!isCompact && styles.cell}
      >
        {isCompact ? row : <Card style={styles.card}>{row}</Card>}
      </Animated.View>
    ));
  return isCompact ? <RowGroup>{cells}</RowGroup> : <View style={styles.grid}>{cells}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  card: { flexGrow: 1, justifyContent: 'center', padding: 0, borderRadius: RADIUS.group },
});
