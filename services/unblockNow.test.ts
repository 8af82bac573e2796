import { createTestContext, type TestContext } from '@/test/testContext';
import { readSession, startTestSession, TRACKER_OPTIONS } from '@/test/trackerFixtures';

import { extendSession } from './deepWork';
import { reconcileTracker } from './reconcileTracker';
import { unblockNow } from './unblockNow';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext(TRACKER_OPTIONS);
});

test('unblockNow clears a shield that has no session', async () => {
  context.blocker.shieldedToken = 'stale-selection';

  await unblockNow(context);

  expect(context.blocker.isShielded).toBe(false);
});

test('unblockNow turns blocking off for the rest of a running session', async () => {
  const sessionId = await startTestSession(context);

  await unblockNow(context);
  await extendSession(context, sessionId);

  expect(context.blocker.isShielded).toBe(false);
  expect(await readSession(context, sessionId)).toMatchObject({ state: 'running' });
});

test('unblockNow clears the shield even if its write fails', async () => {
  await startTestSession(context);
  context.databaseDriver.failWrites();

  await expect(unblockNow(context)).rejects.toThrow('Injected failure');

  expect(context.blocker.isShielded).toBe(false);
});

test('the shield stays off at the next reconciliation after a failed unblockNow write', async () => {
  await startTestSession(context);
  context.databaseDriver.failWrites();
  await Promise.allSettled([unblockNow(context)]);

  await reconcileTracker(context);

  expect(context.blocker.isShielded).toBe(false);
});

test('unblockNow rejects when the shield cannot be cleared', async () => {
  context.blocker.failingMethods.add('clear');

  await expect(unblockNow(context)).rejects.toThrow('Blocker.clear');
});
