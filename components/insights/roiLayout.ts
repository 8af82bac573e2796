import type { DimensionValue } from 'react-native';

import { SPACING, TEXT_STYLES } from '@/constants/theme';

export const BAR_HEIGHT = 16;

/** The average character of a name at the default text size. */
const CHARACTER_WIDTH = 7.7;
const NAME_PERCENT = 38;
const VALUE_PERCENT = 27;
const INLINE_ROW_HEIGHT = 46;
/** How far the zero line extends above and below a bar that has its own line. */
const STACKED_BAR_MARGIN = 3;

export interface RoiLayout {
  rowHeight: number;
  /** The length of the zero line in each row. */
  zeroLineHeight: number;
  /** The vertical position of the name and the value. The bar is always centred. */
  textAlignment: 'center' | 'flex-start';
  /** The space above the name and the value. */
  textInset: number;
  maxNameWidth: DimensionValue;
  maxValueWidth: DimensionValue;
  /** The distances from the bars to the edges of the row. */
  barInsets: { left: DimensionValue; right: DimensionValue };
}

/** The bar is between the name and the value. */
function createInlineLayout(textScale: number): RoiLayout {
  const rowHeight = Math.ceil(INLINE_ROW_HEIGHT * textScale);
  return {
    rowHeight,
    zeroLineHeight: rowHeight,
    textAlignment: 'center',
    textInset: 0,
    maxNameWidth: `${NAME_PERCENT}%`,
    maxValueWidth: `${VALUE_PERCENT}%`,
    barInsets: { left: `${NAME_PERCENT}%`, right: `${VALUE_PERCENT}%` },
  };
}

/** The bar is below the name and the value. */
function createStackedLayout(textScale: number): RoiLayout {
  const zeroLineHeight = BAR_HEIGHT + 2 * STACKED_BAR_MARGIN;
  return {
    rowHeight:
      zeroLineHeight + 2 * (Math.ceil(TEXT_STYLES.label.lineHeight * textScale) + SPACING.xs),
    zeroLineHeight,
    textAlignment: 'flex-start',
    textInset: SPACING.xs,
    maxNameWidth: '100%',
    maxValueWidth: '40%',
    barInsets: { left: 0, right: 0 },
  };
}

/** Returns the inline layout if every name in `names` fits beside its bar. */
export function selectRoiLayout(names: string[], chartWidth: number, fontScale: number): RoiLayout {
  // A row does not shrink with small text, so that it remains a full touch target.
  const textScale = Math.max(1, fontScale);
  const nameWidth = (chartWidth * NAME_PERCENT) / 100 - SPACING.sm;
  const isInline = names.every((name) => name.length * CHARACTER_WIDTH * textScale <= nameWidth);
  return isInline ? createInlineLayout(textScale) : createStackedLayout(textScale);
}
