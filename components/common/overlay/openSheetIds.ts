import { createObservableList } from '@/utils/observable';

/** In opening order, so the last sheet is on top. */
export const openSheetIds = createObservableList<string>();
