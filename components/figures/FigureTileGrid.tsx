import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { SPACING } from '@/constants/theme';
import { splitIntoBatches } from '@/utils/collections';

import { FigureTile, type Tile } from './FigureTile';

interface FigureTileGridProps {
  tiles: Tile[];
  /** The tiles of a shorter last row share its full width. */
  maxColumnCount: number;
}

export function FigureTileGrid({ tiles, maxColumnCount }: FigureTileGridProps): ReactNode {
  const maxValueLength = Math.max(...tiles.map(({ value }) => value.length));
  return (
    <View style={styles.rows}>
      {splitIntoBatches(tiles, maxColumnCount).map((rowTiles, rowIndex) => (
        <Grid key={rowIndex} columnCount={rowTiles.length}>
          {rowTiles.map((tile) => (
            <FigureTile key={tile.kind} tile={tile} maxValueLength={maxValueLength} />
          ))}
        </Grid>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
});
