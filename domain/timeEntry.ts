import { z } from 'zod';

import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';

import { getDayStart, instantSchema } from './calendarDate';
import { hourlyRateMinorSchema } from './money';
import { getEffectiveRate, type Project } from './project';
import type { Settings } from './settings';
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

/** Returns an unpaused span of the same duration that starts on `date` at the same clock time. */
export function copySpanToDate(span: EntrySpan, date: string): EntrySpan {
  const start = new Date(span.startMs);
  const startMs = getDayStart(date).setHours(start.getHours(), start.getMinutes());
  return { startMs, endMs: startMs + getEntryDurationMs(span), pausedMs: 0 };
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
function refineEntrySpan(span: EntrySpan, context: z.RefinementCtx): void {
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

const entrySpanSchema = timeEntryFieldsSchema
  .pick({ startMs: true, endMs: true, pausedMs: true })
  .superRefine(refineEntrySpan);

export type SpanMessages = Partial<Record<keyof EntrySpan, string>>;

/** Returns the error message of each invalid field of `span`, or null when it is valid. */
export function findSpanMessages(span: EntrySpan): SpanMessages | null {
  const { error } = entrySpanSchema.safeParse(span);
  if (!error) return null;
  return Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

export const timeEntryInputSchema = timeEntryFieldsSchema
  .omit({ id: true, source: true, rateSnapshotMinor: true, deepWorkId: true })
  .superRefine(refineEntrySpan);

/** The fields of an entry that the user edits. */
export type TimeEntryInput = z.infer<typeof timeEntryInputSchema>;

/** A saved entry keeps its rate unless it moves to another project. */
export function selectRateSnapshot(
  savedEntry: TimeEntry | null,
  project: Project,
  settings: Pick<Settings, 'defaultHourlyRateMinor'>,
): number {
  return savedEntry?.projectId === project.id
    ? savedEntry.rateSnapshotMinor
    : getEffectiveRate(project, settings);
}
