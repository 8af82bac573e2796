import { findLiveSession, updateSession } from '@/database/deepWorkSessions';

import type { ServiceContext } from './serviceContext';
import { clearShield } from './trackerShield';

/**
 * Turns blocking off for the rest of a live session, and clears the shield even if that write
 * fails. Rejects if either step fails.
 */
export async function unblockNow(context: ServiceContext): Promise<void> {
  try {
    await context.database.write(async (writer) => {
      const session = await findLiveSession(writer);
      if (!session?.blockingRequested) return;
      context.unblockedSessionIds.add(session.id);
      await updateSession(writer, { ...session, blockingRequested: false, blockingApplied: false });
    });
  } finally {
    await clearShield(context);
  }
}
