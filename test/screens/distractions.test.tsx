import { screen } from 'expo-router/testing-library';

import { advanceClock } from '../clock';
import { relaunchApp, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const url = '/distractions';
const SAVED_SELECTION = { blockingAuthorized: true, distractionSelection: 'saved-token' };

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

test('the screen explains blocking before it requests access', async () => {
  const { blocker } = await renderApp({ url });
  expectHeading('Block distracting apps');
  expect(blocker.calls).not.toContain('requestAuthorization');
});

test('granting access leads to the empty selection', async () => {
  await renderApp({ url });
  await pressButton('Grant access');
  expectHeading('Choose what to block');
});

test('refused access can be requested again', async () => {
  const { blocker } = await renderApp({ url });
  blocker.authorization = 'deny';
  await pressButton('Grant access');
  expectHeading('Screen Time access is off');

  blocker.authorization = 'grant';
  advanceClock(1000);
  await pressButton('Grant access');
  expectHeading('Choose what to block');
});

test('a chosen selection is still saved after a restart', async () => {
  const context = await renderApp({ url, settings: { blockingAuthorized: true } });
  await pressButton('Choose apps');
  await relaunchApp(context, url);
  expectHeading('Your selection is saved');
});

test('deselecting everything returns to the empty selection', async () => {
  const { blocker } = await renderApp({ url, settings: SAVED_SELECTION });
  blocker.pickerResult = null;
  await pressButton('Change selection');
  expectHeading('Choose what to block');
});

test('an unreachable module can be tried again', async () => {
  const { blocker } = await renderApp({ url, settings: { blockingAuthorized: true } });
  blocker.failingMethods.add('pickSelection');
  await pressButton('Choose apps');
  expectHeading('Couldn’t reach Screen Time');

  blocker.failingMethods.clear();
  advanceClock(1000);
  await pressButton('Try again');
  expectHeading('Your selection is saved');
});

test('a failed write shows the toast and keeps the previous selection', async () => {
  const { blocker, keyValueStore } = await renderApp({ url, settings: SAVED_SELECTION });
  blocker.pickerResult = null;
  keyValueStore.shouldFailWrites = true;
  await pressButton('Change selection');
  expect(await screen.findByText('Couldn’t save your distractions')).toBeOnTheScreen();
  expectHeading('Your selection is saved');
});

test('an unsupported device is not offered access', async () => {
  await renderApp({ url, prepare: ({ blocker }) => (blocker.isSupported = false) });
  expectHeading('Blocking isn’t available here');
  expect(screen.queryByRole('button', { name: 'Grant access' })).toBeNull();
});
