import { impactAsync, notificationAsync } from 'expo-haptics';

import {
  elapseMinutes,
  openTrackerSheet,
  renderTrackerApp,
  renderWithSession,
  renderWithTimer,
} from '../trackerActions';
import { pressButton, selectOption } from '../userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('starting a timer plays an impact haptic', async () => {
  await renderTrackerApp();
  await openTrackerSheet('Start timer');
  await selectOption('Coding');

  await pressButton('Start timer');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('stopping a timer plays a success haptic', async () => {
  await renderWithTimer();
  await elapseMinutes(5);

  await pressButton('Stop timer');

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

test('completing a Deep Work session plays a success haptic', async () => {
  await renderWithSession();

  await elapseMinutes(50);

  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});
