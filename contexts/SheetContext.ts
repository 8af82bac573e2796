import { createContext } from 'react';

/** True inside a bottom sheet, where text inputs must report their focus to the sheet. */
export const IsInSheetContext = createContext(false);
