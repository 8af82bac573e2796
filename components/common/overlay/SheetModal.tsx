import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useId, useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayoutSize } from '@/hooks/useLayout';
import { dismissToasts } from '@/utils/feedback/toasts';

import { openSheetIds } from './openSheetIds';
import { Scrim } from './Scrim';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useSheetContainer } from './useSheetContainer';

/** The library's default spring settles slowly, and the backdrop takes touches until it has. */
const ANIMATION_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISS_TIMEOUT_MS = 500;

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Keeps the maximum height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
}

interface SheetModalProps extends SheetProps {
  /** Called when the closing animation has ended, whatever started it. */
  onDismissed: () => void;
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const sheet = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  function closeSheet(): void {
    // While the sheet opens, a press is the second tap of a double tap on its button.
    if (animatedIndex.get() >= 0) sheet.close();
  }

  return (
    <Animated.View style={[style, fadeStyle]}>
      <Scrim onPress={closeSheet} />
    </Animated.View>
  );
}

/** Replaces the library's background, which screen readers announce as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

/** Lists the sheet in `openSheetIds` while `isOpen`. Returns whether it is the last one there. */
function useIsTopmostSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  useEffect(() => (isOpen ? openSheetIds.addItem(sheetId) : undefined), [isOpen, sheetId]);
  return useSyncExternalStore(openSheetIds.subscribe, openSheetIds.getValue).at(-1) === sheetId;
}

/** One presentation of a `Sheet`, from its opening animation to its dismissal. */
export function SheetModal({
  onDismissed,
  isFullHeight = false,
  ...sheetProps
}: SheetModalProps): ReactNode {
  const { isOpen, onClose } = sheetProps;
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isDetached = useLayoutSize() !== 'compact';
  const container = useSheetContainer();
  const modalRef = useRef<BottomSheetModal>(null);
  const isTopmost = useIsTopmostSheet(isOpen);
  const [hasOpened, setHasOpened] = useState(false);

  // The library calls the callback of the render that preceded the closing animation.
  const onDismissedRef = useRef(onDismissed);
  useEffect(() => {
    onDismissedRef.current = onDismissed;
  });

  useBackHandler(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      // A toast from an earlier action would cover the sheet's controls.
      dismissToasts();
      modalRef.current?.present();
      return undefined;
    }
    // The library drops a dismissal that precedes its opening animation, and does not report one
    // whose animation is interrupted.
    const timeoutId = setTimeout(() => onDismissedRef.current(), DISMISS_TIMEOUT_MS);
    modalRef.current?.dismiss();
    return () => clearTimeout(timeoutId);
  }, [isOpen]);

  function handleDismiss(): void {
    // The library also reports the dismissal of a modal that a newer opening has replaced.
    if (modalRef.current) onDismissedRef.current();
  }

  const renderBackdrop = (backdropProps: BottomSheetBackdropProps): ReactNode => (
    <ThemeContext value={theme}>
      <SheetBackdrop {...backdropProps} />
    </ThemeContext>
  );

  const topInset = insets.top + SPACING.md;
  const bottomInset = isDetached ? Math.max(insets.bottom, SPACING.md) : 0;
  const maxHeight = height - topInset - bottomInset;
  const paddingBottom = isDetached ? SPACING.lg : Math.max(insets.bottom, SPACING.lg);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={container}
      backdropComponent={renderBackdrop}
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
      onChange={() => setHasOpened(true)}
      onDismiss={handleDismiss}
    >
      <ThemeContext value={theme}>
        <SheetContent
          {...sheetProps}
          isTopmost={isTopmost}
          hasOpened={hasOpened}
          paddingBottom={paddingBottom}
        />
      </ThemeContext>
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
}));
