import { type ReactNode, useRef, useState } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  type TextInputInstance,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TRANSITION_MS } from '@/constants/theme';
import type { DialogOptions } from '@/contexts/DialogContext';
import { normalizeName } from '@/domain/text';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { Scrim } from './Scrim';
import { WindowOverlay } from './WindowOverlay';

const MAX_DIALOG_WIDTH = 400;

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
  const cancelDialog = (): void => onChoose(null);
  useBackHandler(cancelDialog);

  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const inputRef = useRef<TextInputInstance>(null);
  const [fieldOffset, setFieldOffset] = useState(0);

  /** The keyboard shrinks the card, which would otherwise hide the field below the details. */
  function scrollToFocusedField(): void {
    if (!inputRef.current?.isFocused()) return;
    scrollViewRef.current?.scrollTo({ y: fieldOffset - SPACING.md, animated: false });
  }

  return (
    <WindowOverlay>
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
        {/* The scrim does not cancel: the second tap of a double tap would land on it. */}
        <Scrim />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View
            role="alertdialog"
            aria-label={title}
            aria-modal
            onAccessibilityEscape={cancelDialog}
            style={[styles.card, { marginTop: insets.top + SPACING.sm }]}
          >
            <ScrollView
              ref={scrollViewRef}
              onLayout={scrollToFocusedField}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message !== undefined && <AppText color="textMuted">{message}</AppText>}
              {details}
              {confirmationText !== undefined && (
                <View onLayout={(event) => setFieldOffset(event.nativeEvent.layout.y)}>
                  <TextField
                    ref={inputRef}
                    label={`Type “${confirmationText}” to confirm`}
                    value={typedText}
                    onChangeText={setTypedText}
                    autoCapitalize="none"
                    autoCorrect={false}
                  />
                </View>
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
                <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
              </View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </WindowOverlay>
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
    marginBottom: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.screenBackground,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: 20 },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
}));
