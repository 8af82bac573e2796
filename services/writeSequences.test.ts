import * as fc from 'fast-check';

import { ValidationError } from '@/domain/validation';
import {
  buildCompleteRecords,
  exportBackupText,
  restoreBackupText,
} from '@/test/backup/backupFiles';
import { selectOperands, WRITE_ACTIONS } from '@/test/backup/writeActions';
import { setClock } from '@/test/clock';
import { snapshotDatabase } from '@/test/databaseSnapshot';
import { createTestContext } from '@/test/testContext';
import { readLiveTracker } from '@/test/trackerFixtures';

import { catchUpRecurringRules } from './recurringRules';
import { discardTimer } from './timer';

const SEQUENCE_COUNT = 60;

const stepsArbitrary = fc.array(
  fc.record({ actionName: fc.constantFrom(...Object.keys(WRITE_ACTIONS)), seed: fc.nat(100_000) }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

/** A step may be refused with a ValidationError. Any other error fails the test. */
async function runSteps(steps: { actionName: string; seed: number }[]) {
  setClock('2027-01-21T15:00');
  const context = await createTestContext({ records: buildCompleteRecords() });
  const undoStack = [];
  for (const { actionName, seed } of steps) {
    try {
      await WRITE_ACTIONS[actionName](context, await selectOperands(context, seed), undoStack);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
    }
  }
  return context;
}

test('after any sequence of writes, a backup restores the same rows', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const context = await runSteps(steps);
      // A restore would add the due occurrences with new ids.
      await catchUpRecurringRules(context);
      const restoredContext = await createTestContext();

      await restoreBackupText(restoredContext, await exportBackupText(context));

      // A backup omits the running timer.
      await discardTimer(context, (await readLiveTracker(context))?.timer.id ?? '');
      expect(await snapshotDatabase(restoredContext)).toEqual(await snapshotDatabase(context));
    }),
    { numRuns: SEQUENCE_COUNT },
  );
});
