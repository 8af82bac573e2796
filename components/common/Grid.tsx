import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { splitIntoBatches } from '@/utils/collections';

interface GridProps {
  columnCount: number;
  gap?: number;
  /** A child with `flexGrow: 1` takes the height of its row. */
  children: ReactNode;
}

/** Lays `children` out in columns of equal width. */
export function Grid({ columnCount, gap = SPACING.lg, children }: GridProps): ReactNode {
  const rows = splitIntoBatches(Children.toArray(children), columnCount);
  return (
    <View style={{ gap }}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
