import { type Backup, MAX_BACKUP_MEGABYTES, parseBackupDocument } from '@/domain/backup';
import { BackupRecordValidator } from '@/domain/backupRecords';
import type { PickedFile } from '@/types/fileTransfer';

import type { ProgressListener } from './batchRunner';
import { readTextFile } from './readTextFile';
import { runInRecordBatches } from './recordBatches';

/** Reads and validates a whole backup file. A refusal is a ValidationError that names the cause. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  const { records, ...header } = parseBackupDocument(
    await readTextFile(file, MAX_BACKUP_MEGABYTES),
  );
  const validator = new BackupRecordValidator();
  await runInRecordBatches(records, (kind, batch) => validator.addRecords(kind, batch), onProgress);
  return { ...header, records: validator.records };
}
