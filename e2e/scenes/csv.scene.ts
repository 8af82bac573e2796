import { readCsvFixture } from '../support/csvFiles';
import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

const LONG_PROJECT_NAME =
  '🚀 The subscription analytics dashboard for independent newsletter writers';
const LONG_ACTIVITY_NAME = 'Answering every message in the support inbox';

const EXTREME_FILE = [
  'Hours of all projects',
  'Date,Project,Activity,Notes (what was done and what is still left to do),Hours',
  ...Array.from({ length: 1200 }, (_, dayIndex) => {
    const date = new Date(Date.UTC(2020, 0, 1 + dayIndex)).toISOString().slice(0, 10);
    const hours = dayIndex % 20 === 19 ? 'most of the afternoon and some of the evening' : 22.5;
    return [date, LONG_PROJECT_NAME, LONG_ACTIVITY_NAME, 'Long note. '.repeat(20), hours].join(',');
  }),
  'Total,,,,',
].join('\n');

test('CSV export', async ({ app, page, capture }) => {
  await app.open('/settings?scenario=sample');
  const resumeQuery = await suspendStatement(page, 'AS allocationCount');
  await app.pressButton('Export CSV');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('export-csv-loading');
  await resumeQuery();
  await app.getText('In this file').waitFor();
  await capture('export-csv-time');
  await app.selectOption('Money');
  await capture('export-csv-money');
  await app.pressButton('Period, All time');
  await capture('export-csv-period');
  await app.pickDate('From', '2020-01-01');
  await app.pickDate('To', '2020-01-31');
  await app.pressButton('Use this range');
  await app.getText('No money is logged in this period.').waitFor();
  await capture('export-csv-empty');

  await app.open('/export-csv?scenario=extreme');
  await app.getText('In this file').waitFor();
  await capture('export-csv-extreme');
  await app.open('/export-csv?storage=unreadable');
  await app.getControl('button', 'Try again').last().waitFor();
  await capture('export-csv-load-error');
});

test('CSV import, from start to result', async ({ app, page, capture }) => {
  await app.open('/import-time');
  await capture('import-start');
  const resumeCheck = await suspendStatement(page, 'FROM activities');
  await app.chooseFile('Toggl 2024.csv', readCsvFixture('toggl-classic.csv'));
  await app.getControl('progressbar', 'Checking the file').waitFor();
  await capture('import-checking');
  await resumeCheck();
  await app.getText('Ready to import').waitFor();
  await capture('import-preview-no-rate');
  await app.pressButton(/^Set your hourly rate/);
  await app.fillField('Default hourly rate', '50');
  await app.pressButton('Save rate');
  await app.getText('$129.17').waitFor();
  await capture('import-preview');
  await app.pressButton('New projects, 2');
  await capture('import-new-projects');
  await app.closeSheet();
  await app.pressButton('Duration, Duration');
  await capture('import-column-choice');
  await app.closeSheet();
  await capture('import-columns');

  const resumeImport = await suspendStatement(page, 'INSERT INTO time_entries');
  await app.pressButton('Import 3 entries');
  await app.getControl('progressbar', 'Importing').waitFor();
  await capture('import-progress');
  await resumeImport();
  await app.getText('Import complete').waitFor();
  await capture('import-result');

  await app.open('/import-time?storage=failing');
  await app.chooseFile('Toggl 2024.csv', readCsvFixture('toggl-classic.csv'));
  await app.getText('Nothing to import').waitFor();
  await capture('import-nothing-new');
  await app.pressButton('Duplicates, 3');
  await capture('import-duplicates');
  await app.closeSheet();
  await app.chooseFile('Harvest.csv', readCsvFixture('harvest.csv'));
  await app.pressButton('Import 3 entries');
  await app.getText('Couldn’t import the entries').waitFor();
  await capture('import-failed-save');
});

test('CSV import of invalid, ambiguous and extreme files', async ({ app, capture }) => {
  await app.open('/import-time?scenario=extreme');
  await app.chooseFile('Hours.csv', Buffer.from('Date,Hours,Note\n2025-04-03,1,Café', 'latin1'));
  await app.getText('Can’t import this file').waitFor();
  await capture('import-refused');
  await app.chooseFile('Hours.csv', 'When,Project,Duration\n03/04/2025,Inkwell,90');
  await app.getText('Which column is which?').waitFor();
  await capture('import-question-columns');
  await app.pressButton('Date, None');
  await app.selectOption('When');
  await app.getText('How are dates written?').scrollIntoViewIfNeeded();
  await capture('import-question-date-order');
  await app.selectOption('Day first');
  await app.getText('Hours, minutes or seconds?').scrollIntoViewIfNeeded();
  await capture('import-question-duration-unit');

  await app.chooseFile('Clockify_Time_Report_Detailed_01_01_2020-14_04_2023.csv', EXTREME_FILE);
  await app.getControl('button', 'Import 1,140 entries').waitFor();
  await capture('import-preview-extreme');
  await app.getText('First entries').evaluate((heading) => heading.scrollIntoView());
  await capture('import-entries-extreme');
  await app.pressButton(/^Shortened names/);
  await capture('import-shortened-names');
  await app.closeSheet();
  await app.pressButton(/^Rejected rows/);
  await capture('import-rejected-rows');
});
