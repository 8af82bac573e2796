import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { getDayStart } from '@/domain/calendarDate';
import { type CostedSpan, prorateEntryAfter } from '@/domain/proration';
import { type TimeTotals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import {
  ACTIVITY_GROUPS,
  collectSeries,
  type GroupedSeries,
  type Grouping,
  PROJECT_GROUPS,
  SINGLE_GROUP,
  SINGLE_GROUP_ID,
  type TimeReportQuery,
} from './reportQuery';

interface EntryFilter {
  sql: string;
  parameters: Record<`$${string}`, string>;
}

function buildEntryFilter({ projectId, activityId }: TimeReportQuery): EntryFilter {
  const filter: EntryFilter = { sql: '', parameters: {} };
  if (projectId) {
    filter.sql += ' AND project_id = $projectId';
    filter.parameters.$projectId = projectId;
  }
  if (activityId) {
    filter.sql += ' AND activity_id = $activityId';
    filter.parameters.$activityId = activityId;
  }
  return filter;
}

/** Returns a look-up of the time that a group's entries carry across a boundary. */
async function loadCarryOvers(
  reader: SqlReader,
  boundariesMs: number[],
  grouping: Grouping,
  filter: EntryFilter,
): Promise<(groupId: string, boundaryMs: number) => TimeTotals> {
  const entries = await reader.getAll<CostedSpan & { groupId: string; boundaryMs: number }>(
    `SELECT ${grouping.idExpression} AS groupId, boundary.value AS boundaryMs,
       start_ms AS startMs, end_ms AS endMs, paused_ms AS pausedMs, cost_minor AS costMinor
     FROM json_each($boundaries) AS boundary CROSS JOIN completed_time_entries
     WHERE start_ms > boundary.value - ${MAX_ENTRY_SPAN_MS} AND start_ms < boundary.value
       AND end_ms > boundary.value ${filter.sql}`,
    { $boundaries: JSON.stringify([...new Set(boundariesMs)]), ...filter.parameters },
  );
  const carryOvers = new Map<string, TimeTotals>();
  for (const entry of entries) {
    const key = `${entry.groupId}:${entry.boundaryMs}`;
    const sum = carryOvers.get(key) ?? ZERO_TOTALS;
    const part = prorateEntryAfter(entry, entry.boundaryMs);
    carryOvers.set(key, {
      durationMs: sum.durationMs + part.durationMs,
      timeCostMinor: sum.timeCostMinor + part.timeCostMinor,
    });
  }
  return (groupId, boundaryMs) => carryOvers.get(`${groupId}:${boundaryMs}`) ?? ZERO_TOTALS;
}

/**
 * A bucket's time is the entries that start in it, plus what earlier entries carry across its
 * start, minus what is carried across its end.
 */
async function sumTime(
  reader: SqlReader,
  query: TimeReportQuery,
  grouping: Grouping,
): Promise<GroupedSeries<TimeTotals>> {
  const filter = buildEntryFilter(query);
  const spansMs = query.buckets.map(({ startDate, endDate }) => [
    getDayStart(startDate).getTime(),
    getDayStart(endDate, 1).getTime(),
  ]);
  // A correlated subquery scans one index range per group and bucket; GROUP BY would sort.
  const rows = await reader.getAll<{ groupId: string; bucketIndex: number; sums: string }>(
    `SELECT report_group.id AS groupId, bucket.key AS bucketIndex, (
       SELECT json_array(ifnull(sum(end_ms - start_ms - paused_ms), 0), ifnull(sum(cost_minor), 0))
       FROM completed_time_entries
       WHERE ${grouping.idExpression} = report_group.id
         AND start_ms >= bucket.value ->> 0 AND start_ms < bucket.value ->> 1 ${filter.sql}
     ) AS sums
     FROM json_each($spans) AS bucket CROSS JOIN ${grouping.table} AS report_group`,
    { $spans: JSON.stringify(spansMs), ...filter.parameters },
  );
  const getCarryOver = await loadCarryOvers(reader, spansMs.flat(), grouping, filter);
  return collectSeries(rows, ({ groupId, bucketIndex, sums }) => {
    const [durationMs, timeCostMinor] = JSON.parse(sums) as [number, number];
    const [startMs = 0, endMs = 0] = spansMs[bucketIndex] ?? [];
    const carriedIn = getCarryOver(groupId, startMs);
    const carriedOut = getCarryOver(groupId, endMs);
    return {
      durationMs: durationMs + carriedIn.durationMs - carriedOut.durationMs,
      timeCostMinor: timeCostMinor + carriedIn.timeCostMinor - carriedOut.timeCostMinor,
    };
  });
}

export async function sumTimeByBucket(
  reader: SqlReader,
  query: TimeReportQuery,
): Promise<TimeTotals[]> {
  return (await sumTime(reader, query, SINGLE_GROUP)).get(SINGLE_GROUP_ID) ?? [];
}

export function sumTimeByProject(
  reader: SqlReader,
  query: TimeReportQuery,
): Promise<GroupedSeries<TimeTotals>> {
  return sumTime(reader, query, PROJECT_GROUPS);
}

export function sumTimeByActivity(
  reader: SqlReader,
  query: TimeReportQuery,
): Promise<GroupedSeries<TimeTotals>> {
  return sumTime(reader, query, ACTIVITY_GROUPS);
}
