import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a component's styles once per theme, and returns the hook that selects between them. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
