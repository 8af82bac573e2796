import { createObservable } from '@/utils/observable';

/** The height at the bottom of the window that the visible tab bar and its tracker occupy. */
export const toastClearance = createObservable(0);
