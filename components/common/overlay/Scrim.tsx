import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** Dims what is behind an overlay. Screen readers use the overlay's own close button instead. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress?.()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
