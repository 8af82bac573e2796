import { createObservableList } from '@/utils/observable';

/** In opening order, so the last sheet is on top. */
export const openSheetIds = createObservableList<string>();

export async function waitUntilSheetsClose(): Promise<void> {
  if (openSheetIds.getValue().length === 0) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = openSheetIds.subscribe(() => {
      if (openSheetIds.getValue().length > 0) return;
      unsubscribe();
      resolve();
    });
  });
}
