import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { ExplainedFigure } from './ExplainedFigure';
import type { FigureKind } from './figureExplanations';

/** The number of value characters that fit across a phone's card in equal columns. */
const MAX_ALIGNED_LENGTH = 30;

export interface Figure {
  label: string;
  value: string;
  /** Makes the figure explain itself on tap. Omit it inside another control. */
  kind?: FigureKind;
}

/** Two or three figures between hairlines. Figures that do not fit move to the next line. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const isAligned = figures.every(
    ({ value }) => value.length * figures.length <= MAX_ALIGNED_LENGTH,
  );
  const columnStyle = isAligned
    ? { minWidth: `${Math.floor(100 / figures.length)}%` as const }
    : styles.flexibleCell;
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {figures.map(({ label, value, kind }, index) => {
          // The last cell has no minimum width, so a long figure before it can use its space.
          const cellStyle = [styles.cell, index < figures.length - 1 && columnStyle];
          const texts = (
            <>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText variant="heading">{value}</AppText>
            </>
          );
          return kind ? (
            <ExplainedFigure key={label} kind={kind} value={value} style={cellStyle}>
              {texts}
            </ExplainedFigure>
          ) : (
            <View key={label} style={cellStyle}>
              {texts}
            </View>
          );
        })}
      </View>
    </View>
  );
}

// Every cell has a left border. The row is shifted left, which clips the first of each line.
const useStyles = createThemedStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginLeft: -SPACING.md - 1 },
  flexibleCell: { flexGrow: 1 },
  cell: {
    maxWidth: '100%',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
}));
