import { act, screen } from 'expo-router/testing-library';

import { extendSession } from '@/services/deepWork';

import { relaunchApp } from '../renderApp';
import { elapseMinutes, renderTrackerApp, renderWithSession } from '../trackerActions';
import { advanceMinutes, readLiveTracker, startTestSession } from '../trackerFixtures';
import { flushUpdates, pressButton } from '../userActions';

const BANNER_LABEL = /Inkwell.*so far/;

describe('running screen', () => {
  test('reopens at launch with the remaining time', async () => {
    const context = await renderWithSession();
    advanceMinutes(20);

    await relaunchApp(context);

    expect(screen.getByRole('timer')).toHaveTextContent('30:00');
  });

  test('reopens paused with the same remaining time', async () => {
    const context = await renderWithSession();
    await elapseMinutes(10);
    await pressButton('Pause');
    advanceMinutes(20);

    await relaunchApp(context);

    expect(screen.getByRole('timer')).toHaveTextContent('40:00');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('is reachable from the banner when the pointer is missing', async () => {
    const context = await renderWithSession();
    await context.keyValueStore.removeItem('trackerId');
    await relaunchApp(context);

    await pressButton(BANNER_LABEL);

    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('closes for an unknown session id', async () => {
    await renderTrackerApp({ url: '/deep-work?id=unknown' });

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('offers Try again after a failed load', async () => {
    const { databaseDriver } = await renderWithSession();
    await pressButton('Minimise');
    databaseDriver.shouldFail = () => true;
    await pressButton(BANNER_LABEL);
    databaseDriver.clearFailure();

    await pressButton('Try again');

    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('+10 min moves the planned end', async () => {
    await renderWithSession();

    await pressButton('+10 min');

    expect(screen.getByText('of 60 min · ends 10:00 AM')).toBeOnTheScreen();
  });

  test('shows the planned end as past after a failed write at completion', async () => {
    const { databaseDriver } = await renderWithSession();
    databaseDriver.failWrites();

    await elapseMinutes(50);

    expect(screen.getByText('of 50 min · ended 9:50 AM')).toBeOnTheScreen();
  });

  test('an extension that has not been rendered yet overrides the previous deadline', async () => {
    let sessionId = '';
    const context = await renderTrackerApp({
      prepare: async (testContext) => (sessionId = await startTestSession(testContext)),
    });
    await extendSession(context, sessionId);

    await elapseMinutes(50);

    expect(await readLiveTracker(context)).toMatchObject({ session: { state: 'running' } });
  });

  test('+10 min is disabled at 240 planned minutes', async () => {
    await renderTrackerApp({
      prepare: (context) => startTestSession(context, { plannedMinutes: 240 }),
    });

    expect(screen.getByRole('button', { name: '+10 min' })).toBeDisabled();
  });

  test('says until when a paused session blocks apps', async () => {
    await renderWithSession();

    await pressButton('Pause');

    expect(screen.getByText('Apps stay blocked until 9:50 AM')).toBeOnTheScreen();
  });

  test('unblocks a paused session at its planned end', async () => {
    const { blocker } = await renderWithSession();
    await pressButton('Pause');

    await elapseMinutes(50);

    expect(blocker.isShielded).toBe(false);
    expect(screen.getByText('Apps are unblocked until you resume')).toBeOnTheScreen();
  });

  test('shows the notice when the blocker fails', async () => {
    const { blocker } = await renderWithSession();
    blocker.failingMethods.add('scheduleEnd');

    await pressButton('+10 min');

    expect(screen.getByText(/^Blocking is off/)).toBeOnTheScreen();
  });

  test.each([
    ['End early', ['End early']],
    ['Delete', ['Session options', 'Delete session', 'Delete']],
  ])('says that apps are unblocked after a failed write on %s', async (_title, buttonNames) => {
    const { databaseDriver } = await renderWithSession();
    await elapseMinutes(10);
    databaseDriver.failWrites();

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(screen.getByText('Apps are unblocked')).toBeOnTheScreen();
  });

  test('says that apps are blocked when the shield is reapplied after a failed end', async () => {
    const { databaseDriver } = await renderWithSession();
    await elapseMinutes(10);
    databaseDriver.failWrites();
    await pressButton('End early');
    databaseDriver.clearFailure();

    await pressButton('+10 min');

    expect(screen.getByText('Distractions blocked')).toBeOnTheScreen();
  });

  test('asks for a new selection when access is granted after a revocation', async () => {
    await renderWithSession({ settings: { blockingAuthorized: false } });

    expect(screen.getByText('Blocking is off — choose the apps to block')).toBeOnTheScreen();
  });

  test('Keep going continues a session with under a minute of focus', async () => {
    const context = await renderWithSession();

    await pressButton('End early');
    await pressButton('Keep going');

    expect(await readLiveTracker(context)).toMatchObject({ session: { state: 'running' } });
    expect(context.blocker.isShielded).toBe(true);
  });

  test('asks to discard a session that expires paused with under a minute of focus', async () => {
    const context = await renderWithSession();
    await pressButton('Pause');
    advanceMinutes(12 * 60);
    await relaunchApp(context);

    await pressButton('Discard');

    expect(await readLiveTracker(context)).toBeNull();
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });
});

describe('minimised session', () => {
  async function renderMinimizedSession(options?: Parameters<typeof renderWithSession>[0]) {
    const context = await renderWithSession(options);
    await elapseMinutes(20);
    await pressButton('Minimise');
    return context;
  }

  test('the banner shows the remaining time, the focused time and the cost', async () => {
    await renderMinimizedSession();

    expect(screen.getByText('30:00')).toBeOnTheScreen();
    expect(screen.getByText('20m · $20.00 so far')).toBeOnTheScreen();
  });

  test('the banner pauses the session', async () => {
    const context = await renderMinimizedSession();

    await pressButton('Pause Deep Work');

    expect(await readLiveTracker(context)).toMatchObject({ session: { state: 'paused' } });
  });

  test.each(['compact', 'medium', 'wide'] as const)(
    'the banner of a %s window says that the session is paused',
    async (windowSize) => {
      await renderMinimizedSession({ windowSize });

      await pressButton('Pause Deep Work');

      expect(screen.getByRole('button', { name: /Paused.*\$20\.00/ })).toBeOnTheScreen();
    },
  );

  test('stopping it from the project card opens the summary', async () => {
    await renderMinimizedSession();

    await pressButton('Stop tracking Inkwell');

    expect(screen.getByText('Session ended early')).toBeOnTheScreen();
  });

  test('its completion opens the summary', async () => {
    await renderMinimizedSession();

    await elapseMinutes(30);

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('its summary waits until an open form closes', async () => {
    await renderMinimizedSession();
    await pressButton('Add');
    await pressButton('Expense');

    await elapseMinutes(30);
    expect(screen.queryByText('Session complete')).toBeNull();

    await pressButton('Close');
    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('its summary waits until an open sheet closes', async () => {
    await renderMinimizedSession();
    await pressButton('Add');

    await elapseMinutes(30);
    expect(screen.queryByText('Session complete', { includeHiddenElements: true })).toBeNull();

    await pressButton('Close sheet');
    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('a tap on the alert does not open the summary below a sheet', async () => {
    const { notifier } = await renderMinimizedSession();
    await pressButton('Add');
    advanceMinutes(30);

    await act(() => notifier.emitTap('deepWorkEnd'));
    await flushUpdates();

    expect(screen.queryByText('Session complete', { includeHiddenElements: true })).toBeNull();
  });

  test('a tap on the alert opens the summary', async () => {
    const { notifier } = await renderMinimizedSession();
    advanceMinutes(30);

    await act(() => notifier.emitTap('deepWorkEnd'));
    await flushUpdates();

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });
});
