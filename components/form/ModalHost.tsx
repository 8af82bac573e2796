import { useIsFocused, usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim } from '@/components/common/overlay/Scrim';
import { navigateBack } from '@/components/navigation/navigateBack';
import { MAX_FORM_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { type FormHost, FormHostContext } from '@/contexts/FormHostContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useIsShortWindow, useLayoutSize } from '@/hooks/useLayout';

function useModalFormHost(): FormHost {
  const confirmDiscard = useDiscardConfirmation();
  const [isDirty, setIsDirty] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  // Going back while another modal is above this one would close that modal instead.
  const shouldClose = useIsFocused() && isClosing;

  async function cancelForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsClosing(true);
  }

  usePreventRemove(isDirty && !isClosing, cancelForm);
  // Navigating from an effect runs after the prevention has ended, and once for repeated calls.
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  return { kind: 'modal', closeForm: () => setIsClosing(true), cancelForm, setIsDirty };
}

/** The frame of a route in `app/(modals)`: the whole window on phones, a centred card on tablets. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutSize() === 'compact';
  const isShortWindow = useIsShortWindow();
  const formHost = useModalFormHost();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  const safeAreaPadding = {
    paddingTop: isCompact ? insets.top : insets.top + SPACING.sm,
    paddingBottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // The screen behind stays mounted, so its search field would keep the keyboard.
  useEffect(() => Keyboard.dismiss(), []);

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
