import type { DialogOptions } from '@/contexts/DialogContext';
import type { LiveTimer, LiveTracker } from '@/domain/liveTracker';
import { getElapsedMs, splitIntoEntrySpans } from '@/domain/timer';
import { formatShortDuration } from '@/utils/durationFormat';

const DISCARD_ACTION = { choice: 'discard', label: 'Discard', variant: 'destructive' } as const;
const SECONDARY_DISCARD_ACTION = { ...DISCARD_ACTION, variant: 'destructiveSecondary' } as const;

export const DISCARD_TIMER_DIALOG: DialogOptions<'discard'> = {
  title: 'Discard this timer?',
  message: 'Its time won’t be saved.',
  actions: [DISCARD_ACTION],
  cancelLabel: 'Keep going',
};

export const FUTURE_START_DIALOG: DialogOptions<'edit' | 'discard'> = {
  title: 'Nothing to save yet',
  message: 'Your device’s clock is set before the start of this timer.',
  actions: [{ choice: 'edit', label: 'Edit the start' }, SECONDARY_DISCARD_ACTION],
};

function describeElapsedTime(tracker: LiveTimer, nowMs: number): string {
  const duration = formatShortDuration(getElapsedMs(tracker.timer, nowMs));
  return `Your timer for ${tracker.project.name} has been running for ${duration}.`;
}

export function createSwitchDialog(tracker: LiveTracker): DialogOptions<'switch'> {
  return {
    title: tracker.kind === 'timer' ? 'Stop the timer first?' : 'Stop Deep Work first?',
    message: `You’re tracking ${tracker.project.name}. Only one timer or session can run at a time.`,
    actions: [{ choice: 'switch', label: 'Stop and start' }],
  };
}

export function createReminderDialog(
  tracker: LiveTimer,
  nowMs: number,
): DialogOptions<'stopNow' | 'stopAt'> {
  return {
    title: 'Still working?',
    message: describeElapsedTime(tracker, nowMs),
    actions: [
      { choice: 'stopNow', label: 'Stop now' },
      { choice: 'stopAt', label: 'Stop at…', variant: 'secondary' },
    ],
    cancelLabel: 'Keep going',
  };
}

export function createLongTimerDialog(
  tracker: LiveTimer,
  nowMs: number,
): DialogOptions<'stopAt' | 'split' | 'discard'> {
  const entryCount = splitIntoEntrySpans(tracker.timer.startMs, nowMs).length;
  return {
    title: 'That’s over 24 hours',
    message: `${describeElapsedTime(tracker, nowMs)} An entry can last at most 24 hours.`,
    actions: [
      { choice: 'stopAt', label: 'Set the end time' },
      { choice: 'split', label: `Keep it all as ${entryCount} entries`, variant: 'secondary' },
      SECONDARY_DISCARD_ACTION,
    ],
  };
}
