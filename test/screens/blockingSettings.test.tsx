import { screen } from 'expo-router/testing-library';

import { findLiveSession } from '@/database/deepWorkSessions';

import { buildActivity, buildProject, buildSession } from '../builders';
import { renderApp, returnToForeground } from '../renderApp';
import { pressButton } from '../userActions';

const url = '/settings';
const SAVED_SELECTION = { blockingAuthorized: true, distractionSelection: 'saved-token' };

function renderDuringSession() {
  const project = buildProject();
  const activity = buildActivity();
  const session = buildSession(project, activity, { blockingRequested: true });
  const records = { projects: [project], activities: [activity], deepWorkSessions: [session] };
  return renderApp({ url, records, settings: SAVED_SELECTION });
}

describe('Distractions', () => {
  test('the row opens the picker and then shows the saved selection', async () => {
    await renderApp({ url, settings: { blockingAuthorized: true } });
    await pressButton('Distractions. No apps chosen');
    await pressButton('Choose apps');
    await pressButton('Done');
    expect(screen.getByLabelText('Distractions. Your selection is saved')).toBeOnTheScreen();
  });

  test('the row shows revoked access', async () => {
    await renderApp({ url, settings: { ...SAVED_SELECTION, blockingAuthorized: false } });
    expect(screen.getByLabelText('Distractions. Screen Time access is off')).toBeOnTheScreen();
  });

  test('one line replaces the blocking controls on an unsupported device', async () => {
    await renderApp({ url, prepare: ({ blocker }) => (blocker.isSupported = false) });
    expect(screen.getByText('App blocking isn’t available on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Distractions|Unblock now/ })).toBeNull();
  });
});

describe('Unblock now', () => {
  test('clears a shield that has no session, without a confirmation', async () => {
    const { blocker } = await renderApp({ url });
    blocker.shieldedToken = 'orphaned-token';
    await pressButton('Unblock now');
    expect(blocker.isShielded).toBe(false);
    expect(await screen.findByText('Your apps are unblocked')).toBeOnTheScreen();
  });

  test('keeps the shield of a session when the confirmation is cancelled', async () => {
    const { blocker } = await renderDuringSession();
    await pressButton('Unblock now');
    await pressButton('Cancel');
    expect(blocker.isShielded).toBe(true);
  });

  test('turns blocking off for the rest of a session', async () => {
    const { blocker, database } = await renderDuringSession();
    await pressButton('Unblock now');
    await pressButton('Unblock');
    await returnToForeground();
    expect(blocker.isShielded).toBe(false);
    expect(await database.read(findLiveSession)).toMatchObject({ state: 'running' });
  });

  test('names another way to unblock when the shield cannot be cleared', async () => {
    const { blocker } = await renderApp({ url });
    blocker.failingMethods.add('clear');
    await pressButton('Unblock now');
    expect(await screen.findByText('Couldn’t turn off blocking')).toBeOnTheScreen();
    expect(screen.getByText(/turn off Screen Time access/)).toBeOnTheScreen();
  });
});

describe('Alerts', () => {
  test('the row requests a permission that has not been requested', async () => {
    await renderApp({ url });
    await pressButton(/^Alerts\. Off/);
    expect(screen.getByLabelText(/^Alerts\. On/)).toBeOnTheScreen();
  });

  test('allowing alerts schedules the alert of the live session', async () => {
    const { notifier } = await renderDuringSession();
    notifier.scheduledAlerts.clear();
    await pressButton(/^Alerts/);
    expect([...notifier.scheduledAlerts.keys()]).toEqual(['deepWorkEnd']);
  });

  test.each([
    ['Off', { permission: 'deny' }],
    ['May be late', { allowsExactAlarms: false }],
  ])('the state "%s" leads to the system settings', async (statusText, notifierState) => {
    const { notifier } = await renderApp({
      url,
      prepare: (context) => Object.assign(context.notifier, notifierState).requestPermission(),
    });
    await pressButton(new RegExp(`^Alerts\\. ${statusText}`));
    expect(notifier.settingsOpenCount).toBe(1);
  });

  test('the row shows a change made in the system settings', async () => {
    const { notifier } = await renderApp({
      url,
      prepare: (context) => context.notifier.requestPermission(),
    });
    notifier.permission = 'deny';
    await returnToForeground();
    expect(screen.getByLabelText('Alerts. Off in device settings')).toBeOnTheScreen();
  });
});
