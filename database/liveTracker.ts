import type { LiveTracker, TrackerSubject } from '@/domain/liveTracker';
import type { SqlReader } from '@/types/database';

import { listActivities } from './activities';
import { findLiveSession } from './deepWorkSessions';
import { getProject } from './projects';
import { findRunningTimer } from './runningTimer';

export async function getTrackerSubject(
  reader: SqlReader,
  { projectId, activityId }: { projectId: string; activityId: string },
): Promise<TrackerSubject> {
  const project = await getProject(reader, projectId);
  const activity = (await listActivities(reader)).find(({ id }) => id === activityId);
  if (!activity) throw new Error(`No activity has id ${activityId}`);
  return { project, activity };
}

export async function findLiveTracker(reader: SqlReader): Promise<LiveTracker | null> {
  const timer = await findRunningTimer(reader);
  if (timer) return { kind: 'timer', timer, ...(await getTrackerSubject(reader, timer)) };
  const session = await findLiveSession(reader);
  if (session) return { kind: 'deepWork', session, ...(await getTrackerSubject(reader, session)) };
  return null;
}
