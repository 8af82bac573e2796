/** Shields the user's selected apps during Deep Work. Any method can reject. */
export interface Blocker {
  /** False on a platform without app blocking, where the app never requests authorization. */
  readonly isSupported: boolean;
  /** Resolves to true when screen-time access is granted. */
  requestAuthorization(): Promise<boolean>;
  /**
   * Opens the system picker with `currentToken` preselected. Resolves to the new opaque token,
   * to null for an empty selection, or to `currentToken` when the user cancels.
   */
  pickSelection(currentToken: string | null): Promise<string | null>;
  /** Shields the selection. Rejects unless a future end is scheduled. */
  apply(token: string): Promise<void>;
  /** Removes the shield and the scheduled end. */
  clear(): Promise<void>;
  /** Makes the system remove the shield at `atMs`, even if the app is terminated. */
  scheduleEnd(atMs: number): Promise<void>;
}
