import type { TimeEntry } from '@/domain/timeEntry';
import type { SqlReader, SqlWriter } from '@/types/database';

/** The fields that make an imported row a duplicate. */
export type EntryIdentity = Pick<TimeEntry, 'projectId' | 'activityId' | 'startMs' | 'endMs'>;

export function listEntriesStartingAt(
  reader: SqlReader,
  startsMs: number[],
): Promise<(Omit<EntryIdentity, 'projectId'> & { projectName: string })[]> {
  return reader.getAll(
    `SELECT project.name AS projectName, entry.activity_id AS activityId,
       entry.start_ms AS startMs, entry.end_ms AS endMs
     FROM completed_time_entries AS entry
     JOIN projects AS project ON project.id = entry.project_id
     WHERE entry.start_ms IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(startsMs)],
  );
}

/** Deletes those of the projects `ids` to which no record refers. */
export async function deleteUnusedProjects(writer: SqlWriter, ids: string[]): Promise<void> {
  await writer.run(
    `DELETE FROM projects WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM time_entries WHERE project_id = projects.id)
       AND NOT EXISTS (SELECT 1 FROM deep_work_sessions WHERE project_id = projects.id)
       AND NOT EXISTS (SELECT 1 FROM allocations WHERE project_id = projects.id)
       AND NOT EXISTS (SELECT 1 FROM recurring_shares WHERE project_id = projects.id)
       AND NOT EXISTS (SELECT 1 FROM releases WHERE project_id = projects.id)`,
    [JSON.stringify(ids)],
  );
}

/** Deletes those of the activities `ids` to which no record refers. */
export async function deleteUnusedActivities(writer: SqlWriter, ids: string[]): Promise<void> {
  await writer.run(
    `DELETE FROM activities WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM time_entries WHERE activity_id = activities.id)
       AND NOT EXISTS (SELECT 1 FROM deep_work_sessions WHERE activity_id = activities.id)`,
    [JSON.stringify(ids)],
  );
}
