import type { Activity } from '@/domain/activity';
import type { SqlReader } from '@/types/database';
import { indexById } from '@/utils/collections';

import { listActivities } from './activities';
import { SESSION_IS_LIVE } from './deepWorkSessions';

export interface ActivityUsage extends Activity {
  /** Time entries that use the activity. A live tracker counts as one. */
  entryCount: number;
}

export async function listActivityUsage(reader: SqlReader): Promise<ActivityUsage[]> {
  const activities = await listActivities(reader);
  const counts = await reader.getAll<{ id: string; entryCount: number }>(
    `SELECT id,
       (SELECT count(*) FROM time_entries WHERE activity_id = activities.id) +
       (SELECT count(*) FROM deep_work_sessions
        WHERE ${SESSION_IS_LIVE} AND activity_id = activities.id) AS entryCount
     FROM activities`,
  );
  const countsById = indexById(counts);
  return activities.map((activity) => ({
    ...activity,
    entryCount: countsById.get(activity.id)?.entryCount ?? 0,
  }));
}
