import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { TabBarHeightContext } from '@/contexts/TabBarHeightContext';

export type LayoutSize = 'compact' | 'medium' | 'wide';

const MIN_MEDIUM_WIDTH = 700;
const MIN_WIDE_WIDTH = 1024;
const MIN_REGULAR_HEIGHT = 500;
const MIN_LARGE_FONT_SCALE = 1.35;

/** Follows the window, not the device, so that rotation and Split View work. */
export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= MIN_WIDE_WIDTH) return 'wide';
  return width >= MIN_MEDIUM_WIDTH ? 'medium' : 'compact';
}

/** True on a phone in landscape, where the keyboard covers half of the window. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** Returns the factor by which the system text size scales the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True at a system text size at which texts that share a row need a line each. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}

/** Returns the horizontal margin of a screen's content. */
export function useGutter(): number {
  return useLayoutSize() === 'compact' ? SPACING.lg : SPACING.xl;
}

/** Returns the `contentContainerStyle` that lets a screen's last row scroll clear of the bars. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  return {
    paddingHorizontal: useGutter(),
    paddingBottom: Math.max(tabBarHeight, insets.bottom) + SPACING.lg,
  };
}
