import { v4 as createUuid } from 'uuid';

import { getProject } from '@/database/projects';
import {
  deleteRunningTimer,
  findRunningTimer,
  insertRunningTimer,
  updateRunningTimer,
} from '@/database/runningTimer';
import { insertTimeEntries } from '@/database/timeEntries';
import { getEffectiveRate } from '@/domain/project';
import { type EntrySpan, type RunningTimer, timeEntrySchema } from '@/domain/timeEntry';
import {
  createTimerChangesSchema,
  findStopError,
  runningTimerSchema,
  splitIntoEntrySpans,
  type TimerChanges,
  type TimerSetup,
} from '@/domain/timer';
import { validateInput, ValidationError } from '@/domain/validation';

import { reconcileTracker } from './reconcileTracker';
import type { ServiceContext } from './serviceContext';
import { commitTrackerEnd, commitTrackerStart } from './trackerLifecycle';

// A function that takes `timerId` writes no record once that timer has stopped.

/** Resolves to the id of the new timer. */
export async function startTimer(context: ServiceContext, setup: TimerSetup): Promise<string> {
  const timer = validateInput(runningTimerSchema, {
    ...setup,
    id: createUuid(),
    startMs: Date.now(),
  });
  await commitTrackerStart(context, timer, (writer) => insertRunningTimer(writer, timer));
  return timer.id;
}

export async function editTimer(
  context: ServiceContext,
  timerId: string,
  changes: TimerChanges,
): Promise<void> {
  await context.database.write(async (writer) => {
    const timer = await findRunningTimer(writer);
    if (timer?.id !== timerId) return;
    const validChanges = validateInput(createTimerChangesSchema(timer, Date.now()), changes);
    await updateRunningTimer(writer, { ...timer, ...validChanges });
  });
  await reconcileTracker(context);
}

function replaceTimerWithEntries(
  context: ServiceContext,
  timerId: string,
  listSpans: (timer: RunningTimer) => EntrySpan[],
): Promise<void> {
  return commitTrackerEnd(context, async (writer) => {
    const timer = await findRunningTimer(writer);
    if (timer?.id !== timerId) return;
    const project = await getProject(writer, timer.projectId);
    const entries = listSpans(timer).map((span, index) =>
      validateInput(timeEntrySchema, {
        ...timer,
        ...span,
        id: index === 0 ? timer.id : createUuid(),
        source: 'timer',
        rateSnapshotMinor: getEffectiveRate(project, context.settingsStore.getSettings()),
        deepWorkId: null,
      }),
    );
    if (entries.length === 0) throw new ValidationError('The timer has no time to save');
    await deleteRunningTimer(writer, timer.id);
    await insertTimeEntries(writer, entries);
  });
}

/** Saves the timer as one entry. Rejects if that entry would be invalid. */
export function stopTimer(
  context: ServiceContext,
  timerId: string,
  endMs = Date.now(),
): Promise<void> {
  return replaceTimerWithEntries(context, timerId, (timer) => {
    const errorMessage = findStopError(timer, endMs, Date.now());
    if (errorMessage) throw new ValidationError(errorMessage);
    return [{ startMs: timer.startMs, endMs, pausedMs: 0 }];
  });
}

/** Saves the timer as consecutive entries of at most 24 hours. */
export function stopAndSplitTimer(
  context: ServiceContext,
  timerId: string,
  endMs: number,
): Promise<void> {
  return replaceTimerWithEntries(context, timerId, ({ startMs }) =>
    splitIntoEntrySpans(startMs, endMs),
  );
}

export function discardTimer(context: ServiceContext, timerId: string): Promise<void> {
  return commitTrackerEnd(context, (writer) => deleteRunningTimer(writer, timerId));
}
