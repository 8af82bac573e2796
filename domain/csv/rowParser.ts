import { MAX_NOTE_LENGTH } from '@/constants/limits';

import { noteSchema } from '../text';
import { ValidationError } from '../validation';
import { createCellError } from './cellText';
import type { ColumnMapping, ImportField } from './columnMapping';
import type { CsvRow } from './csvRows';
import { type DateCandidates, parseDate } from './dateCell';
import { createDurationCompleter } from './durationColumns';
import { removeFormulaGuard } from './formulaGuard';
import { type ClockTime, parseClockTime, parseUtcOffset, splitDateTime } from './timeCell';

export interface RowDetails {
  line: number;
  projectName: string;
  activityName: string;
  note: string;
}

export interface ParsedDate {
  cell: string;
  candidates: DateCandidates;
}

/** The start or the end of a row. A part that the row lacks is null. */
interface ParsedDateTime {
  date: ParsedDate | null;
  time: ClockTime | null;
}

/** A row's values, before the file's date order and duration unit are known. */
export interface ParsedRow extends RowDetails {
  start: ParsedDateTime;
  end: ParsedDateTime;
  durationCell: string;
  pausedCell: string;
}

const DEFAULT_PROJECT_NAME = 'No project';
const DEFAULT_ACTIVITY_NAME = 'General';
/** Toggl writes this in place of an empty value. */
const EMPTY_MARKER = '-';
const BREAK_TYPE = /(?:^|\s)break$/i;
const TIME_EXPECTATION = 'a time such as 14:30 or 2:30 PM';

/** Returns the cell of `field`, or an empty string if the row or the file has none. */
export function getCell(cells: string[], mapping: ColumnMapping, field: ImportField): string {
  const columnIndex = mapping[field];
  const cell = columnIndex === undefined ? '' : (cells[columnIndex]?.trim() ?? '');
  return cell === EMPTY_MARKER ? '' : removeFormulaGuard(cell);
}

/** Returns a function that parses one row, or throws a ValidationError with the reason. */
export function createRowParser(
  headers: string[],
  mapping: ColumnMapping,
): (row: CsvRow) => ParsedRow {
  const completeDuration = createDurationCompleter(headers, mapping.duration);
  const candidatesByText = new Map<string, DateCandidates | null>();
  // A header such as "Start (UTC)" gives the offset of the times below it.
  const headerOffsetsMs = headers.map((header) =>
    parseUtcOffset(/\((.+)\)/.exec(header.toLowerCase())?.[1] ?? ''),
  );

  function parseCachedDate(text: string): DateCandidates | null {
    if (!candidatesByText.has(text)) candidatesByText.set(text, parseDate(text));
    return candidatesByText.get(text) ?? null;
  }

  function parseCell(cells: string[], field: ImportField, expectation: string): ParsedDateTime {
    const cell = getCell(cells, mapping, field);
    if (cell === '') return { date: null, time: null };
    const { dateText, timeText } = splitDateTime(cell);
    const candidates = dateText ? parseCachedDate(dateText) : null;
    if (dateText && !candidates) {
      throw createCellError(cell, timeText ? 'a valid date' : expectation);
    }
    const time = timeText ? parseClockTime(timeText) : null;
    // Without a date, "9:00-11:00" is a range and not a time with an offset.
    const isRange = !dateText && timeText.includes('-');
    if (timeText && (!time || isRange)) throw createCellError(cell, TIME_EXPECTATION);
    if (time) time.utcOffsetMs ??= headerOffsetsMs[mapping[field] ?? -1] ?? null;
    return { date: candidates && { cell, candidates }, time };
  }

  /** Either column can hold both parts. The time column takes precedence. */
  function parseDateTime(
    cells: string[],
    dateField: ImportField,
    timeField: ImportField,
  ): ParsedDateTime {
    if (mapping[timeField] === undefined) return parseCell(cells, dateField, 'a valid date');
    const { date, time } = parseCell(cells, timeField, TIME_EXPECTATION);
    return { date: date ?? parseCell(cells, dateField, 'a valid date').date, time };
  }

  return function parseRow({ line, cells }) {
    if (cells.slice(headers.length).some((cell) => cell.trim() !== '')) {
      throw new ValidationError('There are more values than columns. Check for missing quotes');
    }
    if (BREAK_TYPE.test(getCell(cells, mapping, 'type'))) {
      throw new ValidationError('A break is not work');
    }
    const note = getCell(cells, mapping, 'note');
    if (!noteSchema.safeParse(note).success) {
      throw new ValidationError(`The note is longer than ${MAX_NOTE_LENGTH} characters`);
    }
    return {
      line,
      projectName: getCell(cells, mapping, 'project') || DEFAULT_PROJECT_NAME,
      activityName:
        getCell(cells, mapping, 'activity') ||
        getCell(cells, mapping, 'tags').split(',')[0]?.trim() ||
        DEFAULT_ACTIVITY_NAME,
      note,
      start: parseDateTime(cells, 'startDate', 'startTime'),
      end: parseDateTime(cells, 'endDate', 'endTime'),
      durationCell: completeDuration(getCell(cells, mapping, 'duration'), cells),
      pausedCell: getCell(cells, mapping, 'paused'),
    };
  };
}
