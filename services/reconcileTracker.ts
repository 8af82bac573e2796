import { findLiveSession } from '@/database/deepWorkSessions';
import { findLiveTracker } from '@/database/liveTracker';
import { isSessionExpired } from '@/domain/deepWork';
import { logError } from '@/utils/logError';

import { saveSessionEnd } from './saveSessionEnd';
import type { ServiceContext } from './serviceContext';
import { reconcileAlerts } from './trackerAlerts';
import { reconcileShield } from './trackerShield';

function endExpiredSession(context: ServiceContext): Promise<void> {
  return context.database.write(async (writer) => {
    const session = await findLiveSession(writer);
    if (session && isSessionExpired(session, Date.now())) {
      await saveSessionEnd(context, writer, session);
    }
  });
}

/**
 * Ends an expired session, then makes the shield and the alerts match the database. It is
 * idempotent and never rejects: the next call retries whatever failed.
 */
export function reconcileTracker(context: ServiceContext): Promise<void> {
  return context.trackerQueue.enqueue(async () => {
    await endExpiredSession(context).catch(logError);
    // An unreadable database counts as no tracker, so that the shield is cleared.
    const tracker = (await context.database.read(findLiveTracker).catch(logError)) ?? null;
    await reconcileShield(context, tracker?.kind === 'deepWork' ? tracker.session : null);
    await reconcileAlerts(context, tracker);
  });
}
