import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View, type ViewInstance } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { SheetContext } from '@/contexts/SheetContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useIsShortWindow } from '@/hooks/useLayout';

import { MIN_SHEET_HEADER_HEIGHT, SheetHeader } from './SheetHeader';

export interface SheetContentProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay pinned below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface PresentationProps {
  isOpen: boolean;
  isTopmost: boolean;
  /** Whether the opening animation has ended. The library locks scrolling until then. */
  hasOpened: boolean;
  paddingBottom: number;
}

export function SheetContent({
  title,
  onClose,
  footer,
  children,
  isOpen,
  isTopmost,
  hasOpened,
  paddingBottom,
}: SheetContentProps & PresentationProps): ReactNode {
  const styles = useStyles();
  // In a short window, a pinned header would leave no space for a field above the keyboard.
  const isHeaderPinned = !useIsShortWindow();
  const [headerHeight, setHeaderHeight] = useState(MIN_SHEET_HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);
  const viewportHeightRef = useRef(0);
  const selectedOptionRef = useRef<ViewInstance>(null);
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useFocusedInputScroll(
    isHeaderPinned ? headerHeight : 0,
    footer ? footerHeight : 0,
  );
  // The sheet takes its height from the scroll content, so that reserves the pinned views' space.
  const contentPadding = {
    paddingTop: isHeaderPinned ? headerHeight + SPACING.xs : 0,
    paddingBottom: footer ? footerHeight + SPACING.md : paddingBottom,
  };

  useEffect(() => {
    if (!hasOpened || !contentRef.current) return;
    selectedOptionRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      if (top + height <= viewportHeightRef.current) return;
      scrollViewRef.current?.scrollTo({ y: top - viewportHeightRef.current / 2 });
    });
  }, [hasOpened, contentRef, scrollViewRef]);

  function handleViewportLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput(event);
  }

  const header = <SheetHeader title={title} onClose={onClose} />;
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[styles.container, !isOpen && styles.closing]}
    >
      <SheetContext value={{ selectedOptionRef }}>
        {isHeaderPinned && (
          <View
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
            style={[styles.pinned, styles.header]}
          >
            {header}
          </View>
        )}
        <BottomSheetScrollView
          ref={scrollViewRef}
          tabIndex={0}
          onLayout={handleViewportLayout}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
        >
          <View ref={contentRef} style={[styles.content, contentPadding]}>
            {!isHeaderPinned && header}
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.pinned, styles.footer, { paddingBottom }]}
          >
            {footer}
          </View>
        )}
      </SheetContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margin keeps the pinned views off the border of the sheet's background.
  container: { flex: 1, margin: 1, borderRadius: RADIUS.sheet - 1, overflow: 'hidden' },
  scrollView: { marginVertical: -1 },
  closing: { pointerEvents: 'none' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg - 1 },
  pinned: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: SPACING.lg - 1,
    backgroundColor: colors.screenBackground,
  },
  header: { top: 0, zIndex: 1 },
  footer: {
    bottom: 0,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
