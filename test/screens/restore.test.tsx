import { screen } from 'expo-router/testing-library';

import { listProjects } from '@/database/projects';

import {
  buildBackup,
  buildCompleteRecords,
  buildDeepWorkOptions,
  createBackupFile,
} from '../backup/backupFiles';
import { buildProject } from '../builders';
import { createPickedFile } from '../fakes/FakeFileTransfer';
import { renderApp } from '../renderApp';
import { pressGuardedButton, runShortTimers } from '../timedActions';
import { fillField, openTab, pressButton } from '../userActions';

const createValidFile = () => createBackupFile(buildBackup(buildCompleteRecords('Restored')));
const createPendingPromise = () => new Promise(() => undefined);

async function chooseFile(context, file = createValidFile()) {
  context.fileTransfer.pickerResult = file;
  await pressButton(/^Choose (a|another) file$/);
}

async function openPreview(
  options = { records: { projects: [buildProject({ name: 'Current' })] } },
) {
  const context = await renderApp({ url: '/restore', ...options });
  await chooseFile(context);
  return context;
}

async function confirmReplacement() {
  await pressButton('Replace all data');
  await pressButton('Replace and restore');
  await runShortTimers();
}

async function listProjectNames({ database }) {
  return (await database.read(listProjects)).map(({ name }) => name);
}

test('a fresh install restores from the Dashboard without a confirmation', async () => {
  const context = await renderApp();
  await pressButton('Restore a backup or import');
  await pressButton('Restore a backup');
  await chooseFile(context);

  await pressButton('Restore backup');
  await pressGuardedButton('Go to Dashboard');

  expect(screen.getByRole('button', { name: /^Restored/ })).toBeOnTheScreen();
});

test('cancelling the picker stays on the first step', async () => {
  await chooseFile(await renderApp({ url: '/restore' }), null);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('progress is shown while the file is checked', async () => {
  const context = await renderApp({ url: '/restore' });

  await chooseFile(context, { ...createValidFile(), readBytes: createPendingPromise });

  expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
});

test('a rejected file shows the cause', async () => {
  await chooseFile(await renderApp({ url: '/restore' }), createPickedFile('notes.txt', 'Hello'));

  expect(screen.getByText(/^This file isn’t a Worthwhile backup/)).toBeOnTheScreen();
});

test('an unreadable file gets advice in place of the technical error', async () => {
  const file = { ...createValidFile(), readBytes: () => Promise.reject(new Error('EACCES')) };

  await chooseFile(await renderApp({ url: '/restore' }), file);

  expect(screen.getByText(/^This file couldn’t be read/)).toBeOnTheScreen();
});

test('another file can be chosen after a rejection', async () => {
  const context = await renderApp({ url: '/restore' });
  await chooseFile(context, createPickedFile('notes.txt', 'Hello'));
  await runShortTimers();

  await chooseFile(context);

  expect(screen.getByRole('button', { name: 'Restore backup' })).toBeOnTheScreen();
});

test('the preview compares the counts with the current ones', async () => {
  await openPreview();

  expect(screen.getByLabelText('Projects: 1 now, 2 in the backup')).toBeOnTheScreen();
});

test('the preview says that a live session is discarded', async () => {
  await openPreview(buildDeepWorkOptions());

  expect(screen.getByText(/^Your Deep Work session will be discarded/)).toBeOnTheScreen();
});

test('the confirmation says that a live session is discarded', async () => {
  await openPreview(buildDeepWorkOptions());

  await pressButton('Replace all data');

  const notices = screen.getAllByText(/^Your Deep Work session will be discarded/, {
    includeHiddenElements: true,
  });
  // The other notice is in the preview behind the dialog.
  expect(notices).toHaveLength(2);
});

test('the preview offers to export the current data first', async () => {
  const { fileTransfer } = await openPreview();

  await pressButton('Export current data first');
  await runShortTimers();

  expect(fileTransfer.sharedFiles[0].content).toContain('"name":"Current"');
});

test('cancelling the confirmation keeps the current data', async () => {
  const context = await openPreview();

  await pressButton('Replace all data');
  await pressButton('Cancel');

  expect(await listProjectNames(context)).toEqual(['Current']);
});

test('the screen cannot be closed while the backup is written', async () => {
  const { keyValueStore } = await openPreview();
  jest.spyOn(keyValueStore, 'setItem').mockImplementation(createPendingPromise);

  await confirmReplacement();

  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('the result states what was restored', async () => {
  await openPreview();

  await confirmReplacement();

  expect(
    screen.getByText('2 projects, 2 time entries, 2 transactions and 1 release are back.'),
  ).toBeOnTheScreen();
});

test('the second tap of a double tap does not close the result', async () => {
  await openPreview();

  await pressButton('Replace all data');
  await pressButton('Replace and restore');
  await pressButton('Go to Dashboard');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('a failed write shows the toast and keeps the preview for another attempt', async () => {
  const context = await openPreview();
  context.databaseDriver.failWrites();
  await confirmReplacement();
  expect(screen.getByText('Couldn’t restore the backup')).toBeOnTheScreen();

  context.databaseDriver.clearFailure();
  await confirmReplacement();

  expect(await listProjectNames(context)).toEqual(['Restored', 'Trailmark']);
});

describe('from Settings', () => {
  const openTimeTab = () =>
    renderApp({ url: '/time', windowSize: 'wide', records: buildCompleteRecords() });

  async function restoreFromSettings(context) {
    await openTab('Settings');
    await pressButton('Restore a backup');
    await chooseFile(context);
    await confirmReplacement();
    await pressGuardedButton('Go to Dashboard');
  }

  test('restoring resets the filters of the tabs', async () => {
    const context = await openTimeTab();
    await pressButton('Search');
    await fillField('Search entries', 'no such note');
    await runShortTimers();
    expect(screen.queryByText('Launch post')).toBeNull();

    await restoreFromSettings(context);
    await openTab('Time');

    expect(screen.getByText('Launch post')).toBeOnTheScreen();
  });

  test('restoring dismisses a pending Undo', async () => {
    const context = await openTimeTab();
    await pressButton(/^Launch post/);
    await pressButton('Delete entry');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await restoreFromSettings(context);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
