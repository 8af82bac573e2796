import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { SECOND_MS } from '@/constants/time';
import type { Alert, AlertKind, AlertPermission, Notifier } from '@/types/notifier';

const CHANNEL_ID = 'tracker';
/** An alert's kind is its notification identifier, so scheduling replaces the previous one. */
const ALERT_KINDS: AlertKind[] = ['deepWorkEnd', 'stillWorking'];
/** iOS rejects, and Android drops, a date that has passed when the request arrives. */
const MIN_DELAY_MS = 2 * SECOND_MS;

/** Creates the Android channel if it is missing, and returns it with the user's changes. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Timer and Deep Work',
    description: 'When a session ends, or a timer has run for 12 hours',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    showBadge: false,
  });
}

async function getPermission(): Promise<AlertPermission> {
  // Android 13 shows the permission prompt only after a channel exists.
  const channel = await ensureChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // `status` cannot be used: Android reports "denied" before the first prompt too.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  const exactAlarmPermission = await Notifications.getExactAlarmPermissionsAsync();
  return exactAlarmPermission.granted ? 'granted' : 'inexact';
}

async function requestPermission(): Promise<boolean> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission !== 'denied';
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

async function openPermissionSettings(): Promise<void> {
  if ((await getPermission()) === 'inexact') {
    await Notifications.requestExactAlarmPermissionsAsync();
  } else {
    await Linking.openSettings();
  }
}

async function scheduleAlert({ kind, title, body, atMs }: Alert): Promise<void> {
  if (atMs - Date.now() < MIN_DELAY_MS) {
    await Notifications.cancelScheduledNotificationAsync(kind);
    return;
  }
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: kind,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to whole seconds, which would deliver the alert before `atMs`.
      date: Math.ceil(atMs / SECOND_MS) * SECOND_MS,
      channelId: CHANNEL_ID,
    },
  });
}

async function cancelAlert(kind: AlertKind): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(kind);
  // A delivered alert is obsolete once the user is in the app. Until then it may be unread.
  if (AppState.currentState === 'active') await Notifications.dismissNotificationAsync(kind);
}

function subscribeToTaps(listener: (kind: AlertKind) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The library retains the last response, and a later subscription would report it again.
    Notifications.clearLastNotificationResponse();
    const kind = ALERT_KINDS.find((name) => name === notification.request.identifier);
    if (kind) listener(kind);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // In the foreground the app shows its own summary or dialog, so an alert only plays its sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    openPermissionSettings,
    scheduleAlert,
    cancelAlert,
    subscribeToTaps,
  };
}
