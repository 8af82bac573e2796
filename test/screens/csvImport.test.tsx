import { screen } from 'expo-router/testing-library';

import { listProjects } from '@/database/projects';

import { buildProject } from '../builders';
import { importText, listStoredEntries, readCsvFixture } from '../csvImport';
import { createPickedFile } from '../fakes/FakeFileTransfer';
import { renderApp } from '../renderApp';
import { pressGuardedButton } from '../timedActions';
import { fillField, pressButton, selectOption } from '../userActions';

const TOGGL_FILE = readCsvFixture('toggl-classic.csv');
const AMBIGUOUS_FILE = 'Date,Project,Hours\n03/04/2025,Inkwell,2';

async function openFile(
  content: string | Uint8Array,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const context = await renderApp({ url: '/import-time', ...options });
  context.fileTransfer.pickerResult = createPickedFile('time.csv', content);
  await pressButton('Choose a file');
  return context;
}

test('Settings opens the import screen', async () => {
  await renderApp({ url: '/settings' });
  await pressButton('Import time entries');
  expect(screen.getByRole('heading', { name: 'Bring your history' })).toBeOnTheScreen();
});

test('cancelling the picker stays on the first step', async () => {
  await renderApp({ url: '/import-time' });
  await pressButton('Choose a file');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('progress is shown while the file is read', async () => {
  const context = await renderApp({ url: '/import-time' });
  context.fileTransfer.pickerResult = {
    name: 'time.csv',
    sizeBytes: 1,
    readBytes: () => new Promise(() => undefined),
  };
  await pressButton('Choose a file');
  expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
});

test('a file in another encoding shows how to save it', async () => {
  await openFile(Buffer.from('Date,Note,Hours\n2025-04-03,Café,1', 'latin1'));
  expect(screen.getByText(/Save it as UTF-8/)).toBeOnTheScreen();
});

test('the preview shows the entry count, the time and the cost', async () => {
  await openFile(TOGGL_FILE, { settings: { defaultHourlyRateMinor: 6000 } });
  for (const text of ['3 entries', '2h 35m', '$155.00'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the preview lists a rejected row with its line and reason', async () => {
  await openFile(TOGGL_FILE);
  await pressButton('Rejected rows, 1');
  expect(screen.getByText('Line 5')).toBeOnTheScreen();
  expect(screen.getByText('The duration is zero')).toBeOnTheScreen();
});

test('“Show more” reaches the end of a long list of rejected rows', async () => {
  await openFile(`Date,Hours${'\n2025-04-03,0'.repeat(51)}`);
  await pressButton('Rejected rows, 51');
  await pressButton('Show more');
  expect(screen.getByText('Line 52')).toBeOnTheScreen();
});

test('a default rate set in the preview updates the cost', async () => {
  await openFile(TOGGL_FILE);
  await pressButton(/^Set your hourly rate/);
  await fillField('Default hourly rate', '60');
  await pressButton('Save rate');
  expect(screen.getByText('$155.00')).toBeOnTheScreen();
});

test('the preview does not ask for a default rate that no entry would use', async () => {
  const projects = [buildProject({ name: 'Trailmark', hourlyRateMinor: 8000 })];
  await openFile(readCsvFixture('kimai.csv'), { records: { projects } });
  expect(screen.getByText('$280.00')).toBeOnTheScreen();
  expect(screen.queryByText(/^Set your hourly rate/)).toBeNull();
});

test('an undecided date order disables the import', async () => {
  await openFile(AMBIGUOUS_FILE);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('the chosen date order can be changed', async () => {
  await openFile(AMBIGUOUS_FILE);
  await selectOption('Day first');
  await pressButton('Date order, Day first');
  await selectOption('Month first');
  expect(screen.getByText('4 Mar 2025, 9:00 AM – 11:00 AM')).toBeOnTheScreen();
});

test('the chosen duration unit is applied to the preview', async () => {
  await openFile('Date,Duration\n2025-04-03,90');
  await selectOption('Minutes');
  expect(screen.getByText('3 Apr 2025, 9:00 AM – 10:30 AM')).toBeOnTheScreen();
});

test('a corrected column is used for the import', async () => {
  const context = await openFile('Date,Product,Hours\n2025-04-03,Inkwell,2');
  await pressButton('Project, None');
  await selectOption('Product');
  await pressButton('Import 1 entry');
  expect(await listStoredEntries(context)).toMatchObject([{ projectName: 'Inkwell' }]);
});

test('a file that was imported before has nothing to import', async () => {
  await openFile(TOGGL_FILE, { prepare: (context) => importText(context, TOGGL_FILE) });
  expect(screen.getByRole('button', { name: 'Duplicates, 3' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('leaving a corrected preview asks first', async () => {
  await openFile(AMBIGUOUS_FILE);
  await selectOption('Day first');
  await pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a failed import shows the toast and keeps the choices', async () => {
  const context = await openFile(AMBIGUOUS_FILE);
  await selectOption('Day first');
  context.databaseDriver.failWrites();
  await pressButton('Import 1 entry');
  expect(screen.getByText('Couldn’t import the entries')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Date order, Day first' })).toBeOnTheScreen();
});

test('the second tap of a double tap on Import does not close the result', async () => {
  await openFile(TOGGL_FILE);
  await pressButton('Import 3 entries');
  await pressButton('Done');
  expect(screen.getByRole('button', { name: 'Undo import' })).toBeOnTheScreen();
});

test('Undo removes the entries and their new projects', async () => {
  const context = await openFile(TOGGL_FILE);
  await pressButton('Import 3 entries');
  await pressGuardedButton('Undo import');
  expect(screen.getByText('Import undone')).toBeOnTheScreen();
  expect(await context.database.read(listProjects)).toEqual([]);
});

test('a failed Undo shows the toast and can be repeated', async () => {
  const context = await openFile(TOGGL_FILE);
  await pressButton('Import 3 entries');
  context.databaseDriver.failWrites();
  await pressGuardedButton('Undo import');
  expect(screen.getByText('Couldn’t undo the import')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo import' })).toBeEnabled();
});
