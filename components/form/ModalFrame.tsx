import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim } from '@/components/common/overlay/Scrim';
import { MAX_FORM_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { type FormHost, FormHostContext } from '@/contexts/FormHostContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsShortWindow, useLayoutSize } from '@/hooks/useLayout';

interface ModalFrameProps {
  formHost: FormHost;
  children: ReactNode;
}

/** Presents a form in the whole window on phones, and in a centred card on tablets. */
export function ModalFrame({ formHost, children }: ModalFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutSize() === 'compact';
  const isShortWindow = useIsShortWindow();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  const safeAreaPadding = {
    paddingTop: isCompact ? insets.top : insets.top + SPACING.sm,
    paddingBottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, isCompact && styles.opaque]}>
      {!isCompact && <Scrim />}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so the inset is not added above it.
        keyboardVerticalOffset={SPACING.md - paddingBottom}
        style={styles.fill}
      >
        <View style={[styles.fill, safeAreaPadding, !isCompact && styles.centered]}>
          <View
            onAccessibilityEscape={formHost.cancelForm}
            style={isCompact ? styles.fill : [styles.card, isShortWindow && styles.shortCard]}
          >
            <FormHostContext value={formHost}>{children}</FormHostContext>
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  fill: { flex: 1 },
  opaque: { backgroundColor: colors.screenBackground },
  centered: { alignItems: 'center', justifyContent: 'center' },
  card: {
    width: MAX_FORM_WIDTH,
    flexShrink: 1,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.screenBackground,
    boxShadow: shadows.floating,
  },
  shortCard: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
}));
