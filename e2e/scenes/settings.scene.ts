import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

test('settings', async ({ app, page, capture }) => {
  await app.open('/settings?scenario=sample');
  await capture('settings-top');
  await app.getControl('button', 'Erase all data').evaluate((row) => row.scrollIntoView());
  await capture('settings-bottom');
  await app.pressButton(/^Default hourly rate, /);
  await capture('default-rate-open');
  await app.fillField('Default hourly rate', '1.234');
  await app.pressButton('Save rate');
  await capture('default-rate-invalid');
  await app.pressButton('Close sheet');
  await app.pressButton('Discard changes');
  await app.pressButton(/^Currency, /);
  await capture('currency-list');
  await app.fillField('Search currencies', 'doubloon');
  await capture('currency-no-results');
  await app.closeSheet();
  await app.pressButton(/^Week start, /);
  await capture('week-start-open');
  await app.closeSheet();
  const resumeQuery = await suspendStatement(page, 'activity_id = activities.id');
  await app.pressButton('Activities');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('activities-loading');
  await resumeQuery();
  await app.getControl('heading', 'Active').waitFor();
  await capture('activities-sample');
  await app.pressButton('Support');
  await app.pressButton('Archive');
  await app.getControl('heading', 'Archived').waitFor();
  await app.pressButton('Support');
  await capture('activity-archived');
  await app.closeSheet();
  await app.pressButton('Coding');
  await capture('activity-used');
  await app.pressButton('Rename');
  await app.fillField('Activity name', '');
  await app.pressButton('Save name');
  await capture('activity-invalid');
});

test('the first activity', async ({ app, capture }) => {
  await app.open('/settings/activities');
  await app.getText('No activities yet').waitFor();
  await capture('activities-empty');
  await app.pressButton('Add an activity');
  await app.fillField('Activity name', 'Research');
  await capture('activity-new');
  await app.pressButton('Add activity');
  await app.pressButton('Research. Not used');
  await capture('activity-unused');
});

test('extreme activities, unreadable storage and an unknown route', async ({ app, capture }) => {
  await app.open('/settings/activities?scenario=extreme');
  await app.getControl('heading', 'Active').waitFor();
  await capture('activities-extreme');
  await app.open('/settings/activities?storage=unreadable');
  await app.getControl('button', 'Try again').waitFor();
  await capture('activities-load-error');
  await app.open('/unknown');
  await capture('not-found-open');
});
