import { detectMapping } from './columnMapping';
import { type CsvRow, iterateRowBatches } from './csvRows';
import { parseDate } from './dateCell';
import { splitDateTime } from './timeCell';

export interface TableLayout {
  delimiter: string;
  /** One per column. All are empty in a file without a header row. */
  headers: string[];
  /** 0 in a file without a header row. */
  headerLine: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 50;
/** Bounds the work on a file that is not a table, such as JSON on one line. */
const MAX_SAMPLE_LINE_LENGTH = 5000;
const MIN_KNOWN_HEADER_COUNT = 2;

const TOTALS_LABEL = /^(?:(?:grand|sub)[ -]?)?(?:totals?|sum)(?: hours| time)?\s*(?:[:(].*)?$/i;

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countKnownHeaders(cells: string[]): number {
  return Object.keys(detectMapping(cells)).length;
}

function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function containsDate({ cells }: CsvRow): boolean {
  return cells.some((cell) => parseDate(splitDateTime(cell.trim()).dateText) !== null);
}

function findHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const undatedRows = rows.filter((row) => !containsDate(row));
  const bestRow = findMaximum(undatedRows, (row) => countKnownHeaders(row.cells));
  if (bestRow && countKnownHeaders(bestRow.cells) >= MIN_KNOWN_HEADER_COUNT) return bestRow;
  const fullestRow = findMaximum(rows, countFilledCells);
  return undatedRows.find((row) => row === fullestRow);
}

function evaluateDelimiter(
  sampleLines: string[],
  delimiter: string,
): { layout: TableLayout; score: number } {
  const rows = [...iterateRowBatches(sampleLines, delimiter)].flatMap((batch) => batch.rows);
  const headerRow = findHeaderRow(rows);
  const headers = headerRow
    ? headerRow.cells.map((cell) => cell.trim())
    : (findMaximum(rows, countFilledCells)?.cells.map(() => '') ?? []);
  const alignedRowCount = rows.filter((row) => row.cells.length === headers.length).length;
  return {
    layout: { delimiter, headers, headerLine: headerRow?.line ?? 0 },
    // The second term is below 1, so it only breaks ties.
    score: countKnownHeaders(headers) + alignedRowCount / (SAMPLE_LINE_COUNT + 1),
  };
}

/**
 * Finds the delimiter and the header row, or returns null when no delimiter gives two columns.
 * Papa's own detection compares row lengths only, which title rows and decimal commas distort.
 */
export function detectLayout(lines: string[]): TableLayout | null {
  const sampleLines = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => line.slice(0, MAX_SAMPLE_LINE_LENGTH));
  const candidates = DELIMITERS.map((delimiter) => evaluateDelimiter(sampleLines, delimiter));
  const tables = candidates.filter(({ layout }) => layout.headers.length > 1);
  return findMaximum(tables, ({ score }) => score)?.layout ?? null;
}

/** Returns why `row` is a title, a repeated header or a total. Returns null for a data row. */
export function findSkipReason(row: CsvRow, { headers, headerLine }: TableLayout): string | null {
  if (row.line < headerLine) {
    // Sorting a whole sheet can move data rows above the header.
    const isDataRow = containsDate(row) && countFilledCells(row) > headers.length / 2;
    return isDataRow ? null : 'Text above the column names';
  }
  if (row.cells.every((cell, index) => cell.trim() === headers[index])) {
    return 'The column names again';
  }
  const hasTotalsLabel = row.cells.some((cell) => TOTALS_LABEL.test(cell.trim()));
  return hasTotalsLabel && !containsDate(row) ? 'A totals row' : null;
}
