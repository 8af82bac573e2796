import { findLiveTracker } from '@/database/liveTracker';
import { countStoredRecords } from '@/database/records';
import type { Backup } from '@/domain/backup';
import type { RecordCounts } from '@/domain/recordKinds';
import type { PickedFile } from '@/types/fileTransfer';
import { logError } from '@/utils/logError';

import type { ProgressListener } from './batchRunner';
import { readBackup } from './readBackup';
import type { ServiceContext } from './serviceContext';

interface CurrentData {
  counts: RecordCounts;
  trackerKind: 'timer' | 'deepWork' | null;
}

export interface RestorePlan {
  fileName: string;
  backup: Backup;
  /** What the restore replaces. Null when the database cannot be opened or read. */
  currentData: CurrentData | null;
}

async function loadCurrentData({ database }: ServiceContext): Promise<CurrentData> {
  // A launch can fail for a transient cause, or before it opens an intact database.
  await database.open();
  const counts = await database.read(countStoredRecords);
  const tracker = await database.read(findLiveTracker);
  return { counts, trackerKind: tracker?.kind ?? null };
}

/** Validates `file` and describes the data that it would replace. Writes nothing. */
export async function prepareRestore(
  context: ServiceContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const backup = await readBackup(file, onProgress);
  const currentData = await loadCurrentData(context).catch((error: unknown) => {
    logError(error);
    return null;
  });
  return { fileName: file.name, backup, currentData };
}
