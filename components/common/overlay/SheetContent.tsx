import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { IsInSheetContext } from '@/contexts/SheetContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface SheetContentProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay pinned below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  paddingBottom: number;
  children: ReactNode;
}

export function SheetContent({
  isOpen,
  title,
  onClose,
  footer,
  paddingBottom,
  children,
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its height from the scroll content, so that reserves the footer's space.
  const contentPaddingBottom = footer ? footerHeight + SPACING.md : paddingBottom;
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useFocusedInputScroll(
    footer ? footerHeight : 0,
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.container, !isOpen && styles.closing]}
    >
      <IsInSheetContext value>
        <BottomSheetScrollView
          ref={scrollViewRef}
          onLayout={scrollToFocusedInput}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          <View ref={contentRef} style={[styles.content, { paddingBottom: contentPaddingBottom }]}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close sheet" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom }]}
          >
            {footer}
          </View>
        )}
      </IsInSheetContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margins keep the footer off the border of the sheet's background.
  container: {
    flex: 1,
    marginHorizontal: 1,
    marginBottom: 1,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  scrollView: { marginBottom: -1 },
  closing: { pointerEvents: 'none' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg - 1, paddingTop: 10 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginBottom: -SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.divider,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - 1,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.screenBackground,
  },
}));
