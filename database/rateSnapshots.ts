import { BATCH_ROW_COUNT } from '@/constants/limits';
import { calculateTimeCost } from '@/domain/timeCost';
import type { SqlReader, SqlWriter } from '@/types/database';
import { splitIntoBatches, sumNumbers } from '@/utils/collections';

export interface RateChange {
  /** Null selects every project that inherits the default rate. */
  projectId: string | null;
  rateMinor: number;
}

export interface RateChangePreview {
  entryCount: number;
  previousCostMinor: number;
  newCostMinor: number;
}

interface AffectedEntry {
  rowId: number;
  durationMs: number;
  costMinor: number;
}

function listAffectedEntries(
  reader: SqlReader,
  { projectId, rateMinor }: RateChange,
): Promise<AffectedEntry[]> {
  return reader.getAll<AffectedEntry>(
    `SELECT rowid AS rowId, end_ms - start_ms - paused_ms AS durationMs, cost_minor AS costMinor
     FROM time_entries
     WHERE end_ms IS NOT NULL AND rate_snapshot_minor != $rateMinor AND project_id IN (
       SELECT id FROM projects
       WHERE id = $projectId OR ($projectId IS NULL AND hourly_rate_minor IS NULL)
     )`,
    { $projectId: projectId, $rateMinor: rateMinor },
  );
}

/** Summarises the entries whose rate snapshot differs from `change.rateMinor`. */
export async function previewRateChange(
  reader: SqlReader,
  change: RateChange,
): Promise<RateChangePreview> {
  const entries = await listAffectedEntries(reader, change);
  return {
    entryCount: entries.length,
    previousCostMinor: sumNumbers(entries.map((entry) => entry.costMinor)),
    newCostMinor: sumNumbers(
      entries.map((entry) => calculateTimeCost(entry.durationMs, change.rateMinor)),
    ),
  };
}

export async function updateRateSnapshots(writer: SqlWriter, change: RateChange): Promise<void> {
  const entries = await listAffectedEntries(writer, change);
  for (const batch of splitIntoBatches(entries, BATCH_ROW_COUNT)) {
    const costs = batch.map(({ rowId, durationMs }) => ({
      rowId,
      costMinor: calculateTimeCost(durationMs, change.rateMinor),
    }));
    await writer.run(
      `UPDATE time_entries SET rate_snapshot_minor = ?, cost_minor = cost.value ->> 'costMinor'
       FROM json_each(?) AS cost WHERE time_entries.rowid = cost.value ->> 'rowId'`,
      [change.rateMinor, JSON.stringify(costs)],
    );
  }
}
