import { getPlannedEndMs } from '@/domain/deepWork';
import type { LiveTracker } from '@/domain/liveTracker';
import { getReminderMs, REMINDER_HOURS } from '@/domain/timer';
import type { Alert, AlertKind } from '@/types/notifier';
import { logError } from '@/utils/logError';

import type { ServiceContext } from './serviceContext';

const ALERT_KINDS: AlertKind[] = ['deepWorkEnd', 'stillWorking'];

function findAlert(tracker: LiveTracker): Alert | null {
  if (tracker.kind === 'timer') {
    return {
      kind: 'stillWorking',
      title: 'Still working?',
      body: `Your timer for ${tracker.project.name} has been running for ${REMINDER_HOURS} hours.`,
      atMs: getReminderMs(tracker.timer),
    };
  }
  if (tracker.session.state === 'paused') return null;
  return {
    kind: 'deepWorkEnd',
    title: 'Deep Work complete',
    body: `You focused on ${tracker.project.name} for ${tracker.session.plannedMinutes} minutes.`,
    atMs: getPlannedEndMs(tracker.session),
  };
}

/** Schedules the future alert of `tracker` and cancels any other. Never rejects. */
export async function reconcileAlerts(
  { notifier }: ServiceContext,
  tracker: LiveTracker | null,
): Promise<void> {
  const alert = tracker && findAlert(tracker);
  for (const kind of ALERT_KINDS) {
    const isRequired = alert?.kind === kind && alert.atMs > Date.now();
    await (isRequired ? notifier.scheduleAlert(alert) : notifier.cancelAlert(kind)).catch(logError);
  }
}
