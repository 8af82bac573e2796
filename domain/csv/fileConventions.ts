import { HOUR_MS } from '@/constants/time';

import type { ColumnMapping } from './columnMapping';
import type { DateOrder } from './dateCell';
import { type DurationUnit, findHeaderUnit, isPlainNumber, parseDuration } from './durationCell';
import { getCell, type ParsedRow } from './rowParser';

/** Formats that a file can leave open. */
export interface ValueFormats {
  dateOrder: DateOrder | null;
  durationUnit: DurationUnit | null;
}

/** The user's choices. A format that is absent or null is detected from the file. */
export interface ImportOptions extends Partial<ValueFormats> {
  mapping: ColumnMapping;
}

/** A decision that the user must make first. `message` names the cause. */
export interface ImportQuestion {
  kind: keyof ImportOptions;
  message: string;
}

/** How one file writes its values. */
export interface FileConventions {
  dateOrder: DateOrder;
  durationUnit: DurationUnit;
  pausedUnit: DurationUnit;
  /** False when the only times are the midnights that a spreadsheet appends to dates. */
  hasStartTimes: boolean;
  /** True when a start without an end is a running timer, whatever its duration so far. */
  hasRunningTimers: boolean;
}

/** `format` is null when no value depends on it. */
type Detection<Format> = { format: Format | null } | { ambiguity: string };

const MAX_USUAL_DURATION_MS = 12 * HOUR_MS;

function detectDateOrder(rows: ParsedRow[]): Detection<DateOrder> {
  const examples: Partial<Record<DateOrder | 'either', string>> = {};
  for (const { line, start, end } of rows) {
    for (const date of [start.date, end.date]) {
      if (!date || date.candidates.dayFirst === date.candidates.monthFirst) continue;
      const example = `“${date.cell}” on line ${line}`;
      if (date.candidates.monthFirst === null) examples.dayFirst ??= example;
      else if (date.candidates.dayFirst === null) examples.monthFirst ??= example;
      else examples.either ??= example;
    }
  }

  const { dayFirst, monthFirst, either } = examples;
  if (dayFirst && monthFirst) {
    return { ambiguity: `${dayFirst} has the day first, but ${monthFirst} has the month first.` };
  }
  if (dayFirst) return { format: 'dayFirst' };
  if (monthFirst) return { format: 'monthFirst' };
  if (either) return { ambiguity: `The date ${either} could have the day or the month first.` };
  return { format: null };
}

/** Durations without a unit are hours, unless most of them would then be unusually long. */
function detectDurationUnit(rows: ParsedRow[]): Detection<DurationUnit> {
  const unitlessRows = rows.filter(
    ({ start, end, durationCell }) => !(start.time && end.time) && isPlainNumber(durationCell),
  );
  const longRows = unitlessRows.filter(
    ({ durationCell }) => (parseDuration(durationCell, 'hours') ?? 0) > MAX_USUAL_DURATION_MS,
  );
  const [example] = longRows;
  if (example && longRows.length > unitlessRows.length / 2) {
    return {
      ambiguity: `The duration “${example.durationCell}” on line ${example.line} could be in hours, minutes or seconds.`,
    };
  }
  return { format: unitlessRows.length > 0 ? 'hours' : null };
}

/**
 * Decides the conventions once for the whole file. `formats` has the ones that the user can
 * change, with null for a format on which no value depends.
 */
export function detectConventions(
  headers: string[],
  rows: ParsedRow[],
  { mapping, dateOrder, durationUnit }: ImportOptions,
): { conventions: FileConventions; formats: ValueFormats } | { question: ImportQuestion } {
  const order = dateOrder ? { format: dateOrder } : detectDateOrder(rows);
  if ('ambiguity' in order) return { question: { kind: 'dateOrder', message: order.ambiguity } };

  const headerUnit = findHeaderUnit(getCell(headers, mapping, 'duration'));
  const unit = durationUnit ? { format: durationUnit } : detectDurationUnit(headerUnit ? [] : rows);
  if ('ambiguity' in unit) return { question: { kind: 'durationUnit', message: unit.ambiguity } };

  return {
    formats: { dateOrder: order.format, durationUnit: unit.format },
    conventions: {
      dateOrder: order.format ?? 'dayFirst',
      durationUnit: unit.format ?? headerUnit ?? 'hours',
      pausedUnit: findHeaderUnit(getCell(headers, mapping, 'paused')) ?? 'hours',
      hasStartTimes:
        'startTime' in mapping ||
        rows.some(({ start, end }) => start.time?.timeOfDayMs || end.time),
      hasRunningTimers: /^stop/i.test(getCell(headers, mapping, 'endTime')),
    },
  };
}
