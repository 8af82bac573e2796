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
  /** The number of lines consumed. It is 0 when the first row has an unmatched quote. */
  lineCount: number;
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
 * Parses `lines`, the first of which has the number `firstLine`. Stops before a row with an
 * unmatched quote, which is either malformed or continues after the last of `lines`.
 */
export function parseRowBatch(lines: string[], firstLine: number, delimiter: string): RowBatch {
  // The final line break makes Papa return a row for an empty last line, and one surplus row.
  const { data, errors } = Papa.parse<string[]>(`${lines.join('\n')}\n`, {
    delimiter,
    newline: '\n',
  });
  const rows: CsvRow[] = [];
  let lineCount = 0;
  for (const cells of data.slice(0, errors[0]?.row ?? -1)) {
    const text = cells.join('');
    if (text.trim() !== '') {
      rows.push({
        line: firstLine + lineCount,
        cells: text.includes(' "') ? reparseSpacedQuotes(cells, delimiter) : cells,
      });
    }
    lineCount += text.split('\n').length;
  }
  return { rows, lineCount };
}
