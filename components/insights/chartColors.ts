import { PROJECT_COLORS } from '@/constants/projectColors';

const [BLUE, ORANGE, TEAL, PURPLE, PINK, , GOLD, SLATE] = PROJECT_COLORS;

export const SERIES_COLORS = { income: TEAL.hex, timeCost: SLATE.hex, expenses: ORANGE.hex };

/** For the largest slices of a donut, in order. */
export const SLICE_COLORS = [BLUE.hex, PURPLE.hex, PINK.hex, GOLD.hex, TEAL.hex];

export const LAST_SLICE_COLOR = SLATE.hex;
