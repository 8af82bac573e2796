import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import type { TimeEntry } from '@/domain/timeEntry';
import type { SqlReader } from '@/types/database';

interface Overlap {
  projectName: string;
  activityName: string;
  overlapMs: number;
}

/**
 * Returns the condition under which the alias `other` overlaps the entry given by three SQL
 * expressions. The lower bound on `start_ms` limits the look-up to a short index range.
 */
export function buildOverlapSql(idSql: string, startSql: string, endSql: string): string {
  return `other.start_ms > ${startSql} - ${MAX_ENTRY_SPAN_MS} AND other.start_ms < ${endSql}
    AND other.end_ms > ${startSql} AND other.id <> ${idSql}`;
}

/** Returns the other entries that overlap a saved or unsaved entry, longest overlap first. */
export function listOverlaps(
  reader: SqlReader,
  { id, startMs, endMs }: Pick<TimeEntry, 'id' | 'startMs' | 'endMs'>,
): Promise<Overlap[]> {
  return reader.getAll<Overlap>(
    `SELECT project.name AS projectName, activity.name AS activityName,
       min(other.end_ms, $endMs) - max(other.start_ms, $startMs) AS overlapMs
     FROM completed_time_entries AS other
     CROSS JOIN projects AS project ON project.id = other.project_id
     CROSS JOIN activities AS activity ON activity.id = other.activity_id
     WHERE ${buildOverlapSql('$id', '$startMs', '$endMs')}
     ORDER BY overlapMs DESC, other.start_ms`,
    { $id: id, $startMs: startMs, $endMs: endMs },
  );
}
