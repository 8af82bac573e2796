import { createContext, use } from 'react';

import type { LiveTracker } from '@/domain/liveTracker';

import { createRequiredContext } from './createRequiredContext';

export interface StartTimerOptions {
  projectId: string;
  /** Defaults to the project's last activity. If it has none, the Track time sheet opens. */
  activityId?: string;
  note?: string;
}

/** Each action shows its own dialogs and error toast, and never rejects. */
export interface TrackerActions {
  startTimer: (options: StartTimerOptions) => Promise<void>;
  /** Resolves to true when no tracker is live afterwards. */
  stopTracker: () => Promise<boolean>;
  openTrackerSheet: (options: { mode: LiveTracker['kind']; projectId?: string }) => void;
  /** Opens the sheet of a timer or the screen of a session. */
  openLiveTracker: (tracker: LiveTracker) => void;
}

export const LiveTrackerContext = createContext<LiveTracker | null>(null);

/** The value changes after a write, not as time passes. */
export function useLiveTracker(): LiveTracker | null {
  return use(LiveTrackerContext);
}

export const [TrackerActionsContext, useTrackerActions] =
  createRequiredContext<TrackerActions>('TrackerActionsContext');
