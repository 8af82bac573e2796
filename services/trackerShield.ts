import { updateBlockingApplied } from '@/database/deepWorkSessions';
import { type DeepWorkSession, getPlannedEndMs, isShieldRequired } from '@/domain/deepWork';
import { logError } from '@/utils/logError';

import type { ServiceContext } from './serviceContext';

async function clearBlocker({ blocker, isShieldCleared }: ServiceContext): Promise<void> {
  await blocker.clear();
  isShieldCleared.setValue(true);
}

/** Resolves to true when the shield is on and its end is scheduled. */
async function applyShieldIfRequired(
  { blocker, settingsStore, isShieldCleared, unblockedSessionIds }: ServiceContext,
  session: DeepWorkSession,
): Promise<boolean> {
  if (unblockedSessionIds.has(session.id)) return false;
  const { blockingAuthorized, distractionSelection } = settingsStore.getSettings();
  const canBlock = blockingAuthorized && distractionSelection !== null;
  if (!canBlock || !isShieldRequired(session, Date.now())) return false;
  try {
    await blocker.scheduleEnd(getPlannedEndMs(session));
    await blocker.apply(distractionSelection);
    isShieldCleared.setValue(false);
    return true;
  } catch (error) {
    logError(error);
    return false;
  }
}

/** Applies or clears the shield for the live `session`, and stores the result. Never rejects. */
export async function reconcileShield(
  context: ServiceContext,
  session: DeepWorkSession | null,
): Promise<void> {
  const isApplied = session !== null && (await applyShieldIfRequired(context, session));
  // The shield's state cannot be read, so clear() always runs. That also retries a failed call.
  if (!isApplied) await clearBlocker(context).catch(logError);
  if (session && session.blockingApplied !== isApplied) {
    await context.database
      .write((writer) => updateBlockingApplied(writer, session.id, isApplied))
      .catch(logError);
  }
}

/** Clears the shield whatever the database holds, after any reconciliation in progress. */
export function clearShield(context: ServiceContext): Promise<void> {
  return context.trackerQueue.enqueue(() => clearBlocker(context));
}
