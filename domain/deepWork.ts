import { z } from 'zod';

import { MAX_PLANNED_MINUTES, MIN_PLANNED_MINUTES } from '@/constants/limits';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { instantSchema } from './calendarDate';

export const DEFAULT_PLANNED_MINUTES = 50;
export const EXTENSION_MINUTES = 10;

const MIN_FOCUSED_MS = MINUTE_MS;
/** Counted from the session's start, which keeps the span of its entry under 24 hours. */
const PAUSE_TIMEOUT_MS = 12 * HOUR_MS;

const DURATION_MESSAGE = `Choose ${MIN_PLANNED_MINUTES} to ${MAX_PLANNED_MINUTES} minutes`;

export const deepWorkSessionSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid('Choose a project'),
  activityId: z.uuid('Choose an activity'),
  plannedMinutes: z
    .int()
    .min(MIN_PLANNED_MINUTES, DURATION_MESSAGE)
    .max(MAX_PLANNED_MINUTES, DURATION_MESSAGE),
  startedAtMs: instantSchema,
  /** Total of the closed pauses. The open pause is added on resume. */
  pausedMs: z.int().nonnegative(),
  /** Start of the open pause. Non-null exactly while the state is `paused`. */
  pausedAtMs: instantSchema.nullable(),
  state: z.enum(['running', 'paused', 'completed', 'ended_early']),
  blockingRequested: z.boolean(),
  blockingApplied: z.boolean(),
});

export type DeepWorkSession = z.infer<typeof deepWorkSessionSchema>;

export type SessionSetup = Pick<
  DeepWorkSession,
  'projectId' | 'activityId' | 'plannedMinutes' | 'blockingRequested'
>;

export function isSessionLive({ state }: DeepWorkSession): boolean {
  return state === 'running' || state === 'paused';
}

export function getPlannedMs(session: DeepWorkSession): number {
  return session.plannedMinutes * MINUTE_MS;
}

/** An open pause does not move the planned end until the session resumes. */
export function getPlannedEndMs(session: DeepWorkSession): number {
  return session.startedAtMs + getPlannedMs(session) + session.pausedMs;
}

/** Returns the focused time of a live session, between zero and the planned duration. */
export function getFocusedMs(session: DeepWorkSession, nowMs: number): number {
  const focusedMs = (session.pausedAtMs ?? nowMs) - session.startedAtMs - session.pausedMs;
  return Math.min(Math.max(0, focusedMs), getPlannedMs(session));
}

export function getRemainingMs(session: DeepWorkSession, nowMs: number): number {
  return getPlannedMs(session) - getFocusedMs(session, nowMs);
}

/** Returns the instant from which a live session can only end. */
export function getExpiryMs(session: DeepWorkSession): number {
  return session.state === 'paused'
    ? session.startedAtMs + PAUSE_TIMEOUT_MS
    : getPlannedEndMs(session);
}

export function isSessionExpired(session: DeepWorkSession, nowMs: number): boolean {
  return nowMs >= getExpiryMs(session);
}

export function isShieldRequired(session: DeepWorkSession, nowMs: number): boolean {
  return session.blockingRequested && nowMs < getPlannedEndMs(session);
}

export function canExtendSession(session: DeepWorkSession): boolean {
  return session.plannedMinutes < MAX_PLANNED_MINUTES;
}

export function applyPause(session: DeepWorkSession, nowMs: number): DeepWorkSession {
  // If the device's clock was set back, the pause must still start inside the session.
  const pausedAtMs = session.pausedAtMs ?? Math.max(nowMs, session.startedAtMs + session.pausedMs);
  return { ...session, state: 'paused', pausedAtMs };
}

export function applyResume(session: DeepWorkSession, nowMs: number): DeepWorkSession {
  // The difference is negative when the device's clock was set back during the pause.
  const openPauseMs = Math.max(0, nowMs - (session.pausedAtMs ?? nowMs));
  const pausedMs = session.pausedMs + openPauseMs;
  return { ...session, state: 'running', pausedAtMs: null, pausedMs };
}

export function applyExtension(session: DeepWorkSession): DeepWorkSession {
  const plannedMinutes = Math.min(session.plannedMinutes + EXTENSION_MINUTES, MAX_PLANNED_MINUTES);
  return { ...session, plannedMinutes };
}

/** Returns the result of ending a live session at `nowMs`, or null if it is too short to save. */
export function findSessionEnd(
  session: DeepWorkSession,
  nowMs: number,
): { state: 'completed' | 'ended_early'; endMs: number } | null {
  const focusedMs = getFocusedMs(session, nowMs);
  if (focusedMs < MIN_FOCUSED_MS) return null;
  return {
    state: focusedMs === getPlannedMs(session) ? 'completed' : 'ended_early',
    endMs: session.startedAtMs + session.pausedMs + focusedMs,
  };
}
