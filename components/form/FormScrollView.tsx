import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

interface FormScrollViewProps extends ScrollViewProps {
  /** The height of the buttons that are pinned between this view and the keyboard. */
  footerHeight: number;
}

/** Keeps the focused field visible. It must be inside a `KeyboardAvoidingView`. */
export function FormScrollView({ footerHeight, ...scrollProps }: FormScrollViewProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + SPACING.xxl}
      // This view already ends above the keyboard. With the library's inset as well, every field
      // could be scrolled out of view.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}
