import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { HOUR_MS } from '@/constants/time';
import { findLiveTracker } from '@/database/liveTracker';
import { countStoredRecords } from '@/database/records';
import { sumTotalsByBucket } from '@/database/reports/totals';
import { discardSession } from '@/services/deepWork';
import { findLastExportMs } from '@/services/exportBackup';
import { findSessionToReopen } from '@/services/trackerPointer';

import { restoreBackupText } from '../backup/backupFiles';
import { snapshotDatabase } from '../databaseSnapshot';
import { createTemporaryPath } from '../temporaryFiles';
import { createTestContext, restartContext } from '../testContext';

// The fixtures are what version 1 wrote to users' devices. Never regenerate or edit them.

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures/version1', fileName), 'utf8');
}

async function openInstallation() {
  const databasePath = createTemporaryPath();
  const database = new DatabaseSync(databasePath);
  database.exec(readFixture('database.sql'));
  database.close();
  const context = await createTestContext({ databasePath });
  for (const [key, value] of Object.entries<string>(
    JSON.parse(readFixture('keyValueStore.json')),
  )) {
    await context.keyValueStore.setItem(key, value);
  }
  return restartContext(context);
}

async function restoreFixtureBackup() {
  const context = await createTestContext();
  await restoreBackupText(context, readFixture('backup.json'));
  return context;
}

describe.each([
  ['installation', openInstallation],
  ['backup', restoreFixtureBackup],
])('a version 1 %s', (_source, openContext) => {
  test('keeps every kind of record', async () => {
    const { database } = await openContext();

    expect(await database.read(countStoredRecords)).toMatchObject({
      projects: 3,
      activities: 2,
      deepWorkSessions: 2,
      timeEntries: 4,
      recurringRules: 2,
      transactions: 3,
      releases: 2,
    });
  });

  test('keeps its totals', async () => {
    const { database } = await openContext();
    const buckets = [
      { startDate: '2026-01-01', endDate: '2026-12-31' },
      { startDate: '2027-01-01', endDate: '2027-01-31' },
    ];

    expect(await database.read((reader) => sumTotalsByBucket(reader, { buckets }))).toMatchObject([
      { durationMs: 2 * HOUR_MS, timeCostMinor: 10_000, expenseMinor: 12_000, incomeMinor: 0 },
      { durationMs: 2.25 * HOUR_MS, timeCostMinor: 12_000, expenseMinor: 0, incomeMinor: 50_000 },
    ]);
  });

  test('keeps its settings', async () => {
    const { settingsStore } = await openContext();

    expect(settingsStore.getSettings()).toMatchObject({
      defaultHourlyRateMinor: 5000,
      currency: 'EUR',
      weekStart: 1,
    });
  });
});

test('a version 1 installation keeps its distraction selection', async () => {
  const { settingsStore } = await openInstallation();

  expect(settingsStore.getSettings()).toMatchObject({
    distractionSelection: 'selection-token',
    blockingAuthorized: true,
  });
});

test('a version 1 installation keeps the time of its last export', async () => {
  expect(await findLastExportMs(await openInstallation())).toBe(Date.UTC(2027, 0, 21, 15, 41));
});

test('a version 1 installation reopens its paused session', async () => {
  expect(await findSessionToReopen(await openInstallation())).toMatchObject({ state: 'paused' });
});

test('a version 1 backup restores the rows of the installation that exported it', async () => {
  const context = await openInstallation();
  const { session } = await context.database.read(findLiveTracker);
  await discardSession(context, session.id);

  expect(await snapshotDatabase(await restoreFixtureBackup())).toEqual(
    await snapshotDatabase(context),
  );
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const listSchema = ({ database }) =>
    database.read((reader) => reader.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name'));

  expect(await listSchema(await openInstallation())).toEqual(
    await listSchema(await createTestContext()),
  );
});
