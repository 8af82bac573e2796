import { MINUTE_MS } from '@/constants/time';
import { buildActivity, buildProject, buildSession } from '@/test/builders';

import {
  applyExtension,
  applyPause,
  applyResume,
  findSessionEnd,
  getPlannedEndMs,
  getRemainingMs,
} from './deepWork';

const START_MS = Date.UTC(2027, 0, 21, 9);
const session = buildSession(buildProject(), buildActivity(), { startedAtMs: START_MS });

function getInstant(minutesAfterStart: number) {
  return START_MS + minutesAfterStart * MINUTE_MS;
}

test('an open pause does not move the planned end', () => {
  expect(getPlannedEndMs(applyPause(session, getInstant(10)))).toBe(getInstant(50));
});

test('resuming moves the planned end by the length of the pause', () => {
  const resumedSession = applyResume(applyPause(session, getInstant(10)), getInstant(15));

  expect(getPlannedEndMs(resumedSession)).toBe(getInstant(55));
});

test('the remaining time does not change during a pause', () => {
  expect(getRemainingMs(applyPause(session, getInstant(10)), getInstant(300))).toBe(40 * MINUTE_MS);
});

test('a repeated pause keeps the start of the first', () => {
  const pausedSession = applyPause(session, getInstant(10));

  expect(applyPause(pausedSession, getInstant(12))).toEqual(pausedSession);
});

test('resuming a running session changes nothing', () => {
  expect(applyResume(session, getInstant(10))).toEqual(session);
});

test('the remaining time is the planned duration while the clock is before the start', () => {
  expect(getRemainingMs(session, getInstant(-30))).toBe(50 * MINUTE_MS);
});

test('a clock that is set back during a pause adds no negative paused time', () => {
  expect(applyResume(applyPause(session, getInstant(10)), getInstant(5)).pausedMs).toBe(0);
});

test.each([
  [50, 60],
  [235, 240],
  [240, 240],
])('extending %d planned minutes gives %d', (plannedMinutes, expectedMinutes) => {
  expect(applyExtension({ ...session, plannedMinutes }).plannedMinutes).toBe(expectedMinutes);
});

test('a session with under one minute of focus is too short to save', () => {
  expect(findSessionEnd(session, getInstant(1) - 1)).toBeNull();
});

test('a session with one minute of focus can end early', () => {
  expect(findSessionEnd(session, getInstant(1))).toEqual({
    state: 'ended_early',
    endMs: getInstant(1),
  });
});
