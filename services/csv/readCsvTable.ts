import { type CsvRow, type ExcludedRow, iterateRowBatches, splitLines } from '@/domain/csv/csvRows';
import { detectLayout, findSkipReason, type TableLayout } from '@/domain/csv/tableLayout';
import { ValidationError } from '@/domain/validation';
import type { PickedFile } from '@/types/fileTransfer';

import { type ProgressListener, yieldToEventLoop } from '../batchRunner';
import { readTextFile } from '../readTextFile';

export const MAX_CSV_MEGABYTES = 50;
/** Each unmatched quote costs one more batch parse. */
const MAX_MALFORMED_ROW_COUNT = 100;

export interface CsvTable {
  fileName: string;
  headers: string[];
  rows: CsvRow[];
  /** Rows with an unmatched quote. */
  malformedRows: ExcludedRow[];
  /** Titles, totals and repeated headers. */
  skippedRows: ExcludedRow[];
}

function addRows(table: CsvTable, rows: CsvRow[], layout: TableLayout): void {
  for (const row of rows) {
    if (row.line === layout.headerLine) continue;
    const reason = findSkipReason(row, layout);
    if (reason) table.skippedRows.push({ line: row.line, reason });
    else table.rows.push(row);
  }
}

function addMalformedRow({ malformedRows }: CsvTable, line: number): void {
  if (malformedRows.length === MAX_MALFORMED_ROW_COUNT) {
    throw new ValidationError(
      `Over ${MAX_MALFORMED_ROW_COUNT} rows have an unmatched quotation mark, such as line ${line}. Export the file again as CSV.`,
    );
  }
  malformedRows.push({ line, reason: 'There is an unmatched quotation mark' });
}

/** Reads `file` as a table. Throws a ValidationError that names the cause when it is not one. */
export async function readCsvTable(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<CsvTable> {
  const lines = splitLines(await readTextFile(file, MAX_CSV_MEGABYTES));
  if (lines.every((line) => line.trim() === '')) throw new ValidationError('This file is empty.');
  const layout = detectLayout(lines);
  if (!layout) {
    throw new ValidationError(
      'This isn’t a CSV file: it has no columns separated by commas, semicolons or tabs.',
    );
  }

  const { headers, delimiter } = layout;
  const table: CsvTable = {
    fileName: file.name,
    headers,
    rows: [],
    malformedRows: [],
    skippedRows: [],
  };
  for (const { rows, lastLine, isMalformed } of iterateRowBatches(lines, delimiter)) {
    if (isMalformed) addMalformedRow(table, lastLine);
    addRows(table, rows, layout);
    onProgress?.(lastLine / lines.length);
    if (lastLine < lines.length) await yieldToEventLoop();
  }
  if (table.rows.length + table.malformedRows.length === 0) {
    throw new ValidationError('This file has no rows below its column names.');
  }
  return table;
}
