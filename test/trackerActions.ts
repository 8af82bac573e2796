import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { advanceClock, setClock } from './clock';
import { renderApp } from './renderApp';
import {
  parseTimeOfDay,
  startTestSession,
  startTestTimer,
  TRACKER_OPTIONS,
} from './trackerFixtures';
import { flushUpdates, pressButton, runTimers } from './userActions';

type RenderOptions = Parameters<typeof renderApp>[0];

/** Launches the app at 9:00 with the tracker fixtures. */
export function renderTrackerApp(options: RenderOptions = {}) {
  setClock(parseTimeOfDay('09:00'));
  return renderApp({
    ...options,
    records: { ...TRACKER_OPTIONS.records, ...options.records },
    settings: { ...TRACKER_OPTIONS.settings, ...options.settings },
  });
}

export function renderWithTimer(options: RenderOptions = {}) {
  return renderTrackerApp({ ...options, prepare: (context) => startTestTimer(context) });
}

/** The launch opens the Deep Work screen of the session. */
export function renderWithSession(options: RenderOptions = {}) {
  return renderTrackerApp({ ...options, prepare: (context) => startTestSession(context) });
}

/** Simulates time in the foreground, but runs only the timers of the last second. */
export async function elapseMinutes(minuteCount: number) {
  advanceClock(minuteCount * MINUTE_MS - SECOND_MS);
  await runTimers(SECOND_MS);
  await flushUpdates();
}

export async function openTrackerSheet(menuItem: 'Start timer' | 'Deep Work') {
  await pressButton('Add');
  await pressButton(menuItem);
}
