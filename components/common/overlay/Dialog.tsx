import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADER_FONT_SCALE, RADIUS, SPACING, TRANSITION_MS } from '@/constants/theme';
import type { DialogOptions } from '@/contexts/DialogContext';
import { normalizeName } from '@/domain/text';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDoubleTapLock } from '@/hooks/useDoubleTapLock';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Scrim } from './Scrim';

const MAX_DIALOG_WIDTH = 400;
const PADDING = 20;

interface DialogProps extends DialogOptions<string> {
  onChoose: (choice: string | null) => void;
}

export function Dialog({
  title,
  message,
  details,
  actions,
  cancelLabel = 'Cancel',
  confirmationText,
  onChoose,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = normalizeName(typedText) === normalizeName(confirmationText ?? '');
  const isLocked = useDoubleTapLock();
  const cancelDialog = (): void => onChoose(null);
  useBackHandler(cancelDialog);
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useFocusedInputScroll();
  const [viewportSize, handleViewportLayout] = useMeasuredSize();
  const [contentSize, handleContentLayout] = useMeasuredSize();
  const isScrollable = (contentSize?.height ?? 0) > (viewportSize?.height ?? Infinity) + 1;
  const safeAreaMargin = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + SPACING.sm,
  };

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
      {/* The scrim does not cancel: the second tap of a double tap would land on it. */}
      <Scrim />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={cancelDialog}
          style={[styles.card, safeAreaMargin]}
        >
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            onLayout={(event) => {
              handleViewportLayout(event);
              scrollToFocusedInput(event);
            }}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} onLayout={handleContentLayout} style={styles.content}>
              <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {title}
              </AppText>
              {message !== undefined && <AppText color="textMuted">{message}</AppText>}
              {details}
              {confirmationText !== undefined && (
                <TextField
                  label={`Type “${confirmationText}” to confirm`}
                  value={typedText}
                  onChangeText={setTypedText}
                  autoCapitalize="none"
                  autoCorrect={false}
                />
              )}
              <View style={styles.actions}>
                {actions.map(({ choice, label, variant }) => (
                  <Button
                    key={choice}
                    label={label}
                    variant={variant}
                    isDisabled={variant === 'destructive' && !isConfirmed}
                    onPress={() => onChoose(choice)}
                  />
                ))}
              </View>
            </View>
          </ScrollView>
          <View style={[styles.footer, isScrollable && styles.dividedFooter]}>
            <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
          </View>
        </View>
      </KeyboardAvoidingView>
      {/* Receives the second tap of the double tap that opened the dialog. */}
      {isLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  card: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.screenBackground,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: PADDING, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: PADDING, paddingBottom: PADDING },
  dividedFooter: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
