import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { type DateRange, getRangeBounds } from '@/domain/dateRange';
import { type CostedSpan, prorateEntryAfter } from '@/domain/proration';
import type { TimeTotals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { buildRowFilter, type RowFilter, type TimeReportQuery } from './reportQuery';

/** A bucket with the instants of its local days. `endMs` is exclusive. */
interface BucketBounds extends DateRange {
  startMs: number;
  endMs: number;
}

interface CrossingEntry extends CostedSpan {
  projectId: string;
  activityId: string;
  boundaryMs: number;
}

/** The part of an entry that falls after a bucket boundary which the entry crosses. */
interface CarryOver {
  entry: CrossingEntry;
  totals: TimeTotals;
}

/** The inputs that every sum over one `ReportQuery` shares. */
export interface Report {
  buckets: BucketBounds[];
  filter: RowFilter;
  carryOversByBoundary: Map<number, CarryOver[]>;
}

function listCrossingEntries(
  reader: SqlReader,
  buckets: BucketBounds[],
  filter: RowFilter,
): Promise<CrossingEntry[]> {
  const boundariesMs = new Set<number>();
  buckets.forEach((bucket) => boundariesMs.add(bucket.startMs).add(bucket.endMs));
  // LIMIT -1 prevents subquery flattening, which would decode the boundary once per entry.
  return reader.getAll<CrossingEntry>(
    `SELECT project_id AS projectId, activity_id AS activityId, boundaryMs,
       start_ms AS startMs, end_ms AS endMs, paused_ms AS pausedMs, cost_minor AS costMinor
     FROM (SELECT value AS boundaryMs FROM json_each($boundaries) LIMIT -1) CROSS JOIN time_entries
     WHERE start_ms > boundaryMs - ${MAX_ENTRY_SPAN_MS} AND start_ms < boundaryMs
       AND end_ms > boundaryMs ${filter.sql}`,
    { $boundaries: JSON.stringify([...boundariesMs]), ...filter.parameters },
  );
}

export async function prepareReport(reader: SqlReader, query: TimeReportQuery): Promise<Report> {
  const buckets = query.buckets.map((bucket) => ({ ...bucket, ...getRangeBounds(bucket) }));
  const filter = buildRowFilter(query);
  const entries = await listCrossingEntries(reader, buckets, filter);
  const carryOvers = entries.map((entry) => ({
    entry,
    totals: prorateEntryAfter(entry, entry.boundaryMs),
  }));
  const carryOversByBoundary = groupItems(carryOvers, ({ entry }) => entry.boundaryMs);
  return { buckets, filter, carryOversByBoundary };
}

/** Returns `report` with one bucket, from the start of its first to the end of its last. */
export function mergeReportBuckets(report: Report): Report {
  const first = report.buckets[0];
  const last = report.buckets.at(-1);
  if (!first || !last) return report;
  return { ...report, buckets: [{ ...first, endDate: last.endDate, endMs: last.endMs }] };
}
