import type { Alert, AlertKind, AlertPermission, Notifier } from '@/types/notifier';

export class FakeNotifier implements Notifier {
  /** The user's answer to the system prompt. */
  permission: 'grant' | 'deny' = 'grant';
  allowsExactAlarms = true;
  /** When true, every asynchronous method throws. */
  shouldFail = false;
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  readonly scheduledAlerts = new Map<AlertKind, Alert>();
  private readonly tapListeners = new Set<(kind: AlertKind) => void>();

  async requestPermission(): Promise<boolean> {
    this.assertAvailable();
    this.permissionRequestCount += 1;
    return this.permission === 'grant';
  }

  async getPermission(): Promise<AlertPermission> {
    this.assertAvailable();
    if (this.permissionRequestCount === 0) return 'undetermined';
    if (this.permission === 'deny') return 'denied';
    return this.allowsExactAlarms ? 'granted' : 'inexact';
  }

  async openPermissionSettings(): Promise<void> {
    this.assertAvailable();
    this.settingsOpenCount += 1;
  }

  async scheduleAlert(alert: Alert): Promise<void> {
    this.assertAvailable();
    this.scheduledAlerts.set(alert.kind, alert);
  }

  async cancelAlert(kind: AlertKind): Promise<void> {
    this.assertAvailable();
    this.scheduledAlerts.delete(kind);
  }

  subscribeToTaps(listener: (kind: AlertKind) => void): () => void {
    this.tapListeners.add(listener);
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  emitTap(kind: AlertKind): void {
    this.tapListeners.forEach((listener) => listener(kind));
  }

  private assertAvailable(): void {
    if (this.shouldFail) throw new Error('Injected failure: Notifier');
  }
}
