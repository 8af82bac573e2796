import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const LOCK_DURATION_MS = 400;

/**
 * Ignores touches briefly after it mounts. A fast write shows its result between the two taps of
 * a double tap, and the second tap would press the result's button.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View style={[styles.buttons, isLocked && styles.locked]}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  locked: { pointerEvents: 'none' },
});
