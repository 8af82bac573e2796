import type { Alert, AlertKind, Notifier } from '@/types/notifier';

export class FakeNotifier implements Notifier {
  permission: 'grant' | 'deny' = 'grant';
  /** When true, every asynchronous method throws. */
  shouldFail = false;
  permissionRequestCount = 0;
  readonly scheduledAlerts = new Map<AlertKind, Alert>();
  private readonly tapListeners = new Set<(kind: AlertKind) => void>();

  async requestPermission(): Promise<boolean> {
    this.assertAvailable();
    this.permissionRequestCount += 1;
    return this.permission === 'grant';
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
