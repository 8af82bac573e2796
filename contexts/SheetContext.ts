import { createContext, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

interface EnclosingSheet {
  /** The sheet scrolls this row into view when it opens. */
  selectedOptionRef: RefObject<ViewInstance | null>;
}

/** Null outside a bottom sheet. */
export const SheetContext = createContext<EnclosingSheet | null>(null);
