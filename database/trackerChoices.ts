import type { Activity } from '@/domain/activity';
import type { Project } from '@/domain/project';
import type { SqlReader } from '@/types/database';

import { listActivities } from './activities';

export interface TrackableProject extends Pick<Project, 'id' | 'name' | 'color'> {
  /** The most recently used activity that is not archived. */
  lastActivityId: string | null;
}

export interface TrackerChoices {
  projects: TrackableProject[];
  activities: Activity[];
}

/** Returns the active projects: `firstProjectId`, then the others by most recent entry. */
function listTrackableProjects(
  reader: SqlReader,
  firstProjectId: string | null,
): Promise<TrackableProject[]> {
  // CROSS JOIN fixes the join order, so each subquery reads only the newest entries of a project.
  return reader.getAll<TrackableProject>(
    `SELECT id, name, color,
       (SELECT entry.activity_id FROM time_entries AS entry
        CROSS JOIN activities AS activity ON activity.id = entry.activity_id
        WHERE entry.project_id = project.id AND activity.archived = 0
        ORDER BY entry.start_ms DESC LIMIT 1) AS lastActivityId
     FROM projects AS project WHERE status = 'active'
     ORDER BY id IS ? DESC,
       (SELECT max(start_ms) FROM time_entries WHERE project_id = project.id) DESC,
       created_at_ms, rowid`,
    [firstProjectId],
  );
}

export async function loadTrackerChoices(
  reader: SqlReader,
  firstProjectId: string | null,
): Promise<TrackerChoices> {
  return {
    projects: await listTrackableProjects(reader, firstProjectId),
    activities: await listActivities(reader),
  };
}
