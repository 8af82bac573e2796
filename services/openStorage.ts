import { logError } from '@/utils/logError';

import type { ServiceContext } from './serviceContext';

/** Loads the settings and opens the database. Must resolve before any other service runs. */
export async function openStorage(context: ServiceContext): Promise<void> {
  // Files that an earlier launch shared or picked. The launch does not wait for their deletion.
  context.fileTransfer.deleteTemporaryFiles().catch(logError);
  try {
    await context.settingsStore.loadSettings();
    await context.database.open();
  } catch (error) {
    // Without the database no session can be ended, so the shield must not stay on.
    await context.blocker.clear().catch(logError);
    throw error;
  }
}
