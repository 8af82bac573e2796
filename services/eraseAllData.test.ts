import { readFileSync } from 'node:fs';

import { buildCompleteRecords, buildDeepWorkOptions } from '@/test/backup/backupFiles';
import { snapshotDatabase } from '@/test/databaseSnapshot';
import { createTemporaryPath } from '@/test/temporaryFiles';
import { createTestContext } from '@/test/testContext';

import { eraseAllData } from './eraseAllData';
import { exportBackup } from './exportBackup';
import { reconcileTracker } from './reconcileTracker';

async function createDeepWorkContext() {
  const context = await createTestContext(buildDeepWorkOptions());
  await reconcileTracker(context);
  return context;
}

test('eraseAllData leaves an open, empty database', async () => {
  const context = await createTestContext({
    records: buildCompleteRecords(),
    databasePath: createTemporaryPath(),
  });

  await eraseAllData(context);

  expect(await snapshotDatabase(context)).toEqual(
    await snapshotDatabase(await createTestContext()),
  );
});

test('eraseAllData leaves no erased text in the database file', async () => {
  const databasePath = createTemporaryPath();
  const context = await createTestContext({
    records: buildCompleteRecords('Inkwell'),
    databasePath,
  });

  await eraseAllData(context);
  await context.database.close();

  expect(readFileSync(databasePath).includes('Inkwell')).toBe(false);
});

test('eraseAllData returns the key-value store and the settings to those of a fresh install', async () => {
  const context = await createTestContext(buildDeepWorkOptions());
  await exportBackup(context);
  const freshContext = await createTestContext();

  await eraseAllData(context);

  expect(context.keyValueStore.items).toEqual(freshContext.keyValueStore.items);
  expect(context.settingsStore.getSettings()).toEqual(freshContext.settingsStore.getSettings());
});

test('eraseAllData deletes temporary files', async () => {
  const context = await createTestContext();
  await exportBackup(context);

  await eraseAllData(context);

  expect(context.fileTransfer.temporaryFileCount).toBe(0);
});

test('the records stay readable when the database file cannot be deleted', async () => {
  const context = await createTestContext({
    records: buildCompleteRecords(),
    databasePath: createTemporaryPath(),
  });
  const expectedTables = await snapshotDatabase(context);
  jest.spyOn(context.databaseDriver, 'deleteFile').mockRejectedValue(new Error('Injected failure'));

  await expect(eraseAllData(context)).rejects.toThrow('Injected failure');

  expect(await snapshotDatabase(context)).toEqual(expectedTables);
});

describe('during Deep Work', () => {
  test('eraseAllData clears the shield', async () => {
    const context = await createDeepWorkContext();
    expect(context.blocker.isShielded).toBe(true);

    await eraseAllData(context);

    expect(context.blocker.isShielded).toBe(false);
  });

  test('eraseAllData cancels the alert', async () => {
    const context = await createDeepWorkContext();
    expect(context.notifier.scheduledAlerts.size).toBe(1);

    await eraseAllData(context);

    expect(context.notifier.scheduledAlerts.size).toBe(0);
  });

  test('eraseAllData clears the shield even when the key-value store fails', async () => {
    const context = await createDeepWorkContext();
    context.keyValueStore.shouldFailWrites = true;

    await expect(eraseAllData(context)).rejects.toThrow('Injected failure');

    expect(context.blocker.isShielded).toBe(false);
  });
});
