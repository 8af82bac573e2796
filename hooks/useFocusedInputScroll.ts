import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollViewInstance,
  TextInput,
  type ViewInstance,
} from 'react-native';

import { SPACING } from '@/constants/theme';

interface FocusedInputScroll {
  scrollViewRef: RefObject<ScrollViewInstance | null>;
  /** For the one view that wraps the scroll view's children. */
  contentRef: RefObject<ViewInstance | null>;
  /** The scroll view's `onLayout` handler. */
  scrollToFocusedInput: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps the focused input visible in a scroll view that the keyboard shrinks. `headerHeight` and
 * `footerHeight` are the parts at its top and bottom that other views cover.
 */
export function useFocusedInputScroll(headerHeight = 0, footerHeight = 0): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height - footerHeight;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top - headerHeight, top + height + SPACING.xl - visibleHeight);
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}
