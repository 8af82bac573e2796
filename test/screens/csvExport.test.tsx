import { screen } from 'expo-router/testing-library';

import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '../builders';
import { GERMAN_LOCALE } from '../fakes/locales';
import { renderApp } from '../renderApp';
import { pressButton, selectOption } from '../userActions';

function renderExport(options: Parameters<typeof renderApp>[0] = {}) {
  const projects = ['Inkwell', 'Trailmark', 'Pingbird'].map((name) => buildProject({ name }));
  const activity = buildActivity();
  const timeEntries = [Date.UTC(2026, 11, 10), Date.UTC(2027, 0, 10)].map((startMs) =>
    buildTimeEntry(projects[0], activity, { startMs }),
  );
  const records = {
    projects,
    activities: [activity],
    timeEntries,
    transactions: [buildTransaction(projects)],
  };
  return renderApp({ url: '/export-csv', records, ...options });
}

test('Settings opens the export of all time entries', async () => {
  await renderExport({ url: '/settings' });
  await pressButton('Export CSV');
  expect(screen.getByText('2 entries')).toBeOnTheScreen();
});

test('the summary of all time names no dates', async () => {
  await renderExport();
  expect(screen.queryByText(/Dec 2026/)).toBeNull();
});

test('the summary of a period names its dates', async () => {
  await renderExport();
  await pressButton('Period, All time');
  await selectOption('Last month');
  expect(screen.getByText('1–31 Dec 2026')).toBeOnTheScreen();
});

test('the shared file is named after its contents and period', async () => {
  const context = await renderExport();
  await pressButton('Period, All time');
  await selectOption('Last year');
  await pressButton('Export 1 entry');
  expect(context.fileTransfer.sharedFiles).toMatchObject([
    { name: 'worthwhile-time-2026-01-01-to-2026-12-31.csv', format: 'csv' },
  ]);
});

test('the money file follows the device’s number format', async () => {
  const context = await renderExport({ locale: GERMAN_LOCALE });
  await selectOption('Money');
  await pressButton('Export 3 rows');
  expect(context.fileTransfer.sharedFiles[0].content).toContain(';Inkwell;;;33,34;EUR;');
});

test('a period without records cannot be exported', async () => {
  await renderExport();
  await selectOption('Money');
  await pressButton('Period, All time');
  await selectOption('Last year');
  expect(screen.getByText('No money is logged in this period.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('a double tap shares one file', async () => {
  const context = await renderExport();
  await pressButton('Export 2 entries');
  await pressButton('Export 2 entries');
  expect(context.fileTransfer.sharedFiles).toHaveLength(1);
});

test('a failed export shows the toast and keeps the choices', async () => {
  const context = await renderExport();
  await selectOption('Money');
  context.fileTransfer.shouldFail = true;
  await pressButton('Export 3 rows');
  expect(screen.getByText('Couldn’t export the file')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Money' })).toBeChecked();
});
