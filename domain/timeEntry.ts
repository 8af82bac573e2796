import { z } from 'zod';

import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';

import { instantSchema } from './calendarDate';
import { hourlyRateMinorSchema } from './money';
import { noteSchema } from './text';
import { calculateTimeCost } from './timeCost';

export interface EntrySpan {
  startMs: number;
  endMs: number;
  pausedMs: number;
}

export function getEntryDurationMs({ startMs, endMs, pausedMs }: EntrySpan): number {
  return endMs - startMs - pausedMs;
}

export function getEntryCostMinor(entry: EntrySpan & { rateSnapshotMinor: number }): number {
  return calculateTimeCost(getEntryDurationMs(entry), entry.rateSnapshotMinor);
}

/** Returns the rule that `span` breaks and the field at fault, or null when it is valid. */
export function findSpanError(span: EntrySpan): { field: keyof EntrySpan; message: string } | null {
  if (span.endMs <= span.startMs) {
    return { field: 'endMs', message: 'The end must be after the start' };
  }
  if (span.endMs - span.startMs > MAX_ENTRY_SPAN_MS) {
    return { field: 'endMs', message: 'An entry can last at most 24 hours' };
  }
  if (getEntryDurationMs(span) <= 0) {
    return { field: 'pausedMs', message: 'Paused time must be shorter than the entry' };
  }
  return null;
}

/** Zod refinement for any object with an entry's span fields. */
export function refineEntrySpan(span: EntrySpan, context: z.RefinementCtx): void {
  const error = findSpanError(span);
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
}

export const timeEntryFieldsSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid('Choose a project'),
  activityId: z.uuid('Choose an activity'),
  startMs: instantSchema,
  endMs: instantSchema,
  pausedMs: z.int().nonnegative(),
  source: z.enum(['timer', 'manual', 'deepwork']),
  rateSnapshotMinor: hourlyRateMinorSchema,
  note: noteSchema,
  deepWorkId: z.uuid().nullable(),
});

export const timeEntrySchema = timeEntryFieldsSchema.superRefine(refineEntrySpan);

/** A completed entry. */
export type TimeEntry = z.infer<typeof timeEntrySchema>;

/** The one entry that has no end yet. It takes its rate when it stops. */
export type RunningTimer = Pick<TimeEntry, 'id' | 'projectId' | 'activityId' | 'startMs' | 'note'>;
