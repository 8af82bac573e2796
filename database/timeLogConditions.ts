import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { getDayStart } from '@/domain/calendarDate';
import type { DateRange } from '@/domain/dateRange';
import { normalizeSearchText } from '@/domain/text';
import type { SqlReader, SqlValue } from '@/types/database';

import { listActivities } from './activities';
import { listProjects } from './projects';

export interface TimeLogFilter {
  projectId: string | null;
  activityId: string | null;
  /** Selects the entries that have any part in the range. */
  range: DateRange | null;
  /** Matches notes, project names and activity names. Blank matches every entry. */
  searchText: string;
}

/** A SQL condition on the alias `entry`, with the values of its `?` placeholders. */
export interface EntryCondition {
  sql: string;
  parameters: SqlValue[];
}

export function joinConditions(
  conditions: EntryCondition[],
  operator: 'AND' | 'OR',
): EntryCondition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `) || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Returns no condition when no name matches, which saves a comparison for every entry. */
function buildNameConditions(
  column: 'project_id' | 'activity_id',
  records: { id: string; name: string }[],
  searchKey: string,
): EntryCondition[] {
  const ids = records
    .filter(({ name }) => normalizeSearchText(name).includes(searchKey))
    .map(({ id }) => id);
  if (ids.length === 0) return [];
  const sql = `entry.${column} IN (SELECT value FROM json_each(?))`;
  return [{ sql, parameters: [JSON.stringify(ids)] }];
}

async function buildSearchCondition(reader: SqlReader, searchKey: string): Promise<EntryCondition> {
  return joinConditions(
    [
      { sql: 'instr(entry.note_key, ?) > 0', parameters: [searchKey] },
      ...buildNameConditions('project_id', await listProjects(reader), searchKey),
      ...buildNameConditions('activity_id', await listActivities(reader), searchKey),
    ],
    'OR',
  );
}

function buildRangeCondition({ startDate, endDate }: DateRange): EntryCondition {
  const startMs = getDayStart(startDate).getTime();
  return {
    sql: 'entry.start_ms > ? AND entry.start_ms < ? AND entry.end_ms > ?',
    parameters: [startMs - MAX_ENTRY_SPAN_MS, getDayStart(endDate, 1).getTime(), startMs],
  };
}

export async function buildFilterCondition(
  reader: SqlReader,
  { projectId, activityId, range, searchText }: TimeLogFilter,
): Promise<EntryCondition> {
  const searchKey = normalizeSearchText(searchText);
  const conditions: EntryCondition[] = [];
  if (searchKey !== '') conditions.push(await buildSearchCondition(reader, searchKey));
  if (projectId) conditions.push({ sql: 'entry.project_id = ?', parameters: [projectId] });
  if (activityId) conditions.push({ sql: 'entry.activity_id = ?', parameters: [activityId] });
  if (range) conditions.push(buildRangeCondition(range));
  return joinConditions(conditions, 'AND');
}
