import { normalizeSearchText } from '@/domain/text';
import type { RunningTimer } from '@/domain/timeEntry';
import type { SqlReader, SqlWriter } from '@/types/database';

import { insertRows, type Row, updateRow } from './rows';

// The condition on source makes SQLite use the index time_entries_running.
const IS_RUNNING = "end_ms IS NULL AND source = 'timer'";

function convertToRow(timer: RunningTimer): Row {
  return {
    id: timer.id,
    project_id: timer.projectId,
    activity_id: timer.activityId,
    start_ms: timer.startMs,
    source: 'timer',
    note: timer.note,
    note_key: normalizeSearchText(timer.note),
  };
}

export async function findRunningTimer(reader: SqlReader): Promise<RunningTimer | null> {
  const [timer] = await reader.getAll<RunningTimer>(
    `SELECT id, project_id AS projectId, activity_id AS activityId, start_ms AS startMs, note
     FROM time_entries WHERE ${IS_RUNNING}`,
  );
  return timer ?? null;
}

export function insertRunningTimer(writer: SqlWriter, timer: RunningTimer): Promise<void> {
  return insertRows(writer, 'time_entries', [convertToRow(timer)]);
}

export function updateRunningTimer(writer: SqlWriter, timer: RunningTimer): Promise<void> {
  return updateRow(writer, 'time_entries', convertToRow(timer));
}

/** Does nothing if the timer has stopped. */
export async function deleteRunningTimer(writer: SqlWriter, id: string): Promise<void> {
  await writer.run(`DELETE FROM time_entries WHERE id = ? AND ${IS_RUNNING}`, [id]);
}
