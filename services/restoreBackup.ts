import { deleteAllRecords, insertRecords } from '@/database/records';
import { type Backup, selectPortableSettings } from '@/domain/backup';
import { logError } from '@/utils/logError';

import type { ProgressListener } from './batchRunner';
import type { RestorePlan } from './prepareRestore';
import { reconcileTracker } from './reconcileTracker';
import { runInRecordBatches } from './recordBatches';
import { catchUpRecurringRules } from './recurringRules';
import type { ServiceContext } from './serviceContext';
import { clearTrackerPointer } from './trackerPointer';

async function replaceStoredData(
  { database, settingsStore }: ServiceContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const previousSettings = selectPortableSettings(settingsStore.getSettings());
  let areSettingsWritten = false;
  try {
    await database.write(async (writer) => {
      await deleteAllRecords(writer);
      await runInRecordBatches<unknown>(
        backup.records,
        (kind, batch) => insertRecords(writer, { [kind]: batch }),
        onProgress,
      );
      // Settings are outside SQLite. Written last, they need reverting only if COMMIT fails.
      await settingsStore.updateSettings(backup.settings);
      areSettingsWritten = true;
    });
  } catch (error) {
    if (areSettingsWritten) await settingsStore.updateSettings(previousSettings).catch(logError);
    throw error;
  }
}

/**
 * Replaces every record and the portable settings, and discards a live tracker. If it rejects,
 * readable data is unchanged. An unreadable database is deleted first, which is not reverted.
 */
export async function restoreBackup(
  context: ServiceContext,
  { backup, currentData }: RestorePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  if (currentData === null) await context.database.recreate();
  await replaceStoredData(context, backup, onProgress);
  await clearTrackerPointer(context);
  await reconcileTracker(context);
  // The restore is committed. A failed catch-up is repeated on the next return to the foreground.
  await catchUpRecurringRules(context).catch(logError);
}
