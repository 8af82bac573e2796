import { getCalendarDate } from '@/domain/calendarDate';
import { getDayRange, getRangeBounds } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import type { TimeEntry } from '@/domain/timeEntry';
import type { SqlReader } from '@/types/database';
import type { PageRequest } from '@/types/paging';

import { type Condition, joinConditions } from './conditions';
import { sumTimeByBucket } from './reports/totals';
import { TIME_ENTRY_COLUMNS } from './timeEntries';
import { buildFilterCondition, type TimeLogFilter } from './timeLogConditions';
import { buildOverlapSql } from './timeOverlaps';

interface SelectedEntry extends TimeEntry {
  costMinor: number;
  projectName: string;
  projectColor: string;
  projectStatus: Project['status'];
  activityName: string;
  hasOverlap: number;
}

export interface TimeLogItem extends Omit<SelectedEntry, 'hasOverlap'> {
  /** True when any other entry overlaps this one, whether or not the filter selects it. */
  hasOverlap: boolean;
  /** The calendar date of the entry's start. */
  date: string;
  /** The total of `date` under the filter. Null when `date` is before the filter's range. */
  dayDurationMs: number | null;
}

function selectEntries(
  reader: SqlReader,
  condition: Condition,
  limit: number,
): Promise<SelectedEntry[]> {
  // CROSS JOIN keeps the entries as the outer loop, so that an index supplies the order.
  return reader.getAll<SelectedEntry>(
    `SELECT ${TIME_ENTRY_COLUMNS}, entry.cost_minor AS costMinor, project.name AS projectName,
       project.color AS projectColor, project.status AS projectStatus,
       activity.name AS activityName,
       EXISTS (
         SELECT 1 FROM completed_time_entries AS other
         WHERE ${buildOverlapSql('entry.id', 'entry.start_ms', 'entry.end_ms')}
       ) AS hasOverlap
     FROM completed_time_entries AS entry
     CROSS JOIN projects AS project ON project.id = entry.project_id
     CROSS JOIN activities AS activity ON activity.id = entry.activity_id
     WHERE ${condition.sql}
     ORDER BY entry.start_ms DESC, entry.id DESC LIMIT $limit`,
    { ...condition.parameters, $limit: limit },
  );
}

function buildCursorCondition({ startMs, id }: TimeLogItem): Condition {
  return {
    sql: '(entry.start_ms, entry.id) < ($cursorStartMs, $cursorId)',
    parameters: { $cursorStartMs: startMs, $cursorId: id },
  };
}

/** Sums the whole duration of the entries that start on each date, on this page or another. */
function sumListedEntries(
  reader: SqlReader,
  dates: string[],
  condition: Condition,
): Promise<{ durationMs: number }[]> {
  const dayBounds = dates.map(getDayRange).map(getRangeBounds);
  return reader.getAll(
    `SELECT (
       SELECT sum(entry.end_ms - entry.start_ms - entry.paused_ms)
       FROM completed_time_entries AS entry
       WHERE entry.start_ms >= day.value ->> 'startMs' AND entry.start_ms < day.value ->> 'endMs'
         AND ${condition.sql}
     ) AS durationMs
     FROM json_each($dayBounds) AS day ORDER BY day.key`,
    { ...condition.parameters, $dayBounds: JSON.stringify(dayBounds) },
  );
}

/** A day's total counts each entry's part of that day. Under a search it is the sum of its rows. */
async function loadDayDurations(
  reader: SqlReader,
  listedDates: string[],
  { projectId, activityId, range, searchText }: TimeLogFilter,
  condition: Condition,
): Promise<Map<string, number>> {
  const dates = [...new Set(listedDates)].filter((date) => !range || date >= range.startDate);
  const buckets = dates.map(getDayRange);
  const totals =
    searchText.trim() === ''
      ? await sumTimeByBucket(reader, { buckets, projectId, activityId })
      : await sumListedEntries(reader, dates, condition);
  return new Map(dates.map((date, index) => [date, totals[index]?.durationMs ?? 0]));
}

/** Returns one page of completed entries, latest start first. */
export async function loadTimeLogPage(
  reader: SqlReader,
  { filter, cursor, limit }: PageRequest<TimeLogItem, TimeLogFilter>,
): Promise<TimeLogItem[]> {
  const filterCondition = await buildFilterCondition(reader, filter);
  const pageCondition = cursor
    ? joinConditions([buildCursorCondition(cursor), filterCondition], 'AND')
    : filterCondition;
  const entries = await selectEntries(reader, pageCondition, limit);
  const dates = entries.map(({ startMs }) => getCalendarDate(startMs));
  const durationsByDate = await loadDayDurations(reader, dates, filter, filterCondition);
  return entries.map((entry) => {
    const date = getCalendarDate(entry.startMs);
    const dayDurationMs = durationsByDate.get(date) ?? null;
    return { ...entry, hasOverlap: entry.hasOverlap === 1, date, dayDurationMs };
  });
}
