import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FittedText } from '@/components/common/FittedText';

import { ExplainedFigure } from './ExplainedFigure';
import { FIGURE_EXPLANATIONS, type FigureKind } from './figureExplanations';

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
  return (
    <ExplainedFigure
      kind={kind}
      value={value}
      secondaryKind={captionKind}
      caption={caption}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <AppText variant="caption" color="textMuted">
          {FIGURE_EXPLANATIONS[kind].title}
        </AppText>
        <FittedText
          variant="screenTitle"
          fullSizeLength={10}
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
