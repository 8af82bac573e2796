import * as fc from 'fast-check';

import { BATCH_ROW_COUNT } from '@/constants/limits';
import { listProjects } from '@/database/projects';
import { sumTotalsByProject } from '@/database/reports/totals';
import {
  buildBackup,
  buildCompleteRecords,
  buildDeepWorkOptions,
  createBackupFile,
  exportBackupText,
  restoreBackupText,
} from '@/test/backup/backupFiles';
import { portableSettingsArbitrary, recordsArbitrary } from '@/test/backup/recordArbitraries';
import { buildProject, buildTransaction } from '@/test/builders';
import { setClock } from '@/test/clock';
import { snapshotDatabase } from '@/test/databaseSnapshot';
import { expectAtomicity } from '@/test/statements';
import { createTestContext } from '@/test/testContext';

import { eraseAllData } from './eraseAllData';
import { prepareRestore } from './prepareRestore';
import { reconcileTracker } from './reconcileTracker';
import { restoreBackup } from './restoreBackup';

const backupRecords = buildCompleteRecords('Restored');
const backupFile = createBackupFile(
  buildBackup(backupRecords, { currency: 'EUR', defaultHourlyRateMinor: 8000 }),
);

const REPORT_QUERY = {
  buckets: [
    { startDate: '2026-01-01', endDate: '2026-06-30' },
    { startDate: '2026-07-01', endDate: '2026-12-31' },
    { startDate: '2027-01-01', endDate: '2027-01-31' },
  ],
};

async function snapshotStorage(context) {
  return {
    tables: await snapshotDatabase(context),
    report: await context.database.read((reader) => sumTotalsByProject(reader, REPORT_QUERY)),
    settings: context.settingsStore.getSettings(),
    storedSettings: await context.keyValueStore.getItem('settings'),
  };
}

async function prepareContext(options = { records: buildCompleteRecords() }) {
  const context = await createTestContext(options);
  await reconcileTracker(context);
  return { context, plan: await prepareRestore(context, backupFile) };
}

test('export, erase and restore give identical records, reports and settings', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, portableSettingsArbitrary, async (records, settings) => {
      const context = await createTestContext({ records, settings });
      const expectedSnapshot = await snapshotStorage(context);

      const text = await exportBackupText(context);
      await eraseAllData(context);
      await restoreBackupText(context, text);

      expect(await snapshotStorage(context)).toEqual(expectedSnapshot);
    }),
    { numRuns: 60 },
  );
});

test('restoreBackup keeps the order of projects created at the same instant', async () => {
  const projects = ['C', 'A', 'D', 'B'].map((name) => buildProject({ name }));
  const context = await createTestContext({ records: { projects } });

  await restoreBackupText(context, await exportBackupText(context));

  expect(await context.database.read(listProjects)).toEqual(projects);
});

test('restoreBackup leaves none of the previous records', async () => {
  const records = buildCompleteRecords();
  records.transactions = Array.from({ length: BATCH_ROW_COUNT + 1 }, () =>
    buildTransaction(records.projects),
  );
  const { context, plan } = await prepareContext({ records });
  const expectedTables = await snapshotDatabase(
    await createTestContext({ records: backupRecords }),
  );

  await restoreBackup(context, plan);

  expect(await snapshotDatabase(context)).toEqual(expectedTables);
});

test('restoreBackup reports rising progress through the deletion and the insertion', async () => {
  const { context, plan } = await prepareContext();
  const fractions = [];

  await restoreBackup(context, plan, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([1 / 23, 22 / 23]);
});

test('restoreBackup keeps the blocking token and authorization of this device', async () => {
  const options = buildDeepWorkOptions();
  const { context, plan } = await prepareContext(options);

  await restoreBackup(context, plan);

  expect(context.settingsStore.getSettings()).toMatchObject({
    ...options.settings,
    currency: 'EUR',
  });
});

test('restoreBackup adds the recurring transactions that became due after the export', async () => {
  const { context, plan } = await prepareContext();
  setClock('2027-03-10T12:00');

  await restoreBackup(context, plan);

  const { transactions } = await snapshotDatabase(context);
  const occurrenceDates = transactions
    .filter((row) => row.recurring_rule_id)
    .map((row) => row.date);
  expect(occurrenceDates.sort()).toEqual(['2027-01-10', '2027-02-10', '2027-03-10']);
});

test('a failure at any statement up to COMMIT leaves the records and the settings unchanged', async () => {
  const { context, plan } = await prepareContext();

  const failureCount = await expectAtomicity(
    context,
    () => restoreBackup(context, plan),
    snapshotStorage,
  );

  expect(failureCount).toBeGreaterThan(1);
});

test('a failed settings write leaves the records and the settings unchanged', async () => {
  const { context, plan } = await prepareContext();
  const expectedSnapshot = await snapshotStorage(context);
  context.keyValueStore.shouldFailWrites = true;

  await expect(restoreBackup(context, plan)).rejects.toThrow('Injected failure');

  expect(await snapshotStorage(context)).toEqual(expectedSnapshot);
});

test('a failure after COMMIT is not reported as a failed restore', async () => {
  const { context, plan } = await prepareContext();
  context.database.subscribe(() => {
    context.databaseDriver.shouldFail = () => true;
  });

  await expect(restoreBackup(context, plan)).resolves.toBeUndefined();
});

describe('during Deep Work', () => {
  test('restoreBackup clears the shield', async () => {
    const { context, plan } = await prepareContext(buildDeepWorkOptions());
    expect(context.blocker.isShielded).toBe(true);

    await restoreBackup(context, plan);

    expect(context.blocker.isShielded).toBe(false);
  });

  test('restoreBackup cancels the alert', async () => {
    const { context, plan } = await prepareContext(buildDeepWorkOptions());
    expect(context.notifier.scheduledAlerts.size).toBe(1);

    await restoreBackup(context, plan);

    expect(context.notifier.scheduledAlerts.size).toBe(0);
  });

  test('a failed restore keeps the shield', async () => {
    const { context, plan } = await prepareContext(buildDeepWorkOptions());
    context.databaseDriver.failWrites();

    await expect(restoreBackup(context, plan)).rejects.toThrow('Injected failure');

    expect(context.blocker.isShielded).toBe(true);
  });
});
