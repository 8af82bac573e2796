import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';
import {
  HOUR_MS,
  MINUTE_MS,
  openTrackerSheet,
  scrollUntilUncovered,
  selectAddMenuItem,
  submitTimerSetup,
  TIMER_BANNER_LABEL,
} from '../support/trackerActions';

test('timer', async ({ app, page, capture }) => {
  await app.open('/?scenario=sample');
  await app.pressButton('Add');
  await app.getControl('button', 'Release').waitFor();
  await capture('add-sheet-default');
  const resumeQuery = await suspendStatement(page, 'AS lastActivityId');
  await selectAddMenuItem(app, 'Start timer');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('track-time-loading');
  await resumeQuery();
  await app.getControl('textbox', 'Note').waitFor();
  await capture('track-time-timer');

  await submitTimerSetup(app);
  await app.advanceClock(42 * MINUTE_MS);
  await app.getText(/^0:4\d:\d\d$/).waitFor();
  await capture('tracker-banner-dashboard');
  await app.openTab('Money');
  await app.getControl('radio', 'Expenses').waitFor();
  await capture('tracker-banner-money');

  await app.openTab('Dashboard');
  await app.pressButton(TIMER_BANNER_LABEL);
  await app.getControl('radio', 'Coding').waitFor();
  await capture('timer-sheet-sample');
  await app.pressButton('Discard timer');
  await app.getText('Discard this timer?').waitFor();
  await capture('timer-dialog-discard');
  await app.pressButton('Keep going');
  await app.pickDate('Start', '2027-01-22T09:00');
  await app.getText('The start can’t be in the future').waitFor();
  await capture('timer-sheet-invalid');

  await app.open('/?storage=failing', '2027-01-21T16:30:00-05:00');
  await app.pressButton(TIMER_BANNER_LABEL);
  await app.fillField('Note', 'Launch post');
  await app.pressButton('Save');
  await app.getText('Couldn’t save the timer').waitFor();
  await capture('timer-sheet-failed-save');
});

test('timer dialogs', async ({ app, capture }) => {
  await app.open('/?scenario=sample');
  await openTrackerSheet(app, 'Start timer');
  await submitTimerSetup(app);
  await app.pressButton('Start timer for Trailmark');
  await app.getText('Stop the timer first?').waitFor();
  await capture('timer-dialog-switch');
  await app.pressButton('Cancel');

  await app.advanceClock(-HOUR_MS);
  await app.getText('0:00:00').waitFor();
  await app.pressButton('Stop timer');
  await app.getText('Nothing to save yet').waitFor();
  await capture('timer-dialog-future-start');
  await app.pressButton('Cancel');

  await app.advanceClock(64 * HOUR_MS);
  await app.reload();
  await app.getText('Still working?').waitFor();
  await capture('timer-dialog-still-working');
  await app.pressButton('Stop now');
  await app.getText('That’s over 24 hours').waitFor();
  await capture('timer-dialog-over-24-hours');
  await app.pressButton('Set the end time');
  await app.getText('Stop and save').waitFor();
  await capture('stop-at-sheet-sample');
  await app.pickDate('End', '2027-01-23T09:00');
  await app.getText('An entry can last at most 24 hours').waitFor();
  await capture('stop-at-sheet-invalid');
  await app.pickDate('End', '2027-01-21T18:00');
  await app.pressButton('Stop and save');
  await app.getText(/saved to your time log$/).waitFor();
  await capture('timer-saved');
});

test('timer with extreme data', async ({ app, capture }) => {
  await app.open('/?scenario=extreme');
  await openTrackerSheet(app, 'Start timer');
  await app.getControl('textbox', 'Note').waitFor();
  await capture('track-time-extreme');
  await submitTimerSetup(app);
  await app.advanceClock(7 * HOUR_MS);
  await app.getText(/^7:\d\d:\d\d$/).waitFor();
  await capture('tracker-banner-extreme');
  await app.pressButton(TIMER_BANNER_LABEL);
  await app.getText('Discard timer').waitFor();
  await capture('timer-sheet-extreme');
});

test('Track time without projects', async ({ app, capture }) => {
  await app.open('/');
  await openTrackerSheet(app, 'Start timer');
  await app.getText('Create a project first').waitFor();
  await capture('track-time-empty');
  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await app.selectOption('Deep Work');
  await scrollUntilUncovered(app.getControl('button', /No apps selected/));
  await capture('track-time-no-selection');
  await app.pressButton('New activity');
  await app.fillField('Activity name', 'Research');
  await capture('track-time-new-activity');
  await app.pressButton('Cancel');
  await app.pressButton('Start Deep Work');
  await app.getText('Choose an activity').waitFor();
  await capture('track-time-invalid');
});

test('Track time with failing storage', async ({ app, capture }) => {
  await app.open('/?scenario=sample&storage=failing&blocker=unsupported');
  await openTrackerSheet(app, 'Deep Work');
  await scrollUntilUncovered(app.getText('App blocking isn’t available on this device.'));
  await capture('track-time-unsupported');
  await app.pressButton('Start Deep Work');
  await app.getText('Couldn’t start Deep Work').waitFor();
  await capture('track-time-failed-save');
});

test('tracker with unreadable storage', async ({ app, capture }) => {
  await app.open('/deep-work?storage=unreadable');
  await app.getControl('button', 'Try again').waitFor();
  await capture('deep-work-load-error');
  await app.pressButton('Minimise');
  await openTrackerSheet(app, 'Start timer');
  await app.getControl('dialog', 'Track time').getByText('Try again').waitFor();
  await capture('track-time-load-error');
});
