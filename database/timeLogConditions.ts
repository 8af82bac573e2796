import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { type DateRange, getRangeBounds } from '@/domain/dateRange';
import { normalizeSearchText } from '@/domain/text';
import type { SqlReader } from '@/types/database';

import { listActivities } from './activities';
import { type Condition, findMatchingIdsJson, joinConditions } from './conditions';
import { listProjects } from './projects';

export interface TimeLogFilter {
  projectId: string | null;
  activityId: string | null;
  /** Selects the entries that have any part in the range. */
  range: DateRange | null;
  /** Matches notes, project names and activity names. Blank matches every entry. */
  searchText: string;
}

type IdColumn = 'project_id' | 'activity_id';

function buildNameCondition(column: IdColumn, idsJson: string | null): Condition | null {
  if (idsJson === null) return null;
  return {
    sql: `entry.${column} IN (SELECT value FROM json_each($${column}s))`,
    parameters: { [`$${column}s`]: idsJson },
  };
}

async function buildSearchCondition(
  reader: SqlReader,
  searchText: string,
): Promise<Condition | null> {
  const searchKey = normalizeSearchText(searchText);
  if (searchKey === '') return null;
  const projectIdsJson = findMatchingIdsJson(await listProjects(reader), searchKey);
  const activityIdsJson = findMatchingIdsJson(await listActivities(reader), searchKey);
  return joinConditions(
    [
      { sql: 'instr(entry.note_key, $searchKey) > 0', parameters: { $searchKey: searchKey } },
      buildNameCondition('project_id', projectIdsJson),
      buildNameCondition('activity_id', activityIdsJson),
    ],
    'OR',
  );
}

function buildIdCondition(column: IdColumn, id: string | null): Condition | null {
  return id ? { sql: `entry.${column} = $${column}`, parameters: { [`$${column}`]: id } } : null;
}

function buildRangeCondition(range: DateRange): Condition {
  const { startMs, endMs } = getRangeBounds(range);
  return {
    sql: 'entry.start_ms > $minStartMs AND entry.start_ms < $endMs AND entry.end_ms > $startMs',
    parameters: { $minStartMs: startMs - MAX_ENTRY_SPAN_MS, $startMs: startMs, $endMs: endMs },
  };
}

/** Returns a condition on the alias `entry`. */
export async function buildFilterCondition(
  reader: SqlReader,
  { projectId, activityId, range, searchText }: TimeLogFilter,
): Promise<Condition> {
  return joinConditions(
    [
      await buildSearchCondition(reader, searchText),
      buildIdCondition('project_id', projectId),
      buildIdCondition('activity_id', activityId),
      range && buildRangeCondition(range),
    ],
    'AND',
  );
}
