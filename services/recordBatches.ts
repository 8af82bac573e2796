import { countRecords, RECORD_KINDS, type RecordKind, sumRecordCounts } from '@/domain/recordKinds';

import { type ProgressListener, runInBatches } from './batchRunner';

/** Like `runInBatches`, for every kind of record in the order of `RECORD_KINDS`. */
export async function runInRecordBatches<Item>(
  records: Record<RecordKind, Item[]>,
  processBatch: (kind: RecordKind, batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = sumRecordCounts(countRecords(records));
  let processedCount = 0;
  for (const kind of RECORD_KINDS) {
    await runInBatches(records[kind], async (batch) => {
      await processBatch(kind, batch);
      processedCount += batch.length;
      onProgress?.(processedCount / totalCount);
    });
  }
}
