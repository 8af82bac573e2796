import { useSessionEnd } from '@/components/deepWork/useSessionEnd';
import { MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { findLiveTracker } from '@/database/liveTracker';
import type { LiveTimer } from '@/domain/liveTracker';
import { getElapsedMs } from '@/domain/timer';
import { discardTimer, stopAndSplitTimer, stopTimer } from '@/services/timer';

import { reportSavedTime } from './reportSavedTime';
import { createLongTimerDialog, FUTURE_START_DIALOG } from './trackerDialogs';
import type { ShowSheet } from './useSheetRequest';

/** Resolves to true when no tracker is live afterwards. Rejects on a failed write. */
export type RunStopFlow = () => Promise<boolean>;

/** Returns the function that stops the live tracker, with a dialog when it cannot be saved as is. */
export function useStopFlow(
  showTimerSheet: ShowSheet<LiveTimer>,
  showStopAtSheet: ShowSheet<LiveTimer>,
): RunStopFlow {
  const services = useServices();
  const showDialog = useDialog();
  const runSessionEnd = useSessionEnd();

  async function resolveFutureStart(tracker: LiveTimer): Promise<void> {
    const choice = await showDialog(FUTURE_START_DIALOG);
    // The flow ends here, because the sheet has a Stop button that runs it again.
    if (choice === 'edit') void showTimerSheet(tracker);
    if (choice === 'discard') await discardTimer(services, tracker.timer.id);
  }

  async function resolveLongTimer(tracker: LiveTimer, endMs: number): Promise<void> {
    const choice = await showDialog(createLongTimerDialog(tracker, endMs));
    if (choice === 'stopAt') await showStopAtSheet(tracker);
    if (choice === 'discard') await discardTimer(services, tracker.timer.id);
    if (choice === 'split') {
      await stopAndSplitTimer(services, tracker.timer.id, endMs);
      reportSavedTime(getElapsedMs(tracker.timer, endMs));
    }
  }

  async function runTimerStop(tracker: LiveTimer, endMs: number): Promise<void> {
    const elapsedMs = getElapsedMs(tracker.timer, endMs);
    if (elapsedMs === 0) return resolveFutureStart(tracker);
    if (elapsedMs > MAX_ENTRY_SPAN_MS) return resolveLongTimer(tracker, endMs);
    await stopTimer(services, tracker.timer.id, endMs);
    reportSavedTime(elapsedMs);
  }

  return async () => {
    const tracker = await services.database.read(findLiveTracker);
    if (!tracker) return true;
    if (tracker.kind === 'timer') await runTimerStop(tracker, Date.now());
    else await runSessionEnd(tracker.session);
    return (await services.database.read(findLiveTracker)) === null;
  };
}
