import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormHost } from '@/contexts/FormHostContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useGutter } from '@/hooks/useLayout';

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
  const isModal = kind === 'modal';
  const closeButton = <IconButton icon="close" label="Close" onPress={cancelForm} />;

  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);

  return (
    <>
      <View style={[styles.header, gutterStyle]}>
        {isModal && closeButton}
        <AppText
          role="heading"
          variant={isModal ? 'heading' : 'title'}
          isCentered={isModal}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.headerAction}>{headerAction}</View>
        {!isModal && closeButton}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, gutterStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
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
