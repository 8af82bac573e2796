import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';

import { createNotifier } from '@/adapters/notifier';
import type { Alert } from '@/types/notifier';

import { describeOnPlatform } from './describeOnPlatform';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const removeSubscription = jest.fn();

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
// Android 13 reports this before its first prompt.
const NOT_ASKED = { status: 'denied', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

function buildAlert(delayMs: number): Alert {
  return { kind: 'deepWorkEnd', title: 'Title', body: 'Body', atMs: Date.now() + delayMs };
}

function buildResponse(identifier: string) {
  return { notification: { request: { identifier } } };
}

function emitResponse(identifier: string) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(identifier));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  library.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
  library.requestPermissionsAsync.mockResolvedValue(GRANTED);
  library.setNotificationChannelAsync.mockImplementation(async (_id, channel) => channel);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

describe('permission', () => {
  test.each([
    ['granted', GRANTED],
    ['undetermined', NOT_ASKED],
    ['denied', DENIED],
  ])('getPermission reports %s', async (expected, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotifier().getPermission()).toBe(expected);
  });

  test.each([GRANTED, DENIED])('requestPermission returns the answer $status', async (answer) => {
    library.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
    library.requestPermissionsAsync.mockResolvedValue(answer);
    expect(await createNotifier().requestPermission()).toBe(answer.granted);
  });

  test.each([GRANTED, DENIED])('requestPermission does not prompt when $status', async (answer) => {
    library.getPermissionsAsync.mockResolvedValue(answer);
    expect(await createNotifier().requestPermission()).toBe(answer.granted);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('openPermissionSettings opens the app settings when denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    library.getPermissionsAsync.mockResolvedValue(DENIED);
    await createNotifier().openPermissionSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  test('scheduleAlert uses the kind as the identifier of a date trigger', async () => {
    await createNotifier().scheduleAlert(buildAlert(2000));
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'deepWorkEnd',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: Date.now() + 2000, channelId: 'tracker' },
    });
  });

  test('scheduleAlert rounds the date up to a whole second', async () => {
    await createNotifier().scheduleAlert(buildAlert(60_001));
    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(
      Date.now() + 61_000,
    );
  });

  test.each([1999, -60_000])(
    'a delay of %d ms only cancels the previous alert',
    async (delayMs) => {
      await createNotifier().scheduleAlert(buildAlert(delayMs));
      expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
      expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('deepWorkEnd');
    },
  );

  test('cancelAlert removes the scheduled and the delivered alert in the foreground', async () => {
    await createNotifier().cancelAlert('stillWorking');
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('stillWorking');
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('stillWorking');
  });

  test('cancelAlert keeps a delivered alert in the background', async () => {
    AppState.currentState = 'background';
    await createNotifier().cancelAlert('deepWorkEnd');
    expect(library.dismissNotificationAsync).not.toHaveBeenCalled();
  });

  test('an alert in the foreground plays its sound without a banner', async () => {
    createNotifier();
    const behavior = await library.setNotificationHandler.mock.lastCall[0].handleNotification();
    expect(behavior).toMatchObject({ shouldPlaySound: true, shouldShowBanner: false });
  });
});

describe('taps', () => {
  const listener = jest.fn();

  test('a tap reports the kind of its alert', () => {
    createNotifier().subscribeToTaps(listener);
    emitResponse('stillWorking');
    expect(listener.mock.calls).toEqual([['stillWorking']]);
  });

  test('a tap with an unknown identifier is ignored', () => {
    createNotifier().subscribeToTaps(listener);
    emitResponse('unknown');
    expect(listener).not.toHaveBeenCalled();
  });

  test('the tap that launched the app is reported to the first subscription only', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('deepWorkEnd'));
    const notifier = createNotifier();
    notifier.subscribeToTaps(listener);
    notifier.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['deepWorkEnd']]);
  });

  test('unsubscribing removes the native listener', () => {
    const unsubscribe = createNotifier().subscribeToTaps(listener);
    unsubscribe();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  test('the channel is created before the permission prompt', async () => {
    library.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
    await createNotifier().requestPermission();
    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('scheduleAlert creates its channel with high importance', async () => {
    await createNotifier().scheduleAlert(buildAlert(60_000));
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'tracker',
      expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
    );
  });

  test('getPermission reports denied when the user has disabled the channel', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    library.setNotificationChannelAsync.mockResolvedValue({ importance });
    expect(await createNotifier().getPermission()).toBe('denied');
  });

  test('getPermission reports inexact without the exact alarm permission', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue(DENIED);
    expect(await createNotifier().getPermission()).toBe('inexact');
  });

  test('requestPermission succeeds without opening the exact alarm settings', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue(DENIED);
    expect(await createNotifier().requestPermission()).toBe(true);
    expect(library.requestExactAlarmPermissionsAsync).not.toHaveBeenCalled();
  });

  test('openPermissionSettings opens the exact alarm settings when inexact', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue(DENIED);
    await createNotifier().openPermissionSettings();
    expect(library.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});
