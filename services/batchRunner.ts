import { BATCH_ROW_COUNT } from '@/constants/limits';

/** Receives the completed part of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the UI render and handle touches. A resolved promise would not: it is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Passes `items` to `processBatch` in order, and yields to the event loop between batches. */
export async function runInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_ROW_COUNT) {
    if (startIndex > 0) await yieldToEventLoop();
    const batch = items.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await processBatch(batch);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}
