import type { LiveTimer, TrackerSetup } from '@/domain/liveTracker';

import { createRequiredContext } from './createRequiredContext';

/** The latest opening of a sheet. It remains after the sheet closes, for the closing animation. */
export interface SheetRequest<Input> {
  /** Differs for each opening. */
  id: number;
  input: Input;
  isOpen: boolean;
  close: () => void;
}

/** Runs `start`, after the user has agreed to stop any live tracker. Rejects on a failed write. */
export type RunStartFlow = (start: () => Promise<unknown>) => Promise<void>;

interface TrackerSheets {
  setupRequest: SheetRequest<Partial<TrackerSetup>> | null;
  timerRequest: SheetRequest<LiveTimer> | null;
  stopAtRequest: SheetRequest<LiveTimer> | null;
  runStartFlow: RunStartFlow;
}

export const [TrackerSheetsContext, useTrackerSheets] =
  createRequiredContext<TrackerSheets>('TrackerSheetsContext');
