import { listEntryRowIds, listTimeExportRecords } from '@/database/csvExport';
import { getPeriodRange } from '@/database/reports/periodRange';
import { getCalendarDate } from '@/domain/calendarDate';
import { detectMapping } from '@/domain/csv/columnMapping';
import { ValidationError } from '@/domain/validation';
import { importEntries, previewImport } from '@/services/csv/importTime';
import { readCsvTable } from '@/services/csv/readCsvTable';
import type { PickedFile } from '@/types/fileTransfer';

import { runFileInspector } from './runFileInspector';
import { openNodeContext } from '../node/openNodeContext';

/** Imports `file` into an empty database, and returns the stored entries and the rejected rows. */
async function inspectCsv(file: PickedFile): Promise<object> {
  const context = await openNodeContext();
  const table = await readCsvTable(file);
  const preview = await previewImport(context, table, { mapping: detectMapping(table.headers) });
  if ('question' in preview) throw new ValidationError(preview.question.message);
  for (const { line, reason } of table.skippedRows) console.warn(`Skipped line ${line}: ${reason}`);

  await importEntries(context, preview.drafts);
  const records = await context.database.read(async (reader) => {
    const today = getCalendarDate(Date.now());
    const range = await getPeriodRange(reader, { period: 'allTime', today });
    const rowIds = await listEntryRowIds(reader, range);
    // In a new database, ascending rowids are the file's order.
    return listTimeExportRecords(
      reader,
      rowIds.toSorted((first, second) => first - second),
    );
  });
  return {
    entries: records.map((record) => ({
      project: record.projectName,
      activity: record.activityName,
      start: new Date(record.startMs).toISOString(),
      end: new Date(record.endMs).toISOString(),
      note: record.note,
    })),
    rejectedRows: preview.rejectedRows,
  };
}

void runFileInspector(inspectCsv);
