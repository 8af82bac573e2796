import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import type { Activity } from './activity';
import { parseDurationInput } from './durationInput';
import type { Project } from './project';
import {
  type EntrySpan,
  type TimeEntry,
  type TimeEntryInput,
  timeEntryInputSchema,
} from './timeEntry';

const DEFAULT_DURATION_MS = HOUR_MS;
const MIN_DEFAULT_DURATION_MS = 5 * MINUTE_MS;

const durationTextSchema = z
  .string()
  .refine((text) => parseDurationInput(text) !== null, 'Enter a duration like 1h30, 90m or 1:30')
  .nullable();

const formValuesSchema = z.object({
  projectId: z.string(),
  activityId: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  pausedMs: z.number(),
  /** Null until the user types. Typed text takes precedence over `endMs`. */
  durationText: durationTextSchema,
  /** Null until the user types, so that `pausedMs` keeps its milliseconds. */
  pausedText: durationTextSchema,
  note: z.string(),
});

export type EntryFormValues = z.infer<typeof formValuesSchema>;

/** Applies the typed durations. Invalid text, and a duration of zero, leave the span unchanged. */
export function resolveEntrySpan(values: EntryFormValues): EntrySpan {
  const { startMs, durationText, pausedText } = values;
  const pausedMs = (pausedText === null ? null : parseDurationInput(pausedText)) ?? values.pausedMs;
  const durationMs = durationText === null ? null : parseDurationInput(durationText);
  return { startMs, endMs: durationMs ? startMs + pausedMs + durationMs : values.endMs, pausedMs };
}

export const entryFormSchema = formValuesSchema
  .refine(({ durationText }) => durationText === null || parseDurationInput(durationText) !== 0, {
    path: ['durationText'],
    message: 'Enter a duration above 0',
  })
  .transform((values) => {
    const { projectId, activityId, note } = values;
    return { projectId, activityId, note, ...resolveEntrySpan(values) };
  })
  .pipe(timeEntryInputSchema);

export function convertToFormValues(entry: TimeEntryInput): EntryFormValues {
  const { projectId, activityId, startMs, endMs, pausedMs, note } = entry;
  const span = { startMs, endMs, pausedMs };
  return { projectId, activityId, ...span, durationText: null, pausedText: null, note };
}

/** What the log's filters and the entry form choose from, archived records included. */
export interface EntryChoices {
  projects: Project[];
  activities: Activity[];
  latestEntry: TimeEntry | null;
}

/** The last hour, or the time since `latestEntry` ended if that is shorter. */
function getDefaultSpan(nowMs: number, latestEntry: EntrySpan | null): EntrySpan {
  const endMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  const gapMs = endMs - Math.ceil((latestEntry?.endMs ?? 0) / MINUTE_MS) * MINUTE_MS;
  const fillsGap = gapMs >= MIN_DEFAULT_DURATION_MS && gapMs < DEFAULT_DURATION_MS;
  return { startMs: endMs - (fillsGap ? gapMs : DEFAULT_DURATION_MS), endMs, pausedMs: 0 };
}

/**
 * A new entry ends now, and repeats the latest entry's project and activity unless they are
 * archived. Returns null when no project is requested or active.
 */
export function createDefaultValues(
  { projects, activities, latestEntry }: EntryChoices,
  nowMs: number,
  requestedProjectId?: string,
): EntryFormValues | null {
  const activeProjects = projects.filter(({ status }) => status === 'active');
  const project =
    projects.find(({ id }) => id === requestedProjectId) ??
    activeProjects.find(({ id }) => id === latestEntry?.projectId) ??
    activeProjects[0];
  if (!project) return null;
  const activity = activities.find(
    ({ id, archived }) => id === latestEntry?.activityId && !archived,
  );
  return convertToFormValues({
    projectId: project.id,
    activityId: activity?.id ?? '',
    ...getDefaultSpan(nowMs, latestEntry),
    note: '',
  });
}
