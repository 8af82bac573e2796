import { getDayRange, getRangeBounds } from '@/domain/dateRange';
import type { TimeEntry } from '@/domain/timeEntry';
import type { SqlReader, SqlWriter } from '@/types/database';

export interface StoredEntry extends Pick<
  TimeEntry,
  'id' | 'activityId' | 'startMs' | 'endMs' | 'note'
> {
  projectName: string;
}

/** `condition` relates `entry` to `bound.value`, which is each element of `bounds` in turn. */
function selectEntries(
  reader: SqlReader,
  bounds: unknown[],
  condition: string,
): Promise<StoredEntry[]> {
  return reader.getAll(
    `SELECT entry.id, project.name AS projectName, entry.activity_id AS activityId,
       entry.start_ms AS startMs, entry.end_ms AS endMs, entry.note
     FROM json_each(?) AS bound
     CROSS JOIN completed_time_entries AS entry ON ${condition}
     CROSS JOIN projects AS project ON project.id = entry.project_id`,
    [JSON.stringify(bounds)],
  );
}

export function listEntriesStartingAt(
  reader: SqlReader,
  startsMs: number[],
): Promise<StoredEntry[]> {
  return selectEntries(reader, [...new Set(startsMs)], 'entry.start_ms = bound.value');
}

export function listEntriesStartingOn(reader: SqlReader, dates: string[]): Promise<StoredEntry[]> {
  return selectEntries(
    reader,
    [...new Set(dates)].map(getDayRange).map(getRangeBounds),
    "entry.start_ms >= bound.value ->> 'startMs' AND entry.start_ms < bound.value ->> 'endMs'",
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
