export type AlertKind = 'deepWorkEnd' | 'stillWorking';

export interface Alert {
  kind: AlertKind;
  title: string;
  body: string;
  atMs: number;
}

/** Local notifications. At most one alert of each kind is scheduled. */
export interface Notifier {
  /** Shows the system prompt if the user has not answered it. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces any scheduled alert of the same kind. */
  scheduleAlert(alert: Alert): Promise<void>;
  cancelAlert(kind: AlertKind): Promise<void>;
  /** Reports taps, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (kind: AlertKind) => void): () => void;
}
