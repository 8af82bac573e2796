import { readFile } from 'node:fs/promises';

import type { AppDriver } from './support/AppDriver';
import { readCsvFixture } from './support/csvFiles';
import { expect, test } from './support/fixtures';

async function downloadExport(app: AppDriver) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(/^Export [\d,]+ (entries|rows)$/);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('a Toggl file becomes projects and entries that survive a reload', async ({ app }) => {
  await app.open('/import-time');
  await app.chooseFile('toggl.csv', readCsvFixture('toggl-classic.csv'));
  await app.pressButton(/^Set your hourly rate/);
  await app.fillField('Default hourly rate', '60');
  await app.pressButton('Save rate');
  await expect(app.getText('$155.00')).toBeVisible();

  await app.pressButton('Import 3 entries');
  await app.pressButton('Done');
  await app.openTab('Time');
  await app.reload();

  await expect(app.getText('Café mock-ups')).toBeVisible();
});

test('Undo after a double tap on Import returns the app to its empty state', async ({ app }) => {
  await app.open('/import-time');
  await app.chooseFile('hours.csv', readCsvFixture('spreadsheet.csv'));
  await app.getControl('button', 'Import 2 entries').dblclick({ delay: 100 });

  await app.pressButton('Undo import');
  await expect(app.getText('Import undone')).toBeVisible();
  await app.pressButton('Close');

  await expect(app.getText('Create your first project')).toBeVisible();
});

test('importing the downloaded time export adds nothing', async ({ app }) => {
  await app.open('/settings?scenario=sample');
  await app.pressButton('Export CSV');
  const { name, bytes } = await downloadExport(app);
  await app.pressButton('Close');

  await app.pressButton('Import time entries');
  await app.chooseFile(name, bytes);

  await expect(app.getText('You already have the entries in this file.')).toBeVisible();
  await expect(app.getControl('button', /^Rejected rows/)).toHaveCount(0);
});

test('the money export contains only the chosen period', async ({ app }) => {
  await app.open('/export-csv?scenario=sample');
  await app.selectOption('Money');
  await app.pressButton('Period, All time');
  await app.selectOption('Last month');
  await expect(app.getText('1–31 Dec 2026')).toBeVisible();

  const { name, bytes } = await downloadExport(app);

  expect(name).toBe('worthwhile-money-2026-12-01-to-2026-12-31.csv');
  const [, ...lines] = bytes.toString().trim().split('\r\n');
  expect(new Set(lines.map((line) => line.slice(0, 7)))).toEqual(new Set(['2026-12']));
});
