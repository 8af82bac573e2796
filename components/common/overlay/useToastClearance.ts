import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { createObservableList } from '@/utils/observable';

/** The heights at the bottom of the window that a toast must not cover. */
export const toastClearances = createObservableList<number>();

/** Keeps toasts `height` above the bottom of the window while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? toastClearances.addItem(height) : undefined), [isFocused, height]);
}
