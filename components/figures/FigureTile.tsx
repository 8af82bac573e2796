import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FittedText } from '@/components/common/FittedText';
import { SPACING } from '@/constants/theme';
import { useFontScale } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { ExplainedFigure } from './ExplainedFigure';
import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';

/** The average width of a character of the value at the default text size, in points. */
const CHARACTER_WIDTH = 16.5;
/** Assumed before the first layout. */
const INITIAL_TILE_WIDTH = 200;

export interface Tile {
  kind: FigureKind;
  value: string;
  caption: string;
  /** The figure that `caption` shows, when it needs an explanation too. */
  captionKind?: FigureKind;
  isNegative?: boolean;
}

interface FigureTileProps {
  tile: Tile;
  /** The length of the longest value in the grid, which sets one font size for all its tiles. */
  maxValueLength: number;
}

/** A card with one figure, on tablets. */
export function FigureTile({ tile, maxValueLength }: FigureTileProps): ReactNode {
  const { kind, value, caption, captionKind, isNegative = false } = tile;
  const [size, handleLayout] = useMeasuredSize();
  const valueWidth = (size?.width ?? INITIAL_TILE_WIDTH) - 2 * SPACING.lg;
  const fontScale = useFontScale();
  const fontSizeFactor = valueWidth / (maxValueLength * CHARACTER_WIDTH * fontScale);
  return (
    <ExplainedFigure
      kind={kind}
      value={value}
      secondaryKind={captionKind}
      caption={caption}
      style={styles.tile}
    >
      <Card onLayout={handleLayout} style={styles.card}>
        <AppText variant="caption" color="textMuted">
          {FIGURE_EXPLANATIONS[kind].title}
        </AppText>
        <FittedText
          variant="screenTitle"
          fullSizeLength={value.length * fontSizeFactor}
          color={isNegative ? 'negative' : 'text'}
        >
          {value}
        </FittedText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Card>
    </ExplainedFigure>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0 },
});
