import Papa from 'papaparse';

import { MAX_NOTE_LENGTH } from '@/constants/limits';

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

/** A row that does not become an entry. `reason` is shown to the user. */
export interface ExcludedRow {
  line: number;
  reason: string;
}

interface RowBatch {
  /** Excludes rows whose cells are all blank. */
  rows: CsvRow[];
  /** The last line consumed. */
  lastLine: number;
  /** True when the batch is one line with an unmatched quote. It then has no rows. */
  isMalformed: boolean;
}

/** A row must fit in one batch, and a note can consist almost entirely of line breaks. */
export const BATCH_LINE_COUNT = MAX_NOTE_LENGTH;

const SPACED_QUOTE = /^ +"/;

/** Accepts any mix of line ends. NUL is removed because SQLite takes it for the end of a text. */
export function splitLines(text: string): string[] {
  return text.replaceAll('\0', '').replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
}

/** Papa takes a quote after a space for text, so `a, "b, c"` is parsed again without the space. */
function reparseSpacedQuotes(cells: string[], delimiter: string): string[] {
  if (!cells.some((cell) => SPACED_QUOTE.test(cell))) return cells;
  const line = cells.map((cell) => cell.replace(SPACED_QUOTE, '"')).join(delimiter);
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return (errors.length === 0 && data.length === 1 && data[0]) || cells;
}

/**
 * Stops before a row with an unmatched quote, which may only continue after the batch's last
 * line. Such a row is malformed if it is still unmatched as the first row of the next batch.
 */
function parseRowBatch(lines: string[], startIndex: number, delimiter: string): RowBatch {
  // The final line break makes Papa return a row for an empty last line, and one surplus row.
  const batchText = `${lines.slice(startIndex, startIndex + BATCH_LINE_COUNT).join('\n')}\n`;
  const { data, errors } = Papa.parse<string[]>(batchText, { delimiter, newline: '\n' });
  const validRows = data.slice(0, errors[0]?.row ?? -1);
  if (validRows.length === 0) return { rows: [], lastLine: startIndex + 1, isMalformed: true };

  const rows: CsvRow[] = [];
  let lastLine = startIndex;
  for (const parsedCells of validRows) {
    const text = parsedCells.join('');
    const cells = text.includes(' "') ? reparseSpacedQuotes(parsedCells, delimiter) : parsedCells;
    if (text.trim() !== '') rows.push({ line: lastLine + 1, cells });
    lastLine += text.split('\n').length;
  }
  return { rows, lastLine, isMalformed: false };
}

export function* iterateRowBatches(lines: string[], delimiter: string): Generator<RowBatch> {
  let startIndex = 0;
  while (startIndex < lines.length) {
    const batch = parseRowBatch(lines, startIndex, delimiter);
    yield batch;
    startIndex = batch.lastLine;
  }
}
