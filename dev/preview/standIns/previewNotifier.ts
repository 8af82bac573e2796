import type { AlertPermission, Notifier } from '@/types/notifier';

const RESTRICTED_PERMISSIONS: AlertPermission[] = ['undetermined', 'denied', 'inexact'];

const alertsParameter = new URLSearchParams(window.location.search).get('alerts');
let permission = RESTRICTED_PERMISSIONS.find((name) => name === alertsParameter) ?? 'granted';

/**
 * Logs each alert instead of scheduling it, so there is never a tap to report. The `alerts` URL
 * parameter sets the initial permission, and opening the system settings grants it.
 */
export const previewNotifier: Notifier = {
  async requestPermission() {
    if (permission === 'undetermined') permission = 'granted';
    return permission !== 'denied';
  },
  getPermission: async () => permission,
  async openPermissionSettings() {
    console.info('Notifier: open permission settings');
    permission = 'granted';
  },
  async scheduleAlert({ kind, atMs }) {
    console.info(`Notifier: schedule ${kind} at ${new Date(atMs).toISOString()}`);
  },
  async cancelAlert(kind) {
    console.info(`Notifier: cancel ${kind}`);
  },
  subscribeToTaps: () => () => undefined,
};
