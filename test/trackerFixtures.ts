import { MINUTE_MS } from '@/constants/time';
import { findSession } from '@/database/deepWorkSessions';
import { findLiveTracker } from '@/database/liveTracker';
import { TIME_ENTRY_COLUMNS } from '@/database/timeEntries';
import type { SessionSetup } from '@/domain/deepWork';
import type { TimeEntry } from '@/domain/timeEntry';
import type { TimerSetup } from '@/domain/timer';
import { startSession } from '@/services/deepWork';
import { startTimer } from '@/services/timer';

import { buildActivity, buildProject } from './builders';
import { advanceClock } from './clock';
import type { TestContext, TestContextOptions } from './testContext';

export const INKWELL = buildProject({ name: 'Inkwell' });
export const TRAILMARK = buildProject({ name: 'Trailmark', hourlyRateMinor: 8000 });
export const CODING = buildActivity({ name: 'Coding' });
export const DESIGN = buildActivity({ name: 'Design' });
export const SELECTION_TOKEN = 'saved-selection';

/** Two projects, two activities, a default rate of 60.00, and authorized blocking. */
export const TRACKER_OPTIONS = {
  records: { projects: [INKWELL, TRAILMARK], activities: [CODING, DESIGN] },
  settings: {
    defaultHourlyRateMinor: 6000,
    blockingAuthorized: true,
    distractionSelection: SELECTION_TOKEN,
  },
} satisfies TestContextOptions;

const DEFAULT_SUBJECT = { projectId: INKWELL.id, activityId: CODING.id };

/** Defaults to Inkwell and Coding. */
export function startTestTimer(context: TestContext, overrides: Partial<TimerSetup> = {}) {
  return startTimer(context, { ...DEFAULT_SUBJECT, note: '', ...overrides });
}

/** Defaults to 50 minutes of Inkwell and Coding with blocking. */
export function startTestSession(context: TestContext, overrides: Partial<SessionSetup> = {}) {
  const defaults = { ...DEFAULT_SUBJECT, plannedMinutes: 50, blockingRequested: true };
  return startSession(context, { ...defaults, ...overrides });
}

export function advanceMinutes(minuteCount: number) {
  advanceClock(minuteCount * MINUTE_MS);
}

/** Returns the instant of a local time such as "09:30" on the tests' default date. */
export function parseTimeOfDay(time: string) {
  return new Date(`2027-01-21T${time}`).getTime();
}

export function readLiveTracker(context: TestContext) {
  return context.database.read(findLiveTracker);
}

export function readSession(context: TestContext, sessionId: string) {
  return context.database.read((reader) => findSession(reader, sessionId));
}

/** Returns the completed entries, oldest first. */
export function readEntries(context: TestContext) {
  return context.database.read((reader) =>
    reader.getAll<TimeEntry>(
      `SELECT ${TIME_ENTRY_COLUMNS} FROM completed_time_entries AS entry ORDER BY start_ms`,
    ),
  );
}

/** Returns the state that a tracker keeps outside the app. */
export function getDeviceState({ blocker, notifier }: TestContext) {
  return {
    isShielded: blocker.isShielded,
    shieldEndMs: blocker.scheduledEndMs,
    alerts: [...notifier.scheduledAlerts.values()].map(({ kind, atMs }) => ({ kind, atMs })),
  };
}

export const CLEARED_DEVICE_STATE = { isShielded: false, shieldEndMs: null, alerts: [] };
