import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/constants/time';
import { RECORD_KINDS } from '@/domain/recordKinds';
import { buildBackup, buildCompleteRecords, createBackupFile } from '@/test/backup/backupFiles';
import { createPickedFile } from '@/test/fakes/FakeFileTransfer';

import { readBackup } from './readBackup';

const backup = buildBackup(buildCompleteRecords());
const backupText = JSON.stringify(backup);

/** Reads a copy of `backup` in which the property at the dotted `path` is `value`. */
function readChangedBackup(path: string, value: unknown) {
  const document = JSON.parse(backupText);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], document);
  parent[keys.at(-1)] = value;
  return readBackup(createBackupFile(document));
}

test('readBackup accepts a file that an editor saved with indentation, CRLF and a byte order mark', async () => {
  const text = `\uFEFF${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}`;

  expect(await readBackup(createPickedFile('backup.txt', text))).toEqual(backup);
});

test('readBackup drops a blocking token', async () => {
  const { settings } = await readChangedBackup('settings.distractionSelection', 'foreign-token');

  expect(settings).toEqual(backup.settings);
});

test('readBackup refuses a file over 100 MB', async () => {
  const file = { ...createBackupFile(backup), sizeBytes: 100_000_001 };

  await expect(readBackup(file)).rejects.toThrow('The limit is 100 MB.');
});

test('readBackup refuses an empty file', async () => {
  await expect(readBackup(createPickedFile('backup.json', '\n'))).rejects.toThrow(
    'This file is empty.',
  );
});

test.each(['Project,Start\nInkwell,2027-01-21', '{"version":2,"projects":[]}', '[]', 'null'])(
  'readBackup refuses the foreign file %j',
  async (text) => {
    await expect(readBackup(createPickedFile('other.json', text))).rejects.toThrow(
      'This file isn’t a Worthwhile backup.',
    );
  },
);

test('readBackup reports truncation at any offset after the format name', async () => {
  for (let length = backupText.indexOf(','); length < backupText.length; length += 1) {
    const file = createPickedFile('backup.json', backupText.slice(0, length));
    await expect(readBackup(file)).rejects.toThrow('This backup is incomplete or damaged.');
  }
});

test('readBackup refuses a newer version, whatever its structure', async () => {
  await expect(readBackup(createBackupFile({ format: backup.format, version: 2 }))).rejects.toThrow(
    'This backup was made by a newer version of Worthwhile. Update the app to restore it.',
  );
});

test.each([
  ['version', undefined],
  ['exportedAtMs', '2027-01-21'],
  ['settings.currency', 'XXX'],
  ['settings.weekStart', 7],
  ['records.releases', undefined],
  ['records.projects', {}],
])('readBackup names the invalid field %s', async (path, value) => {
  await expect(readChangedBackup(path, value)).rejects.toThrow(
    `This backup has an error in “${path}”`,
  );
});

test.each([
  ['projects.1', null, 'project 2 isn’t a record'],
  ['projects.1.name', ' ', 'project 2 has an error in “name” (Enter a name)'],
  [
    'activities.0.name',
    'a'.repeat(41),
    'activity 1 has an error in “name” (Use at most 40 characters)',
  ],
  [
    'deepWorkSessions.0.state',
    'running',
    'Deep Work session 1 has an error in “state” (The session must have ended)',
  ],
  ['timeEntries.1.endMs', null, 'time entry 2 has an error in “endMs”'],
  [
    'timeEntries.1.endMs',
    Date.now() + 23 * HOUR_MS,
    'time entry 2 has an error in “endMs” (An entry can last at most 24 hours)',
  ],
  [
    'recurringRules.0.shares.0.shareBp',
    4000,
    'recurring rule 1 has an error in “shares” (Shares must total 100 %)',
  ],
  [
    'transactions.0.allocations.0.shareBp',
    4000,
    'transaction 1 has an error in “allocations” (Shares must total 100 %)',
  ],
  [
    'transactions.0.type',
    'income',
    'transaction 1 has an error in “allocations” (Income belongs to exactly one project)',
  ],
  [
    'releases.0.shippedOn',
    '2027-02-30',
    'release 1 has an error in “shippedOn” (Enter a valid date)',
  ],
])('readBackup names the rule that %s breaks', async (path, value, expectedCause) => {
  await expect(readChangedBackup(`records.${path}`, value)).rejects.toThrow(
    `This backup is inconsistent: ${expectedCause}`,
  );
});

test.each([
  ['deepWorkSessions.0.projectId', 'Deep Work session 1 refers to a missing project'],
  ['deepWorkSessions.0.activityId', 'Deep Work session 1 refers to a missing activity'],
  ['timeEntries.1.projectId', 'time entry 2 refers to a missing project'],
  ['timeEntries.1.activityId', 'time entry 2 refers to a missing activity'],
  ['timeEntries.0.deepWorkId', 'time entry 1 refers to a missing Deep Work session'],
  ['recurringRules.0.shares.1.projectId', 'recurring rule 1 refers to a missing project'],
  ['transactions.0.allocations.1.projectId', 'transaction 1 refers to a missing project'],
  ['transactions.0.recurringRuleId', 'transaction 1 refers to a missing recurring rule'],
  ['releases.0.projectId', 'release 1 refers to a missing project'],
])('readBackup refuses an unknown id in %s', async (path, expectedCause) => {
  await expect(readChangedBackup(`records.${path}`, randomUUID())).rejects.toThrow(expectedCause);
});

test.each(RECORD_KINDS)('readBackup refuses a repeated id in %s', async (kind) => {
  await expect(readChangedBackup(`records.${kind}.1`, backup.records[kind][0])).rejects.toThrow(
    '2 has the same id as an earlier one.',
  );
});

test.each([
  ['activities.0.name', 'ÉCRITURE', 'activity 2 has the same name'],
  [
    'timeEntries.1.deepWorkId',
    backup.records.deepWorkSessions[0].id,
    'time entry 2 has the same Deep Work session',
  ],
  [
    'transactions.1.allocations.0.id',
    backup.records.transactions[0].allocations[0].id,
    'transaction 2 has the same allocation id',
  ],
])('readBackup refuses a repeated value in %s', async (path, value, expectedCause) => {
  await expect(readChangedBackup(`records.${path}`, value)).rejects.toThrow(expectedCause);
});

test('readBackup numbers records across batches', async () => {
  const releases = Array.from({ length: 1200 }, () => ({
    ...backup.records.releases[0],
    id: randomUUID(),
  }));

  await expect(readChangedBackup('records.releases', [...releases, null])).rejects.toThrow(
    'release 1201 ',
  );
});
