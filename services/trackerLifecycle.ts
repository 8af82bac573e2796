import { findLiveTracker } from '@/database/liveTracker';
import { getProject } from '@/database/projects';
import { ValidationError } from '@/domain/validation';
import type { SqlWriter } from '@/types/database';

import { reconcileTracker } from './reconcileTracker';
import type { ServiceContext } from './serviceContext';
import { clearTrackerPointer, setTrackerPointer } from './trackerPointer';

type WriteOperation = (writer: SqlWriter) => Promise<void>;

/** Runs the write that makes `tracker` live, then updates the pointer, shield and alerts. */
export async function commitTrackerStart(
  context: ServiceContext,
  tracker: { id: string; projectId: string },
  insertTracker: WriteOperation,
): Promise<void> {
  await context.database.write(async (writer) => {
    if (await findLiveTracker(writer)) {
      throw new ValidationError('Stop the running timer or session first');
    }
    if ((await getProject(writer, tracker.projectId)).status === 'archived') {
      throw new ValidationError('Restore this project to track time on it');
    }
    await insertTracker(writer);
  });
  await setTrackerPointer(context, tracker.id);
  await reconcileTracker(context);
}

/** Runs a write that ends a tracker with no summary, then updates the pointer, shield and alerts. */
export async function commitTrackerEnd(
  context: ServiceContext,
  endTracker: WriteOperation,
): Promise<void> {
  await context.database.write(endTracker);
  await clearTrackerPointer(context);
  await reconcileTracker(context);
}
