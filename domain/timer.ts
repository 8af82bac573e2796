import { z } from 'zod';

import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { HOUR_MS } from '@/constants/time';

import { instantSchema } from './calendarDate';
import {
  type EntrySpan,
  findSpanError,
  type RunningTimer,
  timeEntryFieldsSchema,
} from './timeEntry';

export const REMINDER_HOURS = 12;

export type TimerSetup = Pick<RunningTimer, 'projectId' | 'activityId' | 'note'>;
export type TimerChanges = Pick<RunningTimer, 'startMs' | 'activityId' | 'note'>;

export const runningTimerSchema = timeEntryFieldsSchema.pick({
  id: true,
  projectId: true,
  activityId: true,
  startMs: true,
  note: true,
});

/** An unchanged start stays valid when the device's clock has been set before it. */
export function createTimerChangesSchema(
  timer: RunningTimer,
  nowMs: number,
): z.ZodType<TimerChanges, TimerChanges> {
  return z.object({
    startMs: instantSchema.refine(
      (startMs) => startMs <= nowMs || startMs === timer.startMs,
      'The start can’t be in the future',
    ),
    activityId: runningTimerSchema.shape.activityId,
    note: runningTimerSchema.shape.note,
  });
}

/** Returns zero when the device's clock is before the start. */
export function getElapsedMs(timer: RunningTimer, nowMs: number): number {
  return Math.max(0, nowMs - timer.startMs);
}

/** Returns the instant of the "Still working?" prompt. */
export function getReminderMs(timer: RunningTimer): number {
  return timer.startMs + REMINDER_HOURS * HOUR_MS;
}

/** Returns the reason why `timer` cannot become one entry that ends at `endMs`, or null. */
export function findStopError(timer: RunningTimer, endMs: number, nowMs: number): string | null {
  if (endMs > nowMs) return 'The end can’t be in the future';
  return findSpanError({ startMs: timer.startMs, endMs, pausedMs: 0 })?.message ?? null;
}

/** Divides the time from `startMs` to `endMs` into consecutive spans of at most 24 hours. */
export function splitIntoEntrySpans(startMs: number, endMs: number): EntrySpan[] {
  const spans: EntrySpan[] = [];
  for (let spanStartMs = startMs; spanStartMs < endMs; spanStartMs += MAX_ENTRY_SPAN_MS) {
    const spanEndMs = Math.min(spanStartMs + MAX_ENTRY_SPAN_MS, endMs);
    spans.push({ startMs: spanStartMs, endMs: spanEndMs, pausedMs: 0 });
  }
  return spans;
}
