import { reconcileTracker } from './reconcileTracker';
import type { ServiceContext } from './serviceContext';

/** Returns the app to the state of a fresh install. Also works when the database is not open. */
export async function eraseAllData(context: ServiceContext): Promise<void> {
  try {
    await context.database.recreate();
  } finally {
    // With the tracker gone, this clears the shield and cancels the alerts.
    await reconcileTracker(context);
  }
  await context.keyValueStore.clear();
  await context.settingsStore.loadSettings();
  await context.fileTransfer.deleteTemporaryFiles();
}
