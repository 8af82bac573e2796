import { v4 as createUuid } from 'uuid';

import { updateSession } from '@/database/deepWorkSessions';
import { getProject } from '@/database/projects';
import { insertTimeEntries } from '@/database/timeEntries';
import { type DeepWorkSession, findSessionEnd } from '@/domain/deepWork';
import { getEffectiveRate } from '@/domain/project';
import type { SqlWriter } from '@/types/database';

import type { ServiceContext } from './serviceContext';

/** With `tooShort`, the session has under a minute of focus and is still live. */
export type SessionEndResult = 'ended' | 'tooShort';

/** Ends the live `session` and inserts its entry, inside the caller's transaction. */
export async function saveSessionEnd(
  context: ServiceContext,
  writer: SqlWriter,
  session: DeepWorkSession,
): Promise<SessionEndResult> {
  const end = findSessionEnd(session, Date.now());
  if (!end) return 'tooShort';
  const project = await getProject(writer, session.projectId);
  await updateSession(writer, { ...session, state: end.state, pausedAtMs: null });
  await insertTimeEntries(writer, [
    {
      id: createUuid(),
      projectId: session.projectId,
      activityId: session.activityId,
      startMs: session.startedAtMs,
      endMs: end.endMs,
      pausedMs: session.pausedMs,
      source: 'deepwork',
      rateSnapshotMinor: getEffectiveRate(project, context.settingsStore.getSettings()),
      note: '',
      deepWorkId: session.id,
    },
  ]);
  return 'ended';
}
