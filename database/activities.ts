import type { Activity } from '@/domain/activity';
import { compareNames, normalizeName } from '@/domain/text';
import type { SqlParameters, SqlReader, SqlWriter } from '@/types/database';

import { SESSION_HAS_ENDED } from './deepWorkSessions';
import { deleteRows, insertRows, type Row, updateRow } from './rows';

function convertToRow(activity: Activity): Row {
  return {
    id: activity.id,
    name: activity.name,
    name_key: normalizeName(activity.name),
    archived: Number(activity.archived),
  };
}

async function selectActivities(
  reader: SqlReader,
  clause = '',
  parameters?: SqlParameters,
): Promise<Activity[]> {
  const rows = await reader.getAll<{ id: string; name: string; archived: number }>(
    `SELECT id, name, archived FROM activities ${clause}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** Returns active and archived activities, by name. */
export async function listActivities(reader: SqlReader): Promise<Activity[]> {
  const activities = await selectActivities(reader);
  return activities.sort((first, second) => compareNames(first.name, second.name));
}

export async function findActivityByName(
  reader: SqlReader,
  name: string,
): Promise<Activity | null> {
  const [activity] = await selectActivities(reader, 'WHERE name_key = ?', [normalizeName(name)]);
  return activity ?? null;
}

export function insertActivities(writer: SqlWriter, activities: Activity[]): Promise<void> {
  return insertRows(writer, 'activities', activities.map(convertToRow));
}

export function updateActivity(writer: SqlWriter, activity: Activity): Promise<void> {
  return updateRow(writer, 'activities', convertToRow(activity));
}

/** Also deletes their sessions, which outlive an entry that is deleted or given another activity. */
export async function deleteActivities(writer: SqlWriter, ids: string[]): Promise<void> {
  await writer.run(
    `DELETE FROM deep_work_sessions
     WHERE ${SESSION_HAS_ENDED} AND activity_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  await deleteRows(writer, 'activities', ids);
}
