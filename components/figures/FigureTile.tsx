import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FittedText } from '@/components/common/FittedText';
import { SPACING } from '@/constants/theme';

import { ExplainedFigure } from './ExplainedFigure';
import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';

/** The average width of a character of the value, in points. */
const CHARACTER_WIDTH = 17;
/** Assumed before the first layout and while the tile is hidden. */
const MIN_TILE_WIDTH = 130;

interface FigureTileProps {
  kind: FigureKind;
  value: string;
  caption: string;
  /** The figure that `caption` shows, when it needs an explanation too. */
  captionKind?: FigureKind;
  isNegative?: boolean;
}

/** A card with one figure, for a `Grid` on tablets. */
export function FigureTile({
  kind,
  value,
  caption,
  captionKind,
  isNegative = false,
}: FigureTileProps): ReactNode {
  const [width, setWidth] = useState(MIN_TILE_WIDTH);
  return (
    <ExplainedFigure
      kind={kind}
      value={value}
      secondaryKind={captionKind}
      caption={caption}
      style={styles.tile}
    >
      <Card
        onLayout={({ nativeEvent }) => setWidth(Math.max(MIN_TILE_WIDTH, nativeEvent.layout.width))}
        style={styles.card}
      >
        <AppText variant="caption" color="textMuted">
          {FIGURE_EXPLANATIONS[kind].title}
        </AppText>
        <FittedText
          variant="screenTitle"
          fullSizeLength={(width - 2 * SPACING.lg) / CHARACTER_WIDTH}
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
