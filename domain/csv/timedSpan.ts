import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { addCalendarDays } from '../calendarDate';
import { type EntrySpan, getEntryDurationMs } from '../timeEntry';
import { ValidationError } from '../validation';
import { type ClockTime, getInstant } from './timeCell';

interface TimedRow {
  startDate: string;
  startTime: ClockTime;
  endDate: string | null;
  endTime: ClockTime;
  pausedMs: number;
  /** Parses the duration cell, which few rows need. Returns null when it is empty or invalid. */
  getStatedDurationMs: () => number | null;
}

const HALF_DAY_MS = 12 * HOUR_MS;

function matchesStatedDuration(row: TimedRow, durationMs: number): boolean {
  const statedMs = row.getStatedDurationMs();
  return statedMs !== null && Math.abs(durationMs - statedMs) <= MINUTE_MS;
}

/** Returns two instants for a local time in the hour that repeats when the clocks go back. */
function listInstants(date: string, time: ClockTime): [number, ...number[]] {
  const instantMs = getInstant(date, time);
  const laterMs = instantMs + HOUR_MS;
  const isRepeated =
    time.utcOffsetMs === null && new Date(laterMs).getHours() === new Date(instantMs).getHours();
  return isRepeated ? [instantMs, laterMs] : [instantMs];
}

/** The stated duration selects between the instants of a repeated time. The default is the first. */
function selectSpan(row: TimedRow, endDate: string): EntrySpan {
  const { pausedMs } = row;
  const startsMs = listInstants(row.startDate, row.startTime);
  const endsMs = listInstants(endDate, row.endTime);
  const firstSpan = { startMs: startsMs[0], endMs: endsMs[0], pausedMs };
  if (startsMs.length === 1 && endsMs.length === 1) return firstSpan;

  const matchingSpan = startsMs
    .flatMap((startMs) => endsMs.map((endMs) => ({ startMs, endMs, pausedMs })))
    .find((span) => matchesStatedDuration(row, getEntryDurationMs(span)));
  return matchingSpan ?? firstSpan;
}

/** Without `row.endDate`, an end time before the start time is on the next day. */
export function resolveTimedSpan(row: TimedRow): EntrySpan {
  const span = selectSpan(row, row.endDate ?? row.startDate);
  // On the day of a clock change, the instants and the clock readings can be in different orders.
  const endsBeforeStart =
    span.endMs < span.startMs && row.endTime.timeOfDayMs < row.startTime.timeOfDayMs;
  if (row.endDate !== null || !endsBeforeStart) return span;

  const overnightSpan = selectSpan(row, addCalendarDays(row.startDate, 1));
  if (matchesStatedDuration(row, getEntryDurationMs(overnightSpan) - HALF_DAY_MS)) {
    throw new ValidationError('The times don’t match the duration. Add AM or PM');
  }
  return overnightSpan;
}
