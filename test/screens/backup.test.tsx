import { screen } from 'expo-router/testing-library';

import { listProjects } from '@/database/projects';

import { buildCompleteRecords, buildDeepWorkOptions } from '../backup/backupFiles';
import { relaunchApp, renderApp } from '../renderApp';
import { runShortTimers } from '../timedActions';
import { fillField, openTab, pressButton } from '../userActions';

async function exportAllData() {
  await pressButton('Export all data');
  await runShortTimers();
}

async function eraseAllData() {
  await pressButton('Erase all data');
  await fillField('Type “erase” to confirm', 'erase');
  await pressButton('Erase everything');
  await runShortTimers();
}

describe('export', () => {
  test('Settings says when there has been no export', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test('a double tap shares one backup file', async () => {
    const { fileTransfer } = await renderApp({ url: '/settings', records: buildCompleteRecords() });

    await pressButton('Export all data');
    await exportAllData();

    expect(fileTransfer.sharedFiles).toMatchObject([{ name: 'worthwhile-backup-2027-01-21.json' }]);
  });

  test('Settings shows the time of the last export, also after a restart', async () => {
    const context = await renderApp({ url: '/settings' });

    await exportAllData();
    expect(screen.getByText('Last export: Today, 3:41 PM')).toBeOnTheScreen();

    await relaunchApp(context, '/settings');
    expect(screen.getByText('Last export: Today, 3:41 PM')).toBeOnTheScreen();
  });

  test('a failed export shows the error toast', async () => {
    const { fileTransfer } = await renderApp({ url: '/settings' });
    fileTransfer.shouldFail = true;

    await exportAllData();

    expect(screen.getByText('Couldn’t export your data')).toBeOnTheScreen();
  });
});

describe('erase', () => {
  test('the button is disabled until the word is typed', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Erase all data');
    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();

    await fillField('Type “erase” to confirm', 'Erase');

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeEnabled();
  });

  test('cancelling keeps the data', async () => {
    const { database } = await renderApp({ url: '/settings', records: buildCompleteRecords() });

    await pressButton('Erase all data');
    await pressButton('Cancel');

    expect(await database.read(listProjects)).toHaveLength(2);
  });

  test('erasing returns to the empty Dashboard', async () => {
    await renderApp({ url: '/settings', records: buildCompleteRecords() });

    await eraseAllData();

    expect(screen.getByText('Create your first project')).toBeOnTheScreen();
  });

  test('the dialog says that a live session is discarded', async () => {
    await renderApp({ url: '/settings', ...buildDeepWorkOptions() });

    await pressButton('Erase all data');

    expect(screen.getByText(/^Your Deep Work session will be discarded/)).toBeOnTheScreen();
  });

  test('erasing closes a changed editor that is open in a tab', async () => {
    await renderApp({ url: '/time', windowSize: 'wide', records: buildCompleteRecords() });
    await pressButton(/^Launch post/);
    await fillField('Note', 'Changed');
    await openTab('Settings');

    await eraseAllData();
    await openTab('Time');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('erasing dismisses a pending Undo', async () => {
    await renderApp({ url: '/time', windowSize: 'wide', records: buildCompleteRecords() });
    await pressButton(/^Launch post/);
    await pressButton('Delete entry');
    await openTab('Settings');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await eraseAllData();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a failed erase shows the error toast', async () => {
    const { databaseDriver } = await renderApp({ url: '/settings' });
    jest.spyOn(databaseDriver, 'deleteFile').mockRejectedValue(new Error('Injected failure'));

    await eraseAllData();

    expect(screen.getByText('Couldn’t erase all data')).toBeOnTheScreen();
  });
});
