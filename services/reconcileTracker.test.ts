import { setClock } from '@/test/clock';
import { createTestContext, type TestContext } from '@/test/testContext';
import {
  advanceMinutes,
  CLEARED_DEVICE_STATE,
  getDeviceState,
  parseTimeOfDay,
  readEntries,
  readSession,
  startTestSession,
  TRACKER_OPTIONS,
} from '@/test/trackerFixtures';

import { discardSession, endSession, extendSession, pauseSession, resumeSession } from './deepWork';
import { reconcileTracker } from './reconcileTracker';

const UNBLOCKED_SESSION = { state: 'running', blockingRequested: true, blockingApplied: false };

let context: TestContext;

beforeEach(async () => {
  setClock(parseTimeOfDay('09:00'));
  context = await createTestContext(TRACKER_OPTIONS);
});

function buildRunningState(endTime: string) {
  const endMs = parseTimeOfDay(endTime);
  return { isShielded: true, shieldEndMs: endMs, alerts: [{ kind: 'deepWorkEnd', atMs: endMs }] };
}

describe('at the start of a session', () => {
  test('authorization is requested and the end is scheduled before the shield', async () => {
    await startTestSession(context);

    expect(context.blocker.calls).toEqual(['requestAuthorization', 'scheduleEnd', 'apply']);
  });

  test('the shield and the alert are set for the planned end', async () => {
    await startTestSession(context);

    expect(getDeviceState(context)).toEqual(buildRunningState('09:50'));
  });

  test('a refusal overrides a stored grant', async () => {
    context.blocker.authorization = 'deny';

    const sessionId = await startTestSession(context);

    expect(context.blocker.isShielded).toBe(false);
    expect(await readSession(context, sessionId)).toMatchObject(UNBLOCKED_SESSION);
  });

  test('a selection from before a revocation is not applied after a new grant', async () => {
    await context.settingsStore.updateSettings({ blockingAuthorized: false });

    await startTestSession(context);

    expect(context.blocker.isShielded).toBe(false);
  });

  test('a failed authorization request keeps the stored grant', async () => {
    context.blocker.failingMethods.add('requestAuthorization');

    await startTestSession(context);

    expect(context.settingsStore.getSettings().blockingAuthorized).toBe(true);
  });

  test('authorization is not requested when blocking is off', async () => {
    await startTestSession(context, { blockingRequested: false });

    expect(context.blocker.calls).toEqual(['clear']);
  });

  test('authorization is not requested where blocking is unsupported', async () => {
    context.fakes.blocker.isSupported = false;

    await startTestSession(context);

    expect(context.blocker.calls).toEqual(['clear']);
  });
});

describe('during a session', () => {
  let sessionId: string;

  beforeEach(async () => {
    sessionId = await startTestSession(context);
    advanceMinutes(10);
  });

  test('a pause cancels the alert and keeps the shield until the scheduled end', async () => {
    await pauseSession(context, sessionId);

    expect(getDeviceState(context)).toEqual({ ...buildRunningState('09:50'), alerts: [] });
  });

  test('the shield of a paused session is cleared after the planned end', async () => {
    await pauseSession(context, sessionId);
    setClock(parseTimeOfDay('09:50'));

    await reconcileTracker(context);

    expect(getDeviceState(context)).toEqual(CLEARED_DEVICE_STATE);
  });

  test('resuming after the shield was cleared applies it for the new end', async () => {
    await pauseSession(context, sessionId);
    advanceMinutes(60);
    await reconcileTracker(context);

    await resumeSession(context, sessionId);

    expect(getDeviceState(context)).toEqual(buildRunningState('10:50'));
  });

  test('an extension moves the shield’s end and the alert', async () => {
    await extendSession(context, sessionId);

    expect(getDeviceState(context)).toEqual(buildRunningState('10:00'));
  });

  test.each(['scheduleEnd', 'apply'] as const)(
    'a failed %s clears the shield and keeps the session running',
    async (method) => {
      context.blocker.failingMethods.add(method);

      await extendSession(context, sessionId);

      expect(context.blocker.isShielded).toBe(false);
      expect(await readSession(context, sessionId)).toMatchObject(UNBLOCKED_SESSION);
    },
  );

  test.each([
    ['endSession', endSession],
    ['discardSession', discardSession],
  ])('%s clears the shield even if its write fails', async (_name, runService) => {
    context.databaseDriver.failWrites();

    await expect(runService(context, sessionId)).rejects.toThrow('Injected failure');

    expect(context.blocker.isShielded).toBe(false);
  });

  test('isShieldCleared follows the shield while writes fail', async () => {
    context.databaseDriver.failWrites();

    await expect(endSession(context, sessionId)).rejects.toThrow('Injected failure');
    expect(context.isShieldCleared.getValue()).toBe(true);
    await reconcileTracker(context);
    expect(context.isShieldCleared.getValue()).toBe(false);
  });

  test('the shield is cleared when the database cannot be read', async () => {
    context.databaseDriver.shouldFail = () => true;

    await reconcileTracker(context);

    expect(context.blocker.isShielded).toBe(false);
  });

  test('a reconciliation with nothing to change commits no write', async () => {
    const revision = context.database.getRevision();

    await reconcileTracker(context);

    expect(context.database.getRevision()).toBe(revision);
  });

  test('a slow reconciliation does not apply the shield after the session has ended', async () => {
    const applyCall = Promise.withResolvers<void>();
    jest.spyOn(context.blocker, 'apply').mockImplementationOnce(async (token) => {
      applyCall.resolve();
      await new Promise((resolve) => setTimeout(resolve, 10));
      context.blocker.shieldedToken = token;
    });
    const reconciliation = reconcileTracker(context);
    await applyCall.promise;

    await Promise.all([endSession(context, sessionId), reconciliation]);

    expect(getDeviceState(context)).toEqual(CLEARED_DEVICE_STATE);
  });
});

describe('after a failed write at completion', () => {
  beforeEach(async () => {
    await startTestSession(context);
    advanceMinutes(50);
    context.databaseDriver.shouldFail = (sql) => sql.startsWith('INSERT INTO time_entries');
    await reconcileTracker(context);
    context.databaseDriver.clearFailure();
  });

  test('the shield and the alert are cleared without an entry', async () => {
    expect(await readEntries(context)).toEqual([]);
    expect(getDeviceState(context)).toEqual(CLEARED_DEVICE_STATE);
  });

  test('later reconciliations write exactly one entry with the planned end', async () => {
    advanceMinutes(30);

    await Promise.all([reconcileTracker(context), reconcileTracker(context)]);

    expect(await readEntries(context)).toMatchObject([{ endMs: parseTimeOfDay('09:50') }]);
  });
});
