import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useToastClearance } from '@/components/common/overlay/useToastClearance';
import { FormScrollView } from '@/components/form/FormScrollView';
import { MAX_FORM_WIDTH, MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

const CLOSE_ICONS = { Minimise: 'chevron-down', Close: 'close' } as const;

interface DeepWorkLayoutProps {
  closeLabel: keyof typeof CLOSE_ICONS;
  onClose: () => void;
  /** One `IconButton`, opposite the close button. */
  headerAction?: ReactNode;
  /** Buttons that stay pinned above the keyboard. */
  footer?: ReactNode;
  maxContentWidth?: number;
  children: ReactNode;
}

/** A header, centred content that scrolls when it does not fit, and a pinned footer. */
export function DeepWorkLayout({
  closeLabel,
  onClose,
  headerAction,
  footer,
  maxContentWidth = MAX_FORM_WIDTH,
  children,
}: DeepWorkLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(insets.bottom + footerHeight);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the inset is not added above it.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View onAccessibilityEscape={onClose} style={[styles.fill, safeAreaPadding]}>
        <View style={styles.header}>
          <IconButton icon={CLOSE_ICONS[closeLabel]} label={closeLabel} onPress={onClose} />
          <AppText
            role="heading"
            variant="heading"
            isCentered
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.fill}
          >
            Deep Work
          </AppText>
          <View style={styles.headerAction}>{headerAction}</View>
        </View>
        <FormScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          footerHeight={footerHeight}
          contentContainerStyle={[styles.column, styles.content, { maxWidth: maxContentWidth }]}
        >
          {children}
        </FormScrollView>
        {footer !== undefined && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.column, styles.footer]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  headerAction: { minWidth: MIN_TOUCH_SIZE },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, justifyContent: 'center' },
  footer: { maxWidth: MAX_FORM_WIDTH, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
