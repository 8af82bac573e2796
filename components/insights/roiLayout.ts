import type { DimensionValue } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

export const BAR_HEIGHT = 16;

/** With larger text, a column beside the bars holds fewer than about 10 characters of a name. */
const MAX_INLINE_FONT_SCALE = 1.3;

export interface RoiLayout {
  rowHeight: number;
  /** The vertical position of the name and the value. The bar is always centred. */
  textAlignment: 'center' | 'flex-start';
  nameWidth: DimensionValue;
  valueWidth: DimensionValue;
  /** The distances from the bars to the edges of the row. */
  barInsets: { left: DimensionValue; right: DimensionValue };
}

/** The bar is between the name and the value. */
const INLINE_LAYOUT: RoiLayout = {
  rowHeight: 46,
  textAlignment: 'center',
  nameWidth: '38%',
  valueWidth: '27%',
  barInsets: { left: '38%', right: '27%' },
};

/** The bar is below the name and the value. */
const STACKED_LAYOUT: RoiLayout = {
  rowHeight: 54,
  textAlignment: 'flex-start',
  nameWidth: '65%',
  valueWidth: '35%',
  barInsets: { left: 0, right: 0 },
};

export function selectRoiLayout(fontScale: number): RoiLayout {
  const layout = fontScale > MAX_INLINE_FONT_SCALE ? STACKED_LAYOUT : INLINE_LAYOUT;
  const heightFactor = Math.max(1, Math.min(fontScale, MAX_FONT_SCALE));
  return { ...layout, rowHeight: layout.rowHeight * heightFactor };
}
