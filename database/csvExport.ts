import type { MoneyExportRecord, TimeExportRecord } from '@/domain/csv/exportFormat';
import { type DateRange, getRangeBounds } from '@/domain/dateRange';
import type { SqlParameters, SqlReader } from '@/types/database';

import { getPeriodRange, type PeriodQuery } from './reports/periodRange';

interface TimeExportSums {
  entryCount: number;
  durationMs: number;
  costMinor: number;
}

interface MoneyExportSums {
  allocationCount: number;
  incomeMinor: number;
  expenseMinor: number;
}

/** What the two files would contain. Unlike a report, it counts each entry whole. */
export interface ExportSummary extends TimeExportSums, MoneyExportSums {
  range: DateRange;
}

const ENTRIES_IN_RANGE =
  'time_entries WHERE end_ms IS NOT NULL AND start_ms >= $startMs AND start_ms < $endMs';
const DATE_IN_RANGE = 'date BETWEEN $startDate AND $endDate';

function getInstantParameters(range: DateRange): SqlParameters {
  const { startMs, endMs } = getRangeBounds(range);
  return { $startMs: startMs, $endMs: endMs };
}

function getDateParameters({ startDate, endDate }: DateRange): SqlParameters {
  return { $startDate: startDate, $endDate: endDate };
}

export async function loadExportSummary(
  reader: SqlReader,
  query: PeriodQuery,
): Promise<ExportSummary> {
  const range = await getPeriodRange(reader, query);
  const [sums] = await reader.getAll<TimeExportSums & MoneyExportSums>(
    `SELECT * FROM (
       SELECT count(*) AS entryCount, total(end_ms - start_ms - paused_ms) AS durationMs,
         total(cost_minor) AS costMinor
       FROM ${ENTRIES_IN_RANGE}
     ), (
       SELECT count(*) AS allocationCount,
         total(amount_minor) FILTER (WHERE type = 'income') AS incomeMinor,
         total(amount_minor) FILTER (WHERE type = 'expense') AS expenseMinor
       FROM allocations WHERE type IN ('expense', 'income') AND ${DATE_IN_RANGE}
     )`,
    { ...getInstantParameters(range), ...getDateParameters(range) },
  );
  if (!sums) throw new Error('The export summary query returned no row');
  return { ...sums, range };
}

// An export addresses rows by rowid, which every index contains and which needs no index look-up.
// A rowid is valid only until the next write.

/** Returns the rowids of the entries that start in `range`, oldest first. */
export async function listEntryRowIds(reader: SqlReader, range: DateRange): Promise<number[]> {
  const rows = await reader.getAll<{ rowId: number }>(
    `SELECT rowid AS rowId FROM ${ENTRIES_IN_RANGE} ORDER BY start_ms`,
    getInstantParameters(range),
  );
  return rows.map((row) => row.rowId);
}

/** Returns the rowids of the transactions in `range`, oldest first. */
export async function listTransactionRowIds(
  reader: SqlReader,
  range: DateRange,
): Promise<number[]> {
  const rows = await reader.getAll<{ rowId: number }>(
    `SELECT rowid AS rowId FROM transactions WHERE ${DATE_IN_RANGE} ORDER BY date, created_at_ms, id`,
    getDateParameters(range),
  );
  return rows.map((row) => row.rowId);
}

/** Returns one record per entry, in the order of `rowIds`. */
export function listTimeExportRecords(
  reader: SqlReader,
  rowIds: number[],
): Promise<TimeExportRecord[]> {
  return reader.getAll(
    `SELECT project.name AS projectName, activity.name AS activityName, entry.note,
       entry.start_ms AS startMs, entry.end_ms AS endMs, entry.paused_ms AS pausedMs, entry.source,
       entry.rate_snapshot_minor AS rateSnapshotMinor, entry.cost_minor AS costMinor
     FROM json_each(?) AS selected
     JOIN time_entries AS entry ON entry.rowid = selected.value
     JOIN projects AS project ON project.id = entry.project_id
     JOIN activities AS activity ON activity.id = entry.activity_id
     ORDER BY selected.key`,
    [JSON.stringify(rowIds)],
  );
}

/** Returns one record per allocation, in the order of `rowIds`. */
export function listMoneyExportRecords(
  reader: SqlReader,
  rowIds: number[],
): Promise<MoneyExportRecord[]> {
  return reader.getAll(
    `SELECT transactions.id, transactions.type, transactions.date, transactions.category,
       transactions.note, transactions.amount_minor AS amountMinor, project.name AS projectName,
       allocation.share_bp AS shareBp, allocation.amount_minor AS allocatedMinor
     FROM json_each(?) AS selected
     JOIN transactions ON transactions.rowid = selected.value
     JOIN allocations AS allocation ON allocation.transaction_id = transactions.id
     JOIN projects AS project ON project.id = allocation.project_id
     ORDER BY selected.key, allocation.position`,
    [JSON.stringify(rowIds)],
  );
}
