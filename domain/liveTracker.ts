import { z } from 'zod';

import type { Activity } from './activity';
import { type DeepWorkSession, deepWorkSessionSchema, getFocusedMs } from './deepWork';
import type { Project } from './project';
import { noteSchema } from './text';
import type { RunningTimer } from './timeEntry';
import { getElapsedMs } from './timer';

/** What a timer or a session records time for. */
export interface TrackerSubject {
  project: Project;
  activity: Activity;
}

export interface LiveTimer extends TrackerSubject {
  kind: 'timer';
  timer: RunningTimer;
}

interface LiveSession extends TrackerSubject {
  kind: 'deepWork';
  session: DeepWorkSession;
}

export type LiveTracker = LiveTimer | LiveSession;

/** The fields of the form that starts either kind of tracker. */
export const trackerSetupSchema = deepWorkSessionSchema
  .pick({ projectId: true, activityId: true, plannedMinutes: true, blockingRequested: true })
  .extend({ mode: z.enum(['timer', 'deepWork']), note: noteSchema });

export type TrackerSetup = z.infer<typeof trackerSetupSchema>;

/** Returns the duration that stopping `tracker` at `nowMs` would record. */
export function getTrackedMs(tracker: LiveTracker, nowMs: number): number {
  return tracker.kind === 'timer'
    ? getElapsedMs(tracker.timer, nowMs)
    : getFocusedMs(tracker.session, nowMs);
}

/** Returns the instant from which the tracked duration is counted. */
export function getClockOriginMs(tracker: LiveTracker): number {
  return tracker.kind === 'timer'
    ? tracker.timer.startMs
    : tracker.session.startedAtMs + tracker.session.pausedMs;
}
