import { screen } from 'expo-router/testing-library';

import { relaunchApp, returnToForeground } from '../renderApp';
import type { TestContext } from '../testContext';
import { elapseMinutes, renderWithSession } from '../trackerActions';
import {
  advanceMinutes,
  CLEARED_DEVICE_STATE,
  getDeviceState,
  INKWELL,
  parseTimeOfDay,
  readEntries,
  readLiveTracker,
} from '../trackerFixtures';
import { fillField, pressButton, selectOption } from '../userActions';

async function renderShieldedSession(url = '/') {
  const context = await renderWithSession({ url });
  expect(getDeviceState(context)).toMatchObject({
    isShielded: true,
    alerts: [{ kind: 'deepWorkEnd' }],
  });
  return context;
}

async function assertSessionEnded(context: TestContext, expectedEndTimes: string[]) {
  expect(getDeviceState(context)).toEqual(CLEARED_DEVICE_STATE);
  expect(await readLiveTracker(context)).toBeNull();
  const entries = await readEntries(context);
  expect(entries.map(({ endMs }) => endMs)).toEqual(expectedEndTimes.map(parseTimeOfDay));
}

describe('the shield is cleared and the alert cancelled by', () => {
  test('completion', async () => {
    const context = await renderShieldedSession();

    await elapseMinutes(50);

    await assertSessionEnded(context, ['09:50']);
  });

  test('End early', async () => {
    const context = await renderShieldedSession();
    await elapseMinutes(10);

    await pressButton('End early');

    await assertSessionEnded(context, ['09:10']);
  });

  test('discarding a session under a minute', async () => {
    const context = await renderShieldedSession();

    await pressButton('End early');
    await pressButton('Discard');

    await assertSessionEnded(context, []);
  });

  test('deleting the session', async () => {
    const context = await renderShieldedSession();
    await elapseMinutes(10);

    await pressButton('Session options');
    await pressButton('Delete session');
    await pressButton('Delete');

    await assertSessionEnded(context, []);
  });

  test('expiry at launch', async () => {
    const context = await renderShieldedSession();
    advanceMinutes(180);

    await relaunchApp(context);

    await assertSessionEnded(context, ['09:50']);
  });

  test('expiry on return to the foreground', async () => {
    const context = await renderShieldedSession();
    advanceMinutes(180);

    await returnToForeground();

    await assertSessionEnded(context, ['09:50']);
  });

  test('deleting the project', async () => {
    const context = await renderShieldedSession(`/project?id=${INKWELL.id}`);
    await elapseMinutes(10);
    await pressButton('Minimise');

    await pressButton('Delete project');
    await fillField('Type “Inkwell” to confirm', 'Inkwell');
    await pressButton('Delete for good');

    await assertSessionEnded(context, []);
  });

  test('archiving the project', async () => {
    const context = await renderShieldedSession(`/project?id=${INKWELL.id}`);
    await elapseMinutes(10);
    await pressButton('Minimise');

    await selectOption('Archived');
    await pressButton('Save project');
    await pressButton('Archive');

    await assertSessionEnded(context, ['09:10']);
    expect(screen.getByText('Project archived')).toBeOnTheScreen();
  });
});

const RETRY_TRIGGERS: [string, (context: TestContext) => Promise<void>][] = [
  ['at launch', (context) => relaunchApp(context)],
  ['on return to the foreground', () => returnToForeground()],
];

test.each(RETRY_TRIGGERS)('a failed clear() is retried %s', async (_title, triggerRetry) => {
  const context = await renderShieldedSession();
  context.blocker.failingMethods.add('clear');
  await elapseMinutes(50);
  expect(context.blocker.isShielded).toBe(true);
  context.blocker.failingMethods.clear();

  await triggerRetry(context);

  expect(context.blocker.isShielded).toBe(false);
});

test.each([...RETRY_TRIGGERS, ['by Save session', () => pressButton('Save session')]])(
  'a failed write at completion is retried %s with one entry',
  async (_title, triggerRetry) => {
    const context = await renderShieldedSession();
    context.databaseDriver.failWrites();
    await elapseMinutes(50);
    expect(screen.getByText('Couldn’t save your time')).toBeOnTheScreen();
    context.databaseDriver.clearFailure();
    advanceMinutes(30);

    await triggerRetry(context);

    await assertSessionEnded(context, ['09:50']);
  },
);
