import { useWindowDimensions } from 'react-native';

import { useFontScale, useIsLargeText } from '@/hooks/useLayout';

/** The window width that a row's two columns need at a font scale of 1. */
const MIN_INLINE_WIDTH = 330;

/** True when a row's amount is below its title. It ignores the texts, so that all rows match. */
export function useIsRowStacked(): boolean {
  const isNarrow = useWindowDimensions().width < MIN_INLINE_WIDTH * useFontScale();
  return useIsLargeText() || isNarrow;
}
