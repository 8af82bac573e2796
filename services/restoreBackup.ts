import { deleteAllRecords, insertRecords } from '@/database/records';
import { selectPortableSettings } from '@/domain/backup';
import { countRecords, sumRecordCounts } from '@/domain/recordKinds';
import type { SqlWriter } from '@/types/database';
import { logError } from '@/utils/logError';

import type { ProgressListener } from './batchRunner';
import type { RestorePlan } from './prepareRestore';
import { reconcileTracker } from './reconcileTracker';
import { runInRecordBatches } from './recordBatches';
import { catchUpRecurringRules } from './recurringRules';
import type { ServiceContext } from './serviceContext';
import { clearTrackerPointer } from './trackerPointer';

/** Progress counts each deleted and each inserted record as one step. */
async function replaceRecords(
  writer: SqlWriter,
  { backup, currentData }: RestorePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const deleteCount = currentData ? sumRecordCounts(currentData.counts) : 0;
  const insertCount = sumRecordCounts(countRecords(backup.records));
  // The last step is COMMIT.
  const reportSteps = (stepCount: number): void =>
    onProgress?.(stepCount / (deleteCount + insertCount + 1));

  await deleteAllRecords(writer, reportSteps);
  await runInRecordBatches<unknown>(
    backup.records,
    (kind, batch) => insertRecords(writer, { [kind]: batch }),
    (fraction) => reportSteps(deleteCount + fraction * insertCount),
  );
}

async function replaceStoredData(
  { database, settingsStore }: ServiceContext,
  plan: RestorePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const previousSettings = selectPortableSettings(settingsStore.getSettings());
  let areSettingsWritten = false;
  try {
    await database.write(async (writer) => {
      await replaceRecords(writer, plan, onProgress);
      // Settings are outside SQLite. Written last, they need reverting only if COMMIT fails.
      await settingsStore.updateSettings(plan.backup.settings);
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
  plan: RestorePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  if (plan.currentData === null) await context.database.recreate();
  await replaceStoredData(context, plan, onProgress);
  await clearTrackerPointer(context);
  await reconcileTracker(context);
  // The restore is committed. A failed catch-up is repeated on the next return to the foreground.
  await catchUpRecurringRules(context).catch(logError);
}
