import { createContext } from 'react';

/** Height that the floating tab bar and its tracker cover at the bottom. Zero outside the tabs. */
export const TabBarHeightContext = createContext(0);
