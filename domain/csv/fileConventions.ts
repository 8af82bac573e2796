import { HOUR_MS } from '@/constants/time';

import { type DurationUnit, isPlainNumber, parseDuration } from '../durationText';
import type { ColumnMapping } from './columnMapping';
import { DATE_ORDERS, type DateCandidates, type DateOrder } from './dateCell';
import { findHeaderUnit } from './headerUnit';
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
export type ImportQuestion =
  | { kind: 'mapping' | 'durationUnit'; message: string }
  | { kind: 'dateOrder'; message: string; dateOrders: DateOrder[] };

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
type Detection<Format> = { format: Format | null } | { question: ImportQuestion };

const MAX_USUAL_DURATION_MS = 12 * HOUR_MS;

/** Returns each distinct date with the cell and the line at which it first occurs. */
function listDistinctDates(rows: ParsedRow[]): [DateCandidates, string][] {
  const locations = new Map<DateCandidates, string>();
  for (const { line, start, end } of rows) {
    for (const date of [start.date, end.date]) {
      if (!date || locations.has(date.candidates)) continue;
      locations.set(date.candidates, `“${date.cell}” on line ${line}`);
    }
  }
  return [...locations];
}

function detectDateOrder(rows: ParsedRow[]): Detection<DateOrder> {
  const dates = listDistinctDates(rows);
  const findLocation = (isMatch: (candidates: DateCandidates) => boolean): string | undefined =>
    dates.find(([candidates]) => isMatch(candidates))?.[1];
  const findInvalidDate = (order: DateOrder): string | undefined =>
    findLocation((candidates) => candidates[order] === null);

  const dateOrders = DATE_ORDERS.filter((order) => !findInvalidDate(order));
  const [firstOrder] = dateOrders;
  if (!firstOrder) {
    const message = `${findInvalidDate('monthFirst')} has the day first, but ${findInvalidDate('dayFirst')} has the month first.`;
    return { question: { kind: 'dateOrder', message, dateOrders: ['dayFirst', 'monthFirst'] } };
  }
  if (dateOrders.length === 1) return { format: firstOrder };

  const ambiguousDate = findLocation((candidates) =>
    dateOrders.some((order) => candidates[order] !== candidates[firstOrder]),
  );
  if (!ambiguousDate) return { format: null };
  const message = `The date ${ambiguousDate} is ambiguous: no row shows the order of day, month and year.`;
  return { question: { kind: 'dateOrder', message, dateOrders } };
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
    const message = `The duration “${example.durationCell}” on line ${example.line} could be in hours, minutes or seconds.`;
    return { question: { kind: 'durationUnit', message } };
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
  if ('question' in order) return order;

  const headerUnit = findHeaderUnit(getCell(headers, mapping, 'duration'));
  const unit = durationUnit ? { format: durationUnit } : detectDurationUnit(headerUnit ? [] : rows);
  if ('question' in unit) return unit;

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
