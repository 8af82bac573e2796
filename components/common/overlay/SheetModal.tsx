import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { IsInSheetContext } from '@/contexts/SheetContext';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayoutSize } from '@/hooks/useLayout';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Scrim } from './Scrim';
import { WindowOverlay } from './WindowOverlay';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Keeps the maximum height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

interface SheetModalProps extends SheetProps {
  /** Called when the closing animation has ended, whatever started it. */
  onDismissed: () => void;
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Scrim onPress={() => sheet.close()} />
    </Animated.View>
  );
}

/** Replaces the library's background, which screen readers announce as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

/** One presentation of a `Sheet`, from its opening animation to its dismissal. */
export function SheetModal({
  isOpen,
  title,
  onClose,
  onDismissed,
  isFullHeight = false,
  children,
}: SheetModalProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isDetached = useLayoutSize() !== 'compact';
  const modalRef = useRef<BottomSheetModal>(null);

  // The library calls the callback of the render that preceded the closing animation.
  const onDismissedRef = useRef(onDismissed);
  useEffect(() => {
    onDismissedRef.current = onDismissed;
  });

  useBackHandler(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    // The library also reports the dismissal of a modal that a newer opening has replaced.
    if (modalRef.current) onDismissedRef.current();
  }

  const topInset = insets.top + SPACING.md;
  const bottomInset = isDetached ? insets.bottom + SPACING.lg : 0;
  const maxHeight = height - topInset - bottomInset;
  const paddingBottom = isDetached ? SPACING.lg : Math.max(insets.bottom, SPACING.lg);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      containerComponent={WindowOverlay}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={[styles.background, !isDetached && styles.attachedBackground]}
      handleComponent={null}
      detached={isDetached}
      style={isDetached && { marginHorizontal: (width - MAX_FORM_WIDTH) / 2 }}
      topInset={topInset}
      bottomInset={bottomInset}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={maxHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }, !isOpen && styles.closing]}
        >
          <ThemeContext value={theme}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close sheet" onPress={onClose} />
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </ThemeContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.screenBackground,
  },
  attachedBackground: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  scrollView: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 10 },
  closing: { pointerEvents: 'none' },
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
}));
