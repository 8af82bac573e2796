import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { type ColorName, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { ExplainedFigure } from './ExplainedFigure';
import type { FigureKind } from './figureExplanations';
import { selectFigureLayout } from './figureLayout';
import { useLayoutConstraints } from './useLayoutConstraints';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
  /** Makes the figure explain itself on tap. Omit it inside another control. */
  kind?: FigureKind;
}

/** Figures between hairlines. When they do not fit in one row, all are listed vertically. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const [constraints, handleLayout] = useLayoutConstraints();
  const layout = selectFigureLayout(figures, constraints);
  const hasColumns = layout === 'equalColumns' || layout === 'contentColumns';

  function getCellStyle(index: number): ViewProps['style'] {
    if (!hasColumns) return layout === 'lines' && styles.line;
    if (index === figures.length - 1) return styles.column;
    const widthStyle =
      layout === 'equalColumns'
        ? { minWidth: `${Math.floor(100 / figures.length)}%` as const }
        : styles.flexibleColumn;
    return [styles.column, styles.columnSpacing, widthStyle];
  }

  return (
    <View onLayout={handleLayout} style={styles.clip}>
      <View style={[styles.cells, hasColumns && styles.columns]}>
        {figures.map(({ label, value, color, kind }, index) => {
          const texts = (
            <>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText variant={layout === 'lines' ? 'label' : 'heading'} color={color}>
                {value}
              </AppText>
            </>
          );
          return kind ? (
            <ExplainedFigure
              key={label}
              kind={kind}
              value={value}
              style={[styles.control, getCellStyle(index)]}
            >
              {texts}
            </ExplainedFigure>
          ) : (
            <View key={label} style={getCellStyle(index)}>
              {texts}
            </View>
          );
        })}
      </View>
    </View>
  );
}

// Columns and lines wrap instead of clipping a text that is wider than its estimate.
const useStyles = createThemedStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  cells: { rowGap: SPACING.sm },
  // The hit slop adds the row gap to the touch target.
  control: { minHeight: MIN_TOUCH_SIZE - SPACING.sm, alignContent: 'center' },
  // The negative margin moves the first column's border and padding outside the clipping view.
  columns: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SPACING.md - 1 },
  column: {
    paddingLeft: SPACING.md,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
  columnSpacing: { paddingRight: SPACING.xs },
  flexibleColumn: { flexGrow: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
}));
