import { HOUR_MS } from '@/constants/time';
import { updateProject } from '@/database/projects';
import { advanceClock, setClock } from '@/test/clock';
import { createTestContext, type TestContext } from '@/test/testContext';
import {
  advanceMinutes,
  CODING,
  DESIGN,
  getDeviceState,
  INKWELL,
  parseTimeOfDay,
  readEntries,
  readLiveTracker,
  startTestSession,
  startTestTimer,
  TRACKER_OPTIONS,
  TRAILMARK,
} from '@/test/trackerFixtures';

import { discardTimer, editTimer, stopAndSplitTimer, stopTimer } from './timer';

const START_MS = parseTimeOfDay('09:00');
const UNCHANGED_FIELDS = { startMs: START_MS, activityId: CODING.id, note: '' };

let context: TestContext;

beforeEach(async () => {
  setClock(START_MS);
  context = await createTestContext(TRACKER_OPTIONS);
});

describe('startTimer', () => {
  test('schedules the reminder for 12 hours after the start', async () => {
    await startTestTimer(context);

    expect(getDeviceState(context).alerts).toEqual([
      { kind: 'stillWorking', atMs: parseTimeOfDay('21:00') },
    ]);
  });

  test('rejects while a session is live', async () => {
    await startTestSession(context);

    await expect(startTestTimer(context)).rejects.toThrow(
      'Stop the running timer or session first',
    );
  });

  test('accepts one of two concurrent calls', async () => {
    const results = await Promise.allSettled([startTestTimer(context), startTestTimer(context)]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('rejects an archived project', async () => {
    await context.database.write((writer) =>
      updateProject(writer, { ...INKWELL, status: 'archived' }),
    );

    await expect(startTestTimer(context)).rejects.toThrow('Restore this project');
  });

  test('succeeds when the notifier fails', async () => {
    context.notifier.shouldFail = true;

    await startTestTimer(context);

    expect(await readLiveTracker(context)).toMatchObject({ kind: 'timer' });
  });

  test('succeeds when the pointer cannot be stored', async () => {
    context.keyValueStore.shouldFailWrites = true;

    await startTestTimer(context);

    expect(await readLiveTracker(context)).toMatchObject({ kind: 'timer' });
  });
});

describe('stopTimer', () => {
  test('writes one entry from the start until now', async () => {
    const timerId = await startTestTimer(context, { note: 'Tables' });
    advanceMinutes(90);

    await stopTimer(context, timerId);

    expect(await readEntries(context)).toMatchObject([
      { source: 'timer', startMs: START_MS, endMs: parseTimeOfDay('10:30'), note: 'Tables' },
    ]);
  });

  test('takes the rate in effect when the timer stops', async () => {
    const timerId = await startTestTimer(context);
    await context.settingsStore.updateSettings({ defaultHourlyRateMinor: 9000 });
    advanceMinutes(10);

    await stopTimer(context, timerId);

    expect(await readEntries(context)).toMatchObject([{ rateSnapshotMinor: 9000 }]);
  });

  test('prefers the project’s rate to the default', async () => {
    const timerId = await startTestTimer(context, { projectId: TRAILMARK.id });
    advanceMinutes(10);

    await stopTimer(context, timerId);

    expect(await readEntries(context)).toMatchObject([{ rateSnapshotMinor: 8000 }]);
  });

  test('cancels the reminder', async () => {
    const timerId = await startTestTimer(context);
    advanceMinutes(10);

    await stopTimer(context, timerId);

    expect(getDeviceState(context).alerts).toEqual([]);
  });

  test('writes one entry for two concurrent calls', async () => {
    const timerId = await startTestTimer(context);
    advanceMinutes(10);

    await Promise.all([stopTimer(context, timerId), stopTimer(context, timerId)]);

    expect(await readEntries(context)).toHaveLength(1);
  });

  test('accepts exactly 24 hours', async () => {
    const timerId = await startTestTimer(context);
    advanceClock(24 * HOUR_MS);

    await stopTimer(context, timerId);

    expect(await readEntries(context)).toMatchObject([{ endMs: START_MS + 24 * HOUR_MS }]);
  });

  test.each([
    ['over 24 hours', 24 * HOUR_MS + 1, 'An entry can last at most 24 hours'],
    ['before the start', -HOUR_MS, 'The end must be after the start'],
    ['in the future', 31 * HOUR_MS, 'The end can’t be in the future'],
  ])('rejects an end %s and keeps the timer', async (_title, endOffsetMs, expectedMessage) => {
    const timerId = await startTestTimer(context);
    advanceClock(30 * HOUR_MS);

    const result = stopTimer(context, timerId, START_MS + endOffsetMs);

    await expect(result).rejects.toThrow(expectedMessage);
    expect(await readLiveTracker(context)).toMatchObject({ timer: { id: timerId } });
  });

  test('keeps the timer when the entry cannot be inserted', async () => {
    const timerId = await startTestTimer(context);
    advanceMinutes(10);
    context.databaseDriver.shouldFail = (sql) => sql.startsWith('INSERT');

    await expect(stopTimer(context, timerId)).rejects.toThrow('Injected failure');

    expect(await readLiveTracker(context)).toMatchObject({ timer: { id: timerId } });
  });
});

describe('stopAndSplitTimer', () => {
  test('saves 63 hours as consecutive entries of 24, 24 and 15 hours', async () => {
    const timerId = await startTestTimer(context);
    advanceClock(63 * HOUR_MS);

    await stopAndSplitTimer(context, timerId, Date.now());

    expect(await readEntries(context)).toMatchObject([
      { startMs: START_MS, endMs: START_MS + 24 * HOUR_MS },
      { startMs: START_MS + 24 * HOUR_MS, endMs: START_MS + 48 * HOUR_MS },
      { startMs: START_MS + 48 * HOUR_MS, endMs: START_MS + 63 * HOUR_MS },
    ]);
  });

  test('rejects an end before the start', async () => {
    const timerId = await startTestTimer(context);

    await expect(stopAndSplitTimer(context, timerId, START_MS - 1)).rejects.toThrow('no time');
  });
});

describe('editTimer', () => {
  test('stores the start, activity and note', async () => {
    const timerId = await startTestTimer(context);
    const changes = { startMs: parseTimeOfDay('08:00'), activityId: DESIGN.id, note: 'Icons' };

    await editTimer(context, timerId, changes);

    expect(await readLiveTracker(context)).toMatchObject({ timer: changes });
  });

  test('reschedules the reminder for the new start', async () => {
    const timerId = await startTestTimer(context);

    await editTimer(context, timerId, { ...UNCHANGED_FIELDS, startMs: parseTimeOfDay('08:00') });

    expect(getDeviceState(context).alerts).toMatchObject([{ atMs: parseTimeOfDay('20:00') }]);
  });

  test('cancels the reminder when the new start is over 12 hours ago', async () => {
    const timerId = await startTestTimer(context);

    await editTimer(context, timerId, { ...UNCHANGED_FIELDS, startMs: START_MS - 13 * HOUR_MS });

    expect(getDeviceState(context).alerts).toEqual([]);
  });

  test('rejects a start in the future', async () => {
    const timerId = await startTestTimer(context);

    const result = editTimer(context, timerId, { ...UNCHANGED_FIELDS, startMs: START_MS + 1 });

    await expect(result).rejects.toThrow('The start can’t be in the future');
  });

  test('accepts an unchanged start after the clock is set before it', async () => {
    const timerId = await startTestTimer(context);
    advanceMinutes(-60);

    await editTimer(context, timerId, { ...UNCHANGED_FIELDS, note: 'Icons' });

    expect(await readLiveTracker(context)).toMatchObject({ timer: { note: 'Icons' } });
  });
});

describe('discardTimer', () => {
  test('leaves no timer, entry or reminder', async () => {
    const timerId = await startTestTimer(context);
    advanceMinutes(10);

    await discardTimer(context, timerId);

    expect(await readLiveTracker(context)).toBeNull();
    expect(await readEntries(context)).toEqual([]);
    expect(getDeviceState(context).alerts).toEqual([]);
  });

  test('keeps the entry of a timer that has already stopped', async () => {
    const timerId = await startTestTimer(context);
    advanceMinutes(10);
    await stopTimer(context, timerId);

    await discardTimer(context, timerId);

    expect(await readEntries(context)).toHaveLength(1);
  });
});
