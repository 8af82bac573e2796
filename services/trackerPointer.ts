import { findSessionDetail } from '@/database/sessionDetail';
import type { DeepWorkSession } from '@/domain/deepWork';
import { logError } from '@/utils/logError';

import type { ServiceContext } from './serviceContext';

// The pointer is the id of the tracker last started, until that is stopped or its summary is
// dismissed. It only selects the screen to reopen, so these functions never reject.
const POINTER_KEY = 'trackerId';

export async function setTrackerPointer(context: ServiceContext, trackerId: string): Promise<void> {
  await context.keyValueStore.setItem(POINTER_KEY, trackerId).catch(logError);
}

export async function clearTrackerPointer(context: ServiceContext): Promise<void> {
  await context.keyValueStore.removeItem(POINTER_KEY).catch(logError);
}

/** Returns the session that is live or whose summary has not been dismissed. */
export async function findSessionToReopen(
  context: ServiceContext,
): Promise<DeepWorkSession | null> {
  try {
    const trackerId = await context.keyValueStore.getItem(POINTER_KEY);
    if (trackerId === null) return null;
    const detail = await context.database.read((reader) => findSessionDetail(reader, trackerId));
    return detail?.session ?? null;
  } catch (error) {
    logError(error);
    return null;
  }
}
