import { visitRecordPages } from '@/database/recordPages';
import { countStoredRecords } from '@/database/records';
import { createBackupHeader, MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { getCalendarDate, instantSchema } from '@/domain/calendarDate';
import { RECORD_KINDS, sumRecordCounts } from '@/domain/recordKinds';
import type { SqlReader } from '@/types/database';
import { sumNumbers } from '@/utils/collections';
import { logError } from '@/utils/logError';

import { type ProgressListener, yieldToEventLoop } from './batchRunner';
import { BYTES_PER_MEGABYTE } from './readTextFile';
import type { ServiceContext } from './serviceContext';

const LAST_EXPORT_KEY = 'lastExportAtMs';

/** Returns the JSON text of the `records` object in chunks, with one record per line. */
async function serializeRecords(
  reader: SqlReader,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const totalCount = sumRecordCounts(await countStoredRecords(reader));
  const chunks: string[] = [];
  let serializedCount = 0;
  for (const kind of RECORD_KINDS) {
    chunks.push(chunks.length === 0 ? '{' : ',', `\n"${kind}":[`);
    let separator = '\n';
    await visitRecordPages(reader, kind, async (page) => {
      if (page.length === 0) return;
      chunks.push(separator, page.map((record) => JSON.stringify(record)).join(',\n'));
      separator = ',\n';
      serializedCount += page.length;
      onProgress?.(serializedCount / totalCount);
      await yieldToEventLoop();
    });
    chunks.push('\n]');
  }
  return [...chunks, '\n}'];
}

/** Passes a backup of all data to the share sheet, and stores the time of the export. */
export async function exportBackup(
  { database, settingsStore, fileTransfer, keyValueStore }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<{ exceedsRestoreLimit: boolean }> {
  const nowMs = Date.now();
  const header = JSON.stringify(createBackupHeader(settingsStore.getSettings(), nowMs));
  const recordChunks = await database.read((reader) => serializeRecords(reader, onProgress));
  // `records` is inserted before the header's closing brace.
  const chunks = [header.slice(0, -1), ',"records":', ...recordChunks, '}\n'];
  const encoder = new TextEncoder();
  const sizeBytes = sumNumbers(chunks.map((chunk) => encoder.encode(chunk).length));

  await fileTransfer.shareFile({
    name: `worthwhile-backup-${getCalendarDate(nowMs)}.json`,
    format: 'json',
    content: chunks.join(''),
  });
  // The file has been shared, so a failure to store the time is not a failed export.
  await keyValueStore.setItem(LAST_EXPORT_KEY, String(nowMs)).catch(logError);
  return { exceedsRestoreLimit: sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE };
}

/** Returns the instant of this device's last export, or null when there has been none. */
export async function findLastExportMs({ keyValueStore }: ServiceContext): Promise<number | null> {
  const storedText = await keyValueStore.getItem(LAST_EXPORT_KEY);
  if (storedText === null) return null;
  return instantSchema.safeParse(Number(storedText)).data ?? null;
}
