export type AlertKind = 'deepWorkEnd' | 'stillWorking';

export interface Alert {
  kind: AlertKind;
  title: string;
  body: string;
  atMs: number;
}

/**
 * - `undetermined`: not granted, and `requestPermission` can show the system prompt.
 * - `denied`: only the system settings can grant it.
 * - `inexact`: granted, but Android may deliver late because exact alarms are off.
 */
export type AlertPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

/** Local notifications. At most one alert of each kind is scheduled. */
export interface Notifier {
  /** Shows the system prompt if the user has not answered it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  getPermission(): Promise<AlertPermission>;
  /** Opens the page of the system settings that changes the current permission. */
  openPermissionSettings(): Promise<void>;
  /** Replaces any scheduled alert of the same kind. */
  scheduleAlert(alert: Alert): Promise<void>;
  cancelAlert(kind: AlertKind): Promise<void>;
  /** Reports taps, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (kind: AlertKind) => void): () => void;
}
