import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useDoubleTapLock } from '@/hooks/useDoubleTapLock';

/**
 * Ignores touches briefly after it mounts. A fast write shows its result between the two taps of
 * a double tap, and the second tap would press the result's button.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useDoubleTapLock();
  return <View style={[styles.buttons, isLocked && styles.locked]}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  locked: { pointerEvents: 'none' },
});
