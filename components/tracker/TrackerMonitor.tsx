import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { openDeepWork } from '@/components/deepWork/openDeepWork';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLiveTracker, useTrackerActions } from '@/contexts/TrackerContext';
import { findLiveSession } from '@/database/deepWorkSessions';
import { findLiveTracker } from '@/database/liveTracker';
import { getExpiryMs, getPlannedEndMs, isSessionExpired } from '@/domain/deepWork';
import type { LiveTimer } from '@/domain/liveTracker';
import { getReminderMs } from '@/domain/timer';
import { useAction } from '@/hooks/useAction';
import { useIsPastDeadline } from '@/hooks/useClock';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { reconcileTracker } from '@/services/reconcileTracker';
import type { ServiceContext } from '@/services/serviceContext';
import { findSessionToReopen } from '@/services/trackerPointer';
import type { AlertKind } from '@/types/notifier';
import { logError } from '@/utils/logError';

import { createReminderDialog } from './trackerDialogs';
import type { ShowSheet } from './useSheetRequest';

interface TrackerMonitorProps {
  isTimerSheetOpen: boolean;
  showStopAtSheet: ShowSheet<LiveTimer>;
  requestSummary: () => void;
}

/** Calls `onReached` when the clock reaches `atMs`, or on mount if it already has. */
function Deadline({ atMs, onReached }: { atMs: number; onReached: () => void }): null {
  const isPastDeadline = useIsPastDeadline(atMs);
  const notifyListener = useEffectEvent(onReached);
  useEffect(() => {
    if (isPastDeadline) notifyListener();
  }, [isPastDeadline]);
  return null;
}

async function reopenDeepWork(services: ServiceContext): Promise<void> {
  await reconcileTracker(services);
  const session = await findSessionToReopen(services);
  if (session) openDeepWork(session.id);
}

/** Responds to the launch, the foreground, a tapped alert and the live tracker's deadlines. */
export function TrackerMonitor({
  isTimerSheetOpen,
  showStopAtSheet,
  requestSummary,
}: TrackerMonitorProps): ReactNode {
  const services = useServices();
  const showDialog = useDialog();
  const tracker = useLiveTracker();
  const { stopTracker } = useTrackerActions();

  const reminderAction = useAction('Couldn’t load the timer', async () => {
    // The sheet shows the elapsed time and Stop. Stopping from a dialog would drop its unsaved note.
    if (isTimerSheetOpen) return;
    // A tap that launches the app arrives before `tracker` has loaded.
    const storedTracker = await services.database.read(findLiveTracker);
    if (storedTracker?.kind !== 'timer') return;
    const choice = await showDialog(createReminderDialog(storedTracker, Date.now()));
    if (choice === 'stopNow') await stopTracker();
    if (choice === 'stopAt') await showStopAtSheet(storedTracker);
  });

  async function refreshTracker(): Promise<void> {
    await reconcileTracker(services);
    requestSummary();
  }

  /** Unlike a reconciliation, the stop flow reports a failed write and confirms a discard. */
  async function stopExpiredSession(): Promise<void> {
    // `tracker` can predate a pause or an extension that was made just before the deadline.
    const session = await services.database.read(findLiveSession).catch(logError);
    if (session && isSessionExpired(session, Date.now())) await stopTracker();
  }

  const handleAlertTap = useEffectEvent((kind: AlertKind) =>
    kind === 'stillWorking' ? reminderAction.run() : reopenDeepWork(services),
  );

  useEffect(() => {
    void reopenDeepWork(services);
    return services.notifier.subscribeToTaps((kind) => handleAlertTap(kind));
  }, [services]);
  useForegroundListener(refreshTracker);

  if (!tracker) return null;
  if (tracker.kind === 'timer') {
    return <Deadline atMs={getReminderMs(tracker.timer)} onReached={reminderAction.run} />;
  }
  return (
    <>
      <Deadline atMs={getPlannedEndMs(tracker.session)} onReached={refreshTracker} />
      <Deadline atMs={getExpiryMs(tracker.session)} onReached={stopExpiredSession} />
    </>
  );
}
