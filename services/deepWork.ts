import { v4 as createUuid } from 'uuid';

import {
  deleteLiveSession,
  findLiveSession,
  insertSessions,
  updateSession,
} from '@/database/deepWorkSessions';
import { findSessionDetail } from '@/database/sessionDetail';
import { updateTimeEntry } from '@/database/timeEntries';
import {
  applyExtension,
  applyPause,
  applyResume,
  type DeepWorkSession,
  deepWorkSessionSchema,
  isSessionExpired,
  type SessionSetup,
} from '@/domain/deepWork';
import { noteSchema } from '@/domain/text';
import { validateInput } from '@/domain/validation';
import { logError } from '@/utils/logError';

import { requestBlockingAccess } from './distractions';
import { reconcileTracker } from './reconcileTracker';
import { saveSessionEnd, type SessionEndResult } from './saveSessionEnd';
import type { ServiceContext } from './serviceContext';
import { commitTrackerEnd, commitTrackerStart } from './trackerLifecycle';
import { clearShield } from './trackerShield';

/** Resolves to the id of the new session. */
export async function startSession(context: ServiceContext, setup: SessionSetup): Promise<string> {
  const hasSelection = context.settingsStore.getSettings().distractionSelection !== null;
  const blockingRequested = setup.blockingRequested && context.blocker.isSupported && hasSelection;
  // The stored flag can be stale. The request precedes the start, so its prompt takes no focus time.
  if (blockingRequested) await requestBlockingAccess(context);
  const session = validateInput(deepWorkSessionSchema, {
    ...setup,
    id: createUuid(),
    startedAtMs: Date.now(),
    pausedMs: 0,
    pausedAtMs: null,
    state: 'running',
    blockingRequested,
    blockingApplied: false,
  });
  await commitTrackerStart(context, session, (writer) => insertSessions(writer, [session]));
  return session.id;
}

/** An expired session is not changed: the reconciliation ends it. */
async function changeLiveSession(
  context: ServiceContext,
  sessionId: string,
  applyChange: (session: DeepWorkSession, nowMs: number) => DeepWorkSession,
): Promise<void> {
  await context.database.write(async (writer) => {
    const session = await findLiveSession(writer);
    const nowMs = Date.now();
    if (session?.id !== sessionId || isSessionExpired(session, nowMs)) return;
    await updateSession(writer, applyChange(session, nowMs));
  });
  await reconcileTracker(context);
}

export function pauseSession(context: ServiceContext, sessionId: string): Promise<void> {
  return changeLiveSession(context, sessionId, applyPause);
}

export function resumeSession(context: ServiceContext, sessionId: string): Promise<void> {
  return changeLiveSession(context, sessionId, applyResume);
}

export function extendSession(context: ServiceContext, sessionId: string): Promise<void> {
  return changeLiveSession(context, sessionId, applyExtension);
}

/** A user who ends a session gets their apps back even if the write fails. */
async function clearShieldAndRethrow(context: ServiceContext, error: unknown): Promise<never> {
  await clearShield(context).catch(logError);
  throw error;
}

/** Saves the focused time as one entry. A session that has already ended is left as it is. */
export async function endSession(
  context: ServiceContext,
  sessionId: string,
): Promise<SessionEndResult> {
  const result = await context.database
    .write(async (writer): Promise<SessionEndResult> => {
      const session = await findLiveSession(writer);
      return session?.id === sessionId ? saveSessionEnd(context, writer, session) : 'ended';
    })
    .catch((error: unknown) => clearShieldAndRethrow(context, error));
  await reconcileTracker(context);
  return result;
}

/** Deletes a live session without an entry. A session that has already ended is left as it is. */
export function discardSession(context: ServiceContext, sessionId: string): Promise<void> {
  return commitTrackerEnd(context, (writer) => deleteLiveSession(writer, sessionId)).catch(
    (error: unknown) => clearShieldAndRethrow(context, error),
  );
}

/** Sets the note of an ended session's entry. */
export async function saveSessionNote(
  context: ServiceContext,
  sessionId: string,
  note: string,
): Promise<void> {
  const validNote = validateInput(noteSchema, note);
  await context.database.write(async (writer) => {
    const detail = await findSessionDetail(writer, sessionId);
    if (!detail?.entry) throw new Error(`Session ${sessionId} has no time entry`);
    await updateTimeEntry(writer, { ...detail.entry, note: validNote });
  });
}
