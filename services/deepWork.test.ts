import { MINUTE_MS } from '@/constants/time';
import { setClock, setTimeZone } from '@/test/clock';
import { createTestContext, type TestContext } from '@/test/testContext';
import {
  advanceMinutes,
  parseTimeOfDay,
  readEntries,
  readSession,
  startTestSession,
  startTestTimer,
  TRACKER_OPTIONS,
} from '@/test/trackerFixtures';

import {
  discardSession,
  endSession,
  extendSession,
  pauseSession,
  resumeSession,
  saveSessionNote,
} from './deepWork';
import { reconcileTracker } from './reconcileTracker';

let context: TestContext;

beforeEach(async () => {
  setClock(parseTimeOfDay('09:00'));
  context = await createTestContext(TRACKER_OPTIONS);
});

async function startAndPauseSession(focusedMinutes: number) {
  const sessionId = await startTestSession(context);
  advanceMinutes(focusedMinutes);
  await pauseSession(context, sessionId);
  return sessionId;
}

test.each([4, 241])('startSession rejects %d planned minutes', async (plannedMinutes) => {
  await expect(startTestSession(context, { plannedMinutes })).rejects.toThrow(
    'Choose 5 to 240 minutes',
  );
});

test('startSession rejects while a timer is running', async () => {
  await startTestTimer(context);

  await expect(startTestSession(context)).rejects.toThrow('Stop the running timer or session');
});

test('the entry keeps the real start and end with the paused time', async () => {
  const sessionId = await startAndPauseSession(10);
  advanceMinutes(5);
  await resumeSession(context, sessionId);
  advanceMinutes(15);

  await endSession(context, sessionId);

  expect(await readEntries(context)).toMatchObject([
    {
      source: 'deepwork',
      deepWorkId: sessionId,
      startMs: parseTimeOfDay('09:00'),
      endMs: parseTimeOfDay('09:30'),
      pausedMs: 5 * MINUTE_MS,
    },
  ]);
});

test('the entry takes the rate in effect when the session ends', async () => {
  const sessionId = await startTestSession(context);
  await context.settingsStore.updateSettings({ defaultHourlyRateMinor: 9000 });
  advanceMinutes(10);

  await endSession(context, sessionId);

  expect(await readEntries(context)).toMatchObject([{ rateSnapshotMinor: 9000 }]);
});

test('a session that is ended while paused ends at the start of the pause', async () => {
  const sessionId = await startAndPauseSession(10);
  advanceMinutes(90);

  await endSession(context, sessionId);

  expect(await readEntries(context)).toMatchObject([
    { endMs: parseTimeOfDay('09:10'), pausedMs: 0 },
  ]);
});

test('endSession leaves a session with under a minute of focus running', async () => {
  const sessionId = await startTestSession(context);
  advanceMinutes(0.5);

  expect(await endSession(context, sessionId)).toBe('tooShort');
  expect(await readSession(context, sessionId)).toMatchObject({ state: 'running' });
});

test('endSession writes one entry for two concurrent calls', async () => {
  const sessionId = await startTestSession(context);
  advanceMinutes(10);

  await Promise.all([endSession(context, sessionId), endSession(context, sessionId)]);

  expect(await readEntries(context)).toHaveLength(1);
});

test.each([
  ['pauseSession', pauseSession],
  ['extendSession', extendSession],
  ['endSession', endSession],
  ['reconcileTracker', reconcileTracker],
])('%s completes a session past its planned end at that end', async (_name, runService) => {
  const sessionId = await startTestSession(context);
  setClock(parseTimeOfDay('12:00'));

  await runService(context, sessionId);

  expect(await readSession(context, sessionId)).toMatchObject({ state: 'completed' });
  expect(await readEntries(context)).toMatchObject([{ endMs: parseTimeOfDay('09:50') }]);
});

test.each([
  ['resumeSession', resumeSession],
  ['reconcileTracker', reconcileTracker],
])('%s ends a session that is paused 12 hours after its start', async (_name, runService) => {
  const sessionId = await startAndPauseSession(10);
  setClock(parseTimeOfDay('21:00'));

  await runService(context, sessionId);

  expect(await readSession(context, sessionId)).toMatchObject({ state: 'ended_early' });
  expect(await readEntries(context)).toMatchObject([{ endMs: parseTimeOfDay('09:10') }]);
});

test('a session that runs through a clock change lasts its planned minutes', async () => {
  setTimeZone('Europe/Berlin');
  setClock(Date.parse('2026-10-25T02:40+02:00'));
  await startTestSession(context);
  advanceMinutes(180);

  await reconcileTracker(context);

  expect(await readEntries(context)).toMatchObject([
    { endMs: Date.parse('2026-10-25T02:30+01:00') },
  ]);
});

test('a paused session can resume until 12 hours after its start', async () => {
  const sessionId = await startAndPauseSession(10);
  setClock(parseTimeOfDay('20:59'));

  await resumeSession(context, sessionId);

  expect(await readSession(context, sessionId)).toMatchObject({ state: 'running' });
});

test('an expired pause with under a minute of focus is neither resumed nor discarded', async () => {
  const sessionId = await startAndPauseSession(0.5);
  setClock(parseTimeOfDay('21:00'));

  await resumeSession(context, sessionId);

  expect(await readSession(context, sessionId)).toMatchObject({ state: 'paused' });
});

test('discardSession leaves no session or entry', async () => {
  const sessionId = await startAndPauseSession(10);

  await discardSession(context, sessionId);

  expect(await readSession(context, sessionId)).toBeNull();
  expect(await readEntries(context)).toEqual([]);
});

test('discardSession keeps a session that has already ended', async () => {
  const sessionId = await startAndPauseSession(10);
  await endSession(context, sessionId);

  await discardSession(context, sessionId);

  expect(await readEntries(context)).toMatchObject([{ deepWorkId: sessionId }]);
});

test('saveSessionNote stores the trimmed note on the entry', async () => {
  const sessionId = await startAndPauseSession(10);
  await endSession(context, sessionId);

  await saveSessionNote(context, sessionId, ' Offline tiles ');

  expect(await readEntries(context)).toMatchObject([{ note: 'Offline tiles' }]);
});
