import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { getEntryDurationMs } from '@/domain/timeEntry';
import { advanceClock, setClock } from '@/test/clock';
import { createTemporaryPath } from '@/test/temporaryFiles';
import { createTestContext, restartContext, type TestContext } from '@/test/testContext';
import {
  getDeviceState,
  readEntries,
  startTestSession,
  startTestTimer,
  TRACKER_OPTIONS,
} from '@/test/trackerFixtures';
import { TrackerModel } from '@/test/TrackerModel';

import { discardSession, endSession, extendSession, pauseSession, resumeSession } from './deepWork';
import { reconcileTracker } from './reconcileTracker';
import { discardTimer, stopAndSplitTimer } from './timer';

const SEQUENCE_COUNT = 500;
const BLOCKER_METHODS = ['requestAuthorization', 'scheduleEnd', 'apply', 'clear'] as const;
const SESSION_CHANGES = { pauseSession, resumeSession, extendSession };

type Step =
  | { type: keyof typeof SESSION_CHANGES | 'startTimer' | 'end' | 'discard' | 'restart' }
  | { type: 'startSession'; plannedMinutes: number; blockingRequested: boolean }
  | { type: 'advanceClock'; durationMs: number }
  | { type: 'setBlockerFailures'; methods: (typeof BLOCKER_METHODS)[number][] };

interface Sequence {
  context: TestContext;
  model: TrackerModel;
  /** The tracker last started. Steps also use this id after that tracker has ended. */
  trackerId: string;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  fc.record({ type: fc.constantFrom('pauseSession', 'resumeSession', 'extendSession') }),
  fc.record({ type: fc.constantFrom('startTimer', 'end', 'end', 'discard', 'restart') }),
  fc.record({
    type: fc.constant('startSession'),
    plannedMinutes: fc.constantFrom(5, 25, 50, 235),
    blockingRequested: fc.constantFrom(true, true, false),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('advanceClock'),
      durationMs: fc.oneof(
        fc.integer({ min: 1, max: 20 * MINUTE_MS }),
        fc.constantFrom(30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 25 * MINUTE_MS),
        fc.constantFrom(HOUR_MS, 11.5 * HOUR_MS, 12 * HOUR_MS, 30 * HOUR_MS),
      ),
    }),
  },
  fc.record({
    type: fc.constant('setBlockerFailures'),
    methods: fc.subarray([...BLOCKER_METHODS], { maxLength: 2 }),
  }),
);

/** Expects a rejection while a tracker is live. Resolves to true when the tracker started. */
async function attemptStart(sequence: Sequence, start: Promise<string>) {
  if (sequence.model.tracker) {
    await expect(start).rejects.toThrow('Stop the running timer or session first');
    return false;
  }
  sequence.trackerId = await start;
  return true;
}

async function endTracker({ context, model, trackerId }: Sequence) {
  if (model.tracker?.kind !== 'timer') {
    await endSession(context, trackerId);
    return model.endSession();
  }
  if (model.tracker.elapsedMs > 0) await stopAndSplitTimer(context, trackerId, Date.now());
  else await discardTimer(context, trackerId);
  model.stopTimer();
}

/** Runs `step` on the services and the model. Resolves to true if the step reconciles. */
async function runStep(sequence: Sequence, step: Step): Promise<boolean> {
  const { context, model, trackerId } = sequence;
  switch (step.type) {
    case 'startTimer': {
      const hasStarted = await attemptStart(sequence, startTestTimer(context));
      model.startTimer();
      return hasStarted;
    }
    case 'startSession': {
      const hasStarted = await attemptStart(sequence, startTestSession(context, step));
      model.startSession(step.plannedMinutes, step.blockingRequested);
      return hasStarted;
    }
    case 'pauseSession':
    case 'resumeSession':
    case 'extendSession':
      await SESSION_CHANGES[step.type](context, trackerId);
      model[step.type]();
      return true;
    case 'end':
      await endTracker(sequence);
      return true;
    case 'discard':
      await (model.tracker?.kind === 'timer' ? discardTimer : discardSession)(context, trackerId);
      model.discardTracker();
      return true;
    case 'restart':
      sequence.context = await restartContext(context);
      await reconcileTracker(sequence.context);
      model.endExpiredSession();
      return true;
    case 'advanceClock':
      advanceClock(step.durationMs);
      model.advanceTime(step.durationMs);
      return false;
    case 'setBlockerFailures':
      context.blocker.failingMethods.clear();
      step.methods.forEach((method) => context.blocker.failingMethods.add(method));
      return false;
  }
}

async function assertInvariants({ context, model, trackerId }: Sequence) {
  const liveTrackers = await context.database.read((reader) =>
    reader.getAll<{ id: string }>('SELECT id FROM live_trackers'),
  );
  expect(liveTrackers.map(({ id }) => id)).toEqual(model.tracker ? [trackerId] : []);

  const entries = await readEntries(context);
  const sessionIds = entries.flatMap(({ deepWorkId }) => deepWorkId ?? []);
  expect(new Set(sessionIds).size).toBe(sessionIds.length);
  expect(entries.map(getEntryDurationMs)).toEqual(model.entryDurationsMs);

  expect(getDeviceState(context)).not.toMatchObject({ isShielded: true, shieldEndMs: null });
}

function assertDeviceMatchesModel({ context, model }: Sequence) {
  const { isShielded, shieldEndMs, alerts } = getDeviceState(context);
  expect(alerts.map(({ atMs }) => atMs - Date.now())).toEqual(model.listAlertDelaysMs());

  const { failingMethods } = context.blocker;
  const canApply = !failingMethods.has('scheduleEnd') && !failingMethods.has('apply');
  const remainingMs = model.getShieldRemainingMs();
  if (canApply && remainingMs > 0) {
    expect([isShielded, shieldEndMs]).toEqual([true, Date.now() + remainingMs]);
  } else if (!failingMethods.has('clear')) {
    expect(isShielded).toBe(false);
  }
}

test(`the tracker matches its model after each step of ${SEQUENCE_COUNT} sequences`, async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      setClock('2027-01-21T09:00');
      const options = { ...TRACKER_OPTIONS, databasePath: createTemporaryPath() };
      const context = await createTestContext(options);
      const sequence: Sequence = { context, model: new TrackerModel(), trackerId: '' };
      for (const step of steps) {
        const hasReconciled = await runStep(sequence, step);
        await assertInvariants(sequence);
        if (hasReconciled) assertDeviceMatchesModel(sequence);
      }
      await sequence.context.database.close();
    }),
    { numRuns: SEQUENCE_COUNT },
  );
});
