import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useToastClearance } from '@/components/common/overlay/useToastClearance';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormHost } from '@/contexts/FormHostContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useGutter, useIsShortWindow } from '@/hooks/useLayout';

import { FormScrollView } from './FormScrollView';

interface FormLayoutProps {
  title: string;
  /** While true, leaving the form asks first. */
  isDirty?: boolean;
  /** One `IconButton`, opposite the close button. */
  headerAction?: ReactNode;
  /** Buttons that stay pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The header, scrolling fields and pinned footer of a form in a `ModalHost` or a `SplitView`. */
export function FormLayout({
  title,
  isDirty = false,
  headerAction,
  footer,
  children,
}: FormLayoutProps): ReactNode {
  const styles = useStyles();
  const { kind, cancelForm, setIsDirty } = useFormHost();
  const [footerHeight, setFooterHeight] = useState(0);
  const gutterStyle = { paddingHorizontal: useGutter() };
  const isShortWindow = useIsShortWindow();
  const isModal = kind === 'modal';
  const closeButton = <IconButton icon="close" label="Close" onPress={cancelForm} />;

  useToastClearance(Math.max(useSafeAreaInsets().bottom, SPACING.md) + footerHeight);
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);

  const header = (
    <View style={[styles.header, !isShortWindow && gutterStyle]}>
      {isModal && closeButton}
      <AppText
        role="heading"
        variant={isModal ? 'heading' : 'title'}
        isCentered={isModal}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.headerAction}>{headerAction}</View>
      {!isModal && closeButton}
    </View>
  );

  return (
    <>
      {!isShortWindow && header}
      <FormScrollView
        footerHeight={footerHeight}
        contentContainerStyle={[styles.fields, gutterStyle]}
      >
        {/* A pinned header would leave no space for a field above the keyboard. */}
        {isShortWindow && header}
        {children}
      </FormScrollView>
      {footer !== undefined && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, gutterStyle]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  headerAction: { minWidth: MIN_TOUCH_SIZE },
  fields: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
