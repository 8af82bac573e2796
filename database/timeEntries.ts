import { normalizeSearchText } from '@/domain/text';
import { getEntryCostMinor, type TimeEntry } from '@/domain/timeEntry';
import type { SqlReader, SqlWriter } from '@/types/database';

import { deleteRows, insertRows, type Row, updateRow } from './rows';

/** Selects a `TimeEntry` from a table or view with the alias `entry`. */
export const TIME_ENTRY_COLUMNS = `
  entry.id, entry.project_id AS projectId, entry.activity_id AS activityId,
  entry.start_ms AS startMs, entry.end_ms AS endMs, entry.paused_ms AS pausedMs, entry.source,
  entry.rate_snapshot_minor AS rateSnapshotMinor, entry.note, entry.deep_work_id AS deepWorkId`;

function convertToRow(entry: TimeEntry): Row {
  return {
    id: entry.id,
    project_id: entry.projectId,
    activity_id: entry.activityId,
    start_ms: entry.startMs,
    end_ms: entry.endMs,
    paused_ms: entry.pausedMs,
    source: entry.source,
    rate_snapshot_minor: entry.rateSnapshotMinor,
    cost_minor: getEntryCostMinor(entry),
    note: entry.note,
    note_key: normalizeSearchText(entry.note),
    deep_work_id: entry.deepWorkId,
  };
}

export async function findTimeEntry(reader: SqlReader, id: string): Promise<TimeEntry | null> {
  const [entry] = await reader.getAll<TimeEntry>(
    `SELECT ${TIME_ENTRY_COLUMNS} FROM completed_time_entries AS entry WHERE entry.id = ?`,
    [id],
  );
  return entry ?? null;
}

/** Returns the completed entry with the latest start, of one project or of all projects. */
export async function findLatestTimeEntry(
  reader: SqlReader,
  projectId?: string,
): Promise<TimeEntry | null> {
  const [entry] = await reader.getAll<TimeEntry>(
    `SELECT ${TIME_ENTRY_COLUMNS} FROM completed_time_entries AS entry
     ${projectId ? 'WHERE entry.project_id = ?' : ''} ORDER BY entry.start_ms DESC LIMIT 1`,
    projectId ? [projectId] : [],
  );
  return entry ?? null;
}

export function insertTimeEntries(writer: SqlWriter, entries: TimeEntry[]): Promise<void> {
  return insertRows(writer, 'time_entries', entries.map(convertToRow));
}

export function updateTimeEntry(writer: SqlWriter, entry: TimeEntry): Promise<void> {
  return updateRow(writer, 'time_entries', convertToRow(entry));
}

export function deleteTimeEntries(writer: SqlWriter, ids: string[]): Promise<void> {
  return deleteRows(writer, 'time_entries', ids);
}
