import { BATCH_ROW_COUNT } from '@/constants/limits';
import {
  buildCompleteRecords,
  buildDeepWorkOptions,
  exportBackupText,
} from '@/test/backup/backupFiles';
import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '@/test/builders';
import { setClock, setTimeZone } from '@/test/clock';
import { createTestContext } from '@/test/testContext';

import { exportBackup, findLastExportMs } from './exportBackup';
import { startTimer } from './timer';

jest.mock('@/domain/backup', () => ({
  ...jest.requireActual('@/domain/backup'),
  MAX_BACKUP_MEGABYTES: 0.005,
}));

const project = buildProject();
const activity = buildActivity();

function buildPagedRecords(count: number) {
  return {
    projects: [project],
    activities: [activity],
    timeEntries: Array.from({ length: count }, () => buildTimeEntry(project, activity)),
    transactions: Array.from({ length: count }, () => buildTransaction([project])),
  };
}

test('exportBackup writes a versioned document with every record', async () => {
  const records = buildCompleteRecords();
  const settings = { defaultHourlyRateMinor: 6500, currency: 'EUR', weekStart: 1 };
  const context = await createTestContext({ records, settings });

  expect(JSON.parse(await exportBackupText(context))).toEqual({
    format: 'worthwhile-backup',
    version: 1,
    exportedAtMs: Date.now(),
    settings,
    records,
  });
});

test('exportBackup names the file after the local date', async () => {
  setTimeZone('America/Los_Angeles');
  setClock('2026-08-01T17:31');
  const context = await createTestContext();

  await exportBackup(context);

  expect(context.fileTransfer.sharedFiles[0].name).toBe('worthwhile-backup-2026-08-01.json');
});

test('exportBackup omits the blocking token and authorization', async () => {
  const context = await createTestContext(buildDeepWorkOptions());

  expect(await exportBackupText(context)).not.toMatch(
    /selection-token|distractionSelection|blockingAuthorized/,
  );
});

test('exportBackup omits a live Deep Work session', async () => {
  const context = await createTestContext(buildDeepWorkOptions());

  expect(JSON.parse(await exportBackupText(context)).records.deepWorkSessions).toEqual([]);
});

test('exportBackup omits a running timer', async () => {
  const context = await createTestContext({ records: buildPagedRecords(0) });
  await startTimer(context, { projectId: project.id, activityId: activity.id, note: '' });

  expect(JSON.parse(await exportBackupText(context)).records.timeEntries).toEqual([]);
});

test.each([BATCH_ROW_COUNT, BATCH_ROW_COUNT + 1])(
  'exportBackup writes each of %i entries and transactions once',
  async (count) => {
    const records = buildPagedRecords(count);
    const context = await createTestContext({ records });

    expect(JSON.parse(await exportBackupText(context)).records).toMatchObject(records);
  },
);

test('exportBackup reports progress after each page', async () => {
  const context = await createTestContext({ records: buildPagedRecords(1249) });
  const onProgress = jest.fn();

  await exportBackup(context, onProgress);

  const expectedCounts = [1, 2, 1002, 1251, 2251, 2500];
  expect(onProgress.mock.calls.flat()).toEqual(expectedCounts.map((count) => count / 2500));
});

test('exportBackup stores the time of the export', async () => {
  const context = await createTestContext();

  await exportBackup(context);

  expect(await findLastExportMs(context)).toBe(Date.now());
});

test('a failed export stores no time', async () => {
  const context = await createTestContext();
  context.fileTransfer.shouldFail = true;

  await expect(exportBackup(context)).rejects.toThrow('Injected failure');
  expect(await findLastExportMs(context)).toBeNull();
});

test.each([
  ['a', false],
  ['€', true],
])(
  'exportBackup compares bytes with the restore limit: a note of 2,000 × %s',
  async (character, exceedsRestoreLimit) => {
    const timeEntries = [buildTimeEntry(project, activity, { note: character.repeat(2000) })];
    const context = await createTestContext({ records: { ...buildPagedRecords(0), timeEntries } });

    expect(await exportBackup(context)).toEqual({ exceedsRestoreLimit });
  },
);
