import {
  listEntryRowIds,
  listMoneyExportRecords,
  listTimeExportRecords,
  listTransactionRowIds,
} from '@/database/csvExport';
import {
  type ExportColumns,
  type ExportKind,
  type ExportLocale,
  formatHeaderLine,
  formatRecordLines,
  MONEY_COLUMNS,
  TIME_COLUMNS,
} from '@/domain/csv/exportFormat';
import type { DateRange } from '@/domain/dateRange';
import type { SqlReader } from '@/types/database';

import { type ProgressListener, runInBatches } from '../batchRunner';
import type { ServiceContext } from '../serviceContext';

interface CsvExportRequest {
  kind: ExportKind;
  range: DateRange;
  /** The device's decimal separator. */
  decimalSeparator: string;
}

/** Writes the time entries or the money of a range to a CSV file, and opens the share sheet. */
export async function exportCsv(
  context: ServiceContext,
  { kind, range, decimalSeparator }: CsvExportRequest,
  onProgress?: ProgressListener,
): Promise<void> {
  const locale: ExportLocale = {
    currency: context.settingsStore.getSettings().currency,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  };

  async function formatFile<ExportRecord>(
    columns: ExportColumns<ExportRecord>,
    listRowIds: (reader: SqlReader, range: DateRange) => Promise<number[]>,
    listRecords: (reader: SqlReader, rowIds: number[]) => Promise<ExportRecord[]>,
  ): Promise<string> {
    const chunks = [formatHeaderLine(columns, locale)];
    await context.database.read(async (reader) =>
      runInBatches(
        await listRowIds(reader, range),
        async (rowIds) =>
          chunks.push(formatRecordLines(columns, await listRecords(reader, rowIds), locale)),
        onProgress,
      ),
    );
    return chunks.join('');
  }

  const content =
    kind === 'time'
      ? await formatFile(TIME_COLUMNS, listEntryRowIds, listTimeExportRecords)
      : await formatFile(MONEY_COLUMNS, listTransactionRowIds, listMoneyExportRecords);
  const name = `worthwhile-${kind}-${range.startDate}-to-${range.endDate}.csv`;
  await context.fileTransfer.shareFile({ name, format: 'csv', content });
}
