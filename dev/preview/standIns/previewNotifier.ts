import type { Notifier } from '@/types/notifier';

/** Logs each alert instead of scheduling it, so there is never a tap to report. */
export const previewNotifier: Notifier = {
  requestPermission: async () => true,
  async scheduleAlert({ kind, atMs }) {
    console.info(`Notifier: schedule ${kind} at ${new Date(atMs).toISOString()}`);
  },
  async cancelAlert(kind) {
    console.info(`Notifier: cancel ${kind}`);
  },
  subscribeToTaps: () => () => undefined,
};
