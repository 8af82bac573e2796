import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { openSheetIds } from '@/components/common/overlay/openSheetIds';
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
  /** True while the user edits or stops the timer. "Still working?" waits until they have. */
  isReminderSuspended: boolean;
  showStopAtSheet: ShowSheet<LiveTimer>;
  requestSummary: () => void;
}

interface DeadlineProps {
  atMs: number;
  /** Postpones `onReached` while true. */
  isSuspended?: boolean;
  onReached: () => void;
}

/** Calls `onReached` once when the clock reaches `atMs`, or on mount if it already has. */
function Deadline({ atMs, isSuspended = false, onReached }: DeadlineProps): null {
  const hasNotifiedRef = useRef(false);
  const isPastDeadline = useIsPastDeadline(atMs);
  const notifyListener = useEffectEvent(onReached);
  useEffect(() => {
    if (isSuspended) return;
    if (isPastDeadline && !hasNotifiedRef.current) notifyListener();
    hasNotifiedRef.current = isPastDeadline;
  }, [isPastDeadline, isSuspended]);
  return null;
}

async function reopenDeepWork(services: ServiceContext): Promise<void> {
  await reconcileTracker(services);
  const session = await findSessionToReopen(services);
  if (session) openDeepWork(session.id);
}

/** Responds to the launch, the foreground, a tapped alert and the live tracker's deadlines. */
export function TrackerMonitor({
  isReminderSuspended,
  showStopAtSheet,
  requestSummary,
}: TrackerMonitorProps): ReactNode {
  const services = useServices();
  const showDialog = useDialog();
  const tracker = useLiveTracker();
  const { stopTracker } = useTrackerActions();

  const reminderAction = useAction('Couldn’t load the timer', async () => {
    if (isReminderSuspended) return;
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

  const handleAlertTap = useEffectEvent((kind: AlertKind) => {
    if (kind === 'stillWorking') return reminderAction.run();
    // The Deep Work screen would open below a sheet.
    return openSheetIds.getValue().length > 0 ? refreshTracker() : reopenDeepWork(services);
  });

  useEffect(() => {
    void reopenDeepWork(services);
    return services.notifier.subscribeToTaps((kind) => handleAlertTap(kind));
  }, [services]);
  useForegroundListener(refreshTracker);

  if (!tracker) return null;
  if (tracker.kind === 'timer') {
    return (
      <Deadline
        atMs={getReminderMs(tracker.timer)}
        isSuspended={isReminderSuspended}
        onReached={reminderAction.run}
      />
    );
  }
  return (
    <>
      <Deadline atMs={getPlannedEndMs(tracker.session)} onReached={refreshTracker} />
      <Deadline atMs={getExpiryMs(tracker.session)} onReached={stopExpiredSession} />
    </>
  );
}
