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
 * Keeps the focused input visible in a scroll view that the keyboard shrinks. `coveredHeight` is
 * the part at its bottom that another view covers.
 */
export function useFocusedInputScroll(coveredHeight = 0): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height - coveredHeight;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + SPACING.xl - visibleHeight);
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}
