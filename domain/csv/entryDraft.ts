import { type EntrySpan, findSpanError, timeEntryFieldsSchema } from '../timeEntry';
import { validateInput, ValidationError } from '../validation';
import { createCellError } from './cellText';
import type { DateOrder } from './dateCell';
import { type DurationUnit, parseDuration } from '../durationText';
import type { FileConventions } from './fileConventions';
import type { ParsedDate, ParsedRow, RowDetails } from './rowParser';
import { getInstant } from './timeCell';
import { resolveTimedSpan } from './timedSpan';

/** A valid entry whose project and activity are still names. */
export interface EntryDraft extends RowDetails, EntrySpan {
  /** True when the row has only a duration, so that the importer chose its times. */
  hasAssignedTimes?: boolean;
}

/** A valid row with a date and a length, but no time of day. */
export interface UntimedDraft extends RowDetails {
  date: string;
  /** The duration plus the paused time. */
  spanMs: number;
  pausedMs: number;
}

const ORDER_EXPECTATIONS: Record<DateOrder, string> = {
  dayFirst: 'a valid date with the day first',
  monthFirst: 'a valid date with the month first',
  yearFirst: 'a valid date with the year first',
};

/** "5,400" seconds can be 5.4 or 5400. As hours, only the first could be an entry. */
const DECIMAL_OR_GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;

const instantsSchema = timeEntryFieldsSchema.pick({ startMs: true, endMs: true });

function assertValidSpan(span: EntrySpan): void {
  if (span.endMs === span.startMs) throw new ValidationError('The duration is zero');
  const error = findSpanError(span);
  if (error) throw new ValidationError(error.message);
}

/** Throws a ValidationError when `span` is not valid for an entry. */
export function createDraft(details: RowDetails, span: EntrySpan): EntryDraft {
  assertValidSpan(span);
  const { startMs, endMs } = validateInput(instantsSchema, span);
  const { line, projectName, activityName, note } = details;
  return { line, projectName, activityName, note, startMs, endMs, pausedMs: span.pausedMs };
}

function selectDate({ cell, candidates }: ParsedDate, dateOrder: DateOrder): string {
  const date = candidates[dateOrder];
  if (date === null) throw createCellError(cell, ORDER_EXPECTATIONS[dateOrder]);
  return date;
}

function requireDuration(cell: string, unit: DurationUnit): number {
  const durationMs = parseDuration(cell, unit);
  if (durationMs === null) throw createCellError(cell, 'a duration such as 1:30 or 1.5');
  return durationMs;
}

function describeMissingTime({ start, end }: ParsedRow): string {
  if (start.time) return 'There is no end time and no duration';
  return end.time ? 'There is no start time and no duration' : 'There is no duration';
}

function getRowDurationMs(row: ParsedRow, unit: DurationUnit): number {
  const { durationCell } = row;
  if (!durationCell) throw new ValidationError(describeMissingTime(row));
  if (unit !== 'hours' && DECIMAL_OR_GROUPED.test(durationCell)) {
    throw createCellError(durationCell, 'a clear number. Write it without a thousands separator');
  }
  return requireDuration(durationCell, unit);
}

/** Determines when `row` started and ended, or throws a ValidationError with the reason. */
export function resolveRow(
  row: ParsedRow,
  conventions: FileConventions,
): EntryDraft | UntimedDraft {
  const { start, end, durationCell, pausedCell } = row;
  const { dateOrder, durationUnit, pausedUnit, hasStartTimes, hasRunningTimers } = conventions;
  if (!start.date) throw new ValidationError('There is no date');
  const date = selectDate(start.date, dateOrder);
  const endDate = end.date ? selectDate(end.date, dateOrder) : date;
  const pausedMs = pausedCell ? requireDuration(pausedCell, pausedUnit) : 0;

  if (start.time && end.time) {
    const span = resolveTimedSpan({
      startDate: date,
      startTime: start.time,
      endDate: end.date && endDate,
      endTime: end.time,
      pausedMs,
      getStatedDurationMs: () => parseDuration(durationCell, durationUnit),
    });
    return createDraft(row, span);
  }
  if (start.time && hasRunningTimers) {
    throw new ValidationError('There is no stop time. The timer was still running');
  }
  const spanMs = getRowDurationMs(row, durationUnit) + pausedMs;
  if (start.time && hasStartTimes) {
    const startMs = getInstant(date, start.time);
    return createDraft(row, { startMs, endMs: startMs + spanMs, pausedMs });
  }
  if (end.time) {
    const endMs = getInstant(endDate, end.time);
    return createDraft(row, { startMs: endMs - spanMs, endMs, pausedMs });
  }
  assertValidSpan({ startMs: 0, endMs: spanMs, pausedMs });
  return { ...row, date, spanMs, pausedMs };
}
