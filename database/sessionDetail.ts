import { type DeepWorkSession, isSessionLive } from '@/domain/deepWork';
import type { TrackerSubject } from '@/domain/liveTracker';
import type { TimeEntry } from '@/domain/timeEntry';
import type { SqlReader } from '@/types/database';

import { findSession } from './deepWorkSessions';
import { getTrackerSubject } from './liveTracker';
import { TIME_ENTRY_COLUMNS } from './timeEntries';

export interface SessionDetail extends TrackerSubject {
  session: DeepWorkSession;
  /** Null while the session is live. */
  entry: TimeEntry | null;
}

/** Returns null if the session, or the entry of an ended session, has been deleted. */
export async function findSessionDetail(
  reader: SqlReader,
  sessionId: string,
): Promise<SessionDetail | null> {
  const session = await findSession(reader, sessionId);
  if (!session) return null;
  const [entry = null] = await reader.getAll<TimeEntry>(
    `SELECT ${TIME_ENTRY_COLUMNS} FROM completed_time_entries AS entry WHERE deep_work_id = ?`,
    [sessionId],
  );
  if (!entry && !isSessionLive(session)) return null;
  return { session, entry, ...(await getTrackerSubject(reader, entry ?? session)) };
}
