import { readFileSync, writeFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { buildBackup, buildCompleteRecords, createBackupFile } from '../backup/backupFiles';
import { renderApp } from '../renderApp';
import { createTemporaryPath } from '../temporaryFiles';
import { pressGuardedButton } from '../timedActions';
import { fillField, pressButton } from '../userActions';

const CORRUPT_CONTENT = 'This is not a SQLite file.'.repeat(100);

/** Returns the path of the file. The picker returns a valid backup. */
async function launchWithCorruptFile() {
  const databasePath = createTemporaryPath();
  await renderApp({
    databasePath,
    async prepare({ database, fileTransfer }) {
      await database.close();
      writeFileSync(databasePath, CORRUPT_CONTENT);
      fileTransfer.pickerResult = createBackupFile(buildBackup(buildCompleteRecords('Restored')));
    },
  });
  return databasePath;
}

async function openRestoreConfirmation() {
  await pressButton('Restore a backup');
  await pressButton('Choose a file');
  await pressButton('Replace all data');
}

test('"Try again" opens the app once the fault has gone', async () => {
  const { databaseDriver } = await renderApp({
    prepare: (context) => context.databaseDriver.failStatementAt(0),
  });
  databaseDriver.clearFailure();

  await pressButton('Try again');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});

test('"Try again" says so when the fault remains', async () => {
  await launchWithCorruptFile();

  await pressButton('Try again');

  expect(screen.getByText('Your data still won’t open')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await renderApp({
    prepare: ({ database }) => database.write((writer) => writer.run('PRAGMA user_version = 999')),
  });

  expect(screen.getByText(/^It was saved by a newer version of Worthwhile/)).toBeOnTheScreen();
});

test('restoring a backup replaces a corrupt file', async () => {
  await launchWithCorruptFile();

  await openRestoreConfirmation();
  await pressButton('Replace and restore');
  await pressGuardedButton('Go to Dashboard');

  expect(screen.getByRole('button', { name: /^Restored/ })).toBeOnTheScreen();
});

test('an abandoned restore leaves the corrupt file unchanged', async () => {
  const databasePath = await launchWithCorruptFile();

  await openRestoreConfirmation();
  await pressButton('Cancel');
  await pressButton('Close');

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  expect(readFileSync(databasePath, 'utf8')).toBe(CORRUPT_CONTENT);
});

test('erasing replaces a corrupt file with an empty database', async () => {
  await launchWithCorruptFile();

  await pressButton('Erase all data');
  await fillField('Type “erase” to confirm', 'erase');
  await pressButton('Erase everything');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});
