import { HOUR_MS, MINUTE_MS } from '@/constants/time';

interface ModelSession {
  kind: 'deepWork';
  elapsedMs: number;
  focusedMs: number;
  plannedMs: number;
  /** Length of the open pause, or null while running. */
  openPauseMs: number | null;
  blockingRequested: boolean;
}

/**
 * The expected behaviour of the tracker services. It accumulates durations as time advances,
 * whereas the services derive them from stored instants, so the two share no arithmetic.
 */
export class TrackerModel {
  tracker: { kind: 'timer'; elapsedMs: number } | ModelSession | null = null;
  readonly entryDurationsMs: number[] = [];

  private get session(): ModelSession | null {
    return this.tracker?.kind === 'deepWork' ? this.tracker : null;
  }

  private get isExpired(): boolean {
    if (!this.session) return false;
    const { openPauseMs, elapsedMs, focusedMs, plannedMs } = this.session;
    return openPauseMs === null ? focusedMs === plannedMs : elapsedMs >= 12 * HOUR_MS;
  }

  /** Returns how much longer the shield may stay on. */
  getShieldRemainingMs(): number {
    if (!this.session?.blockingRequested) return 0;
    const { plannedMs, focusedMs, openPauseMs } = this.session;
    return Math.max(0, plannedMs - focusedMs - (openPauseMs ?? 0));
  }

  /** Returns the time until each scheduled alert. */
  listAlertDelaysMs(): number[] {
    const { tracker } = this;
    if (tracker?.kind === 'timer') {
      return tracker.elapsedMs < 12 * HOUR_MS ? [12 * HOUR_MS - tracker.elapsedMs] : [];
    }
    return tracker?.openPauseMs === null ? [tracker.plannedMs - tracker.focusedMs] : [];
  }

  startTimer(): void {
    this.tracker ??= { kind: 'timer', elapsedMs: 0 };
  }

  startSession(plannedMinutes: number, blockingRequested: boolean): void {
    this.tracker ??= {
      kind: 'deepWork',
      elapsedMs: 0,
      focusedMs: 0,
      plannedMs: plannedMinutes * MINUTE_MS,
      openPauseMs: null,
      blockingRequested,
    };
  }

  pauseSession(): void {
    if (this.session && !this.isExpired) this.session.openPauseMs ??= 0;
    this.endExpiredSession();
  }

  resumeSession(): void {
    if (this.session && !this.isExpired) this.session.openPauseMs = null;
    this.endExpiredSession();
  }

  extendSession(): void {
    if (this.session && !this.isExpired) {
      this.session.plannedMs = Math.min(this.session.plannedMs + 10 * MINUTE_MS, 4 * HOUR_MS);
    }
    this.endExpiredSession();
  }

  endSession(): void {
    if (!this.session || this.session.focusedMs < MINUTE_MS) return;
    this.entryDurationsMs.push(this.session.focusedMs);
    this.tracker = null;
  }

  endExpiredSession(): void {
    if (this.isExpired) this.endSession();
  }

  stopTimer(): void {
    const dayMs = 24 * HOUR_MS;
    for (let restMs = this.tracker?.elapsedMs ?? 0; restMs > 0; restMs -= dayMs) {
      this.entryDurationsMs.push(Math.min(restMs, dayMs));
    }
    this.tracker = null;
  }

  discardTracker(): void {
    this.tracker = null;
  }

  advanceTime(durationMs: number): void {
    const { tracker } = this;
    if (tracker) tracker.elapsedMs += durationMs;
    if (tracker?.kind !== 'deepWork') return;
    if (tracker.openPauseMs !== null) tracker.openPauseMs += durationMs;
    else tracker.focusedMs = Math.min(tracker.focusedMs + durationMs, tracker.plannedMs);
  }
}
