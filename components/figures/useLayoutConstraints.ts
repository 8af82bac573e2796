import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFontScale, useGutter, useIsLargeText } from '@/hooks/useLayout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import type { LayoutConstraints } from './figureLayout';

/**
 * Returns the constraints of a view that contains figures, and its `onLayout` handler. Before the
 * first layout, `width` is the content width of a card that spans the window.
 */
export function useLayoutConstraints(): [LayoutConstraints, (event: LayoutChangeEvent) => void] {
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const cardContentWidth = windowWidth - 2 * (useGutter() + SPACING.lg);
  const isLargeText = useIsLargeText();
  const [size, handleLayout] = useMeasuredSize();
  return [{ width: size?.width ?? cardContentWidth, fontScale, isLargeText }, handleLayout];
}
