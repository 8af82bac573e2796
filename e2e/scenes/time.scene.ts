import { swipeRowOpen } from '../support/gestures';
import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

test('time log with sample data', async ({ app, capture }) => {
  await app.open('/time?scenario=sample');
  await app.getText('This week').waitFor();
  await capture('time-sample');
  await swipeRowOpen(app.getControl('button', /^Launch post, /).first());
  await capture('time-swiped');
  await app.pressButton('Delete');
  await app.getText('Entry deleted').waitFor();
  await capture('time-deleted');
  await app.getText('Entry deleted').waitFor({ state: 'hidden' });

  await app.pressButton(/^Filter by project/);
  await capture('time-project-filter');
  await app.selectOption('Inkwell');
  await app.pressButton(/^Filter by activity/);
  await capture('time-activity-filter');
  await app.selectOption('Coding');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.pressButton('Previous week');
  await app.getText('Last week').waitFor();
  await capture('time-filtered');

  await app.pressButton('Search');
  await app.fillField('Search entries', 'sync');
  await app.getText('Today').waitFor({ state: 'hidden' });
  await capture('time-search');
  await app.fillField('Search entries', 'zebra');
  await app.getText('No results').waitFor();
  await capture('time-no-results');
});

test('entry form with sample data', async ({ app, capture }) => {
  await app.open('/time?scenario=sample&storage=failing');
  await app.pressButton(/Deep Work$/);
  await app.getControl('textbox', 'Paused time').waitFor();
  await capture('time-entry-deep-work');
  await app.pressButton('Close');

  await app.pressButton('New entry');
  await app.getControl('textbox', 'Duration').waitFor();
  await capture('time-entry-new');
  await app.pressButton(/^Project, /);
  await capture('time-entry-project');
  await app.closeSheet();
  await app.pressButton(/^Activity, /);
  await capture('time-entry-activity');
  await app.pressButton('New activity');
  await capture('time-entry-new-activity');
  await app.closeSheet();

  await app.pickDate('End', '2027-01-21T08:00');
  await app.getText('The end must be after the start').scrollIntoViewIfNeeded();
  await capture('time-entry-invalid-end');
  await app.fillField('Duration', 'soon');
  await app.pressButton('Save entry');
  await app.getText(/^Enter a duration/).waitFor();
  await capture('time-entry-invalid');
  await app.pickDate('Start', '2027-01-21T10:15');
  await app.fillField('Duration', '1h30');
  await app.getText(/^Overlaps Inkwell/).waitFor();
  await capture('time-entry-overlap');
  await app.pressButton('Close');
  await capture('time-entry-discard-dialog');
  await app.pressButton('Keep editing');
  await app.pressButton('Save entry');
  await app.getText('Couldn’t save the entry').waitFor();
  await capture('time-entry-failed-save');
});

test('time with extreme data', async ({ app, capture }) => {
  await app.open('/time?scenario=extreme');
  await app.getText('This week').waitFor();
  await capture('time-extreme');
  await app.getText('Yesterday').evaluate((heading) => heading.scrollIntoView());
  await capture('time-extreme-rows');
  await app.pressButton(/\$240,000,000\.00/);
  await capture('time-entry-extreme');
  await app.pressButton(/^Activity, /);
  await capture('time-entry-activity-extreme');
});

test('time with no data', async ({ app, capture }) => {
  await app.open();
  await app.getText('Create your first project').waitFor();
  const resumeLoad = await suspendStatement(app.page, 'FROM activities');
  await app.openTab('Time');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('time-loading');
  await resumeLoad();
  await app.getText('No time logged yet').waitFor();
  await capture('time-no-project');
  await app.pressButton('New entry');
  await app.getText('Create a project first').waitFor();
  await capture('time-entry-no-project');
  await app.pressButton('Close');
  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await app.getControl('button', 'Log time').waitFor();
  await capture('time-empty');
});

test('time with unreadable storage', async ({ app, capture }) => {
  await app.open('/time?storage=unreadable');
  await app.getControl('button', 'Try again').waitFor();
  await capture('time-load-error');
  await app.pressButton('New entry');
  await capture('time-entry-load-error');
});
