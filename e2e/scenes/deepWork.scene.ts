import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';
import {
  HOUR_MS,
  MINUTE_MS,
  openTrackerSheet,
  submitSessionSetup,
} from '../support/trackerActions';

test('Deep Work', async ({ app, capture }) => {
  await app.open('/?scenario=sample&blocker=granted');
  await openTrackerSheet(app, 'Deep Work');
  await app.getText('50 min').waitFor();
  await capture('track-time-deep-work');
  await submitSessionSetup(app);
  await app.pressButton('End early');
  await app.getText('Discard this session?').waitFor();
  await capture('deep-work-dialog-too-short');
  await app.pressButton('Keep going');
  await app.advanceClock(18 * MINUTE_MS);
  await app.getText(/^3\d:\d\d$/).waitFor();
  await capture('deep-work-running');

  await app.pressButton('Session options');
  await app.getText('Delete session').waitFor();
  await capture('deep-work-menu');
  await app.pressButton('Delete session');
  await app.getText('Delete this session?').waitFor();
  await capture('deep-work-dialog-delete');
  await app.pressButton('Keep going');
  await app.pressButton('Pause');
  await app.getText(/^Apps stay blocked until/).waitFor();
  await capture('deep-work-paused');
  await app.advanceClock(40 * MINUTE_MS);
  await app.getText('Apps are unblocked until you resume').waitFor();
  await capture('deep-work-paused-unblocked');

  await app.pressButton('Minimise');
  await app.getControl('button', 'Resume Deep Work').waitFor();
  await capture('tracker-banner-deep-work-paused');
  await app.pressButton('Resume Deep Work');
  await app.getControl('button', 'Pause Deep Work').waitFor();
  await capture('tracker-banner-deep-work');
  await app.advanceClock(HOUR_MS);
  await app.getText('Session complete').waitFor();
  await capture('deep-work-summary');
});

test('Deep Work with extreme data', async ({ app, page, capture }) => {
  await app.open('/?scenario=extreme&blocker=denied');
  await openTrackerSheet(app, 'Deep Work');
  await app.selectOption('120 minutes');
  const resumeQuery = await suspendStatement(page, 'AS entry WHERE deep_work_id');
  await app.pressButton('Start Deep Work');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('deep-work-loading');
  await resumeQuery();
  await app.advanceClock(35 * MINUTE_MS);
  await app.getText(/^1:2\d:\d\d$/).waitFor();
  await app.getText(/^Blocking is off/).waitFor();
  await capture('deep-work-blocking-off');

  await app.pressButton('End early');
  await app.getText('Session ended early').waitFor();
  await capture('deep-work-summary-extreme');
  await app.fillField('Note', 'A long note. '.repeat(160));
  await app.pressButton('Done');
  await app.getText(/^Use at most/).scrollIntoViewIfNeeded();
  await capture('deep-work-summary-invalid');
});

test('Deep Work with failing storage', async ({ app, capture }) => {
  await app.open('/?scenario=sample&blocker=granted');
  await openTrackerSheet(app, 'Deep Work');
  await submitSessionSetup(app);
  await app.getText('Distractions blocked').waitFor();
  await app.open('/?storage=failing', '2027-01-21T16:00:00-05:00');
  await app.pressButton('End early');
  await app.getText('Apps are unblocked').waitFor();
  await capture('deep-work-failed-end');
  await app.open('/?storage=failing', '2027-01-21T18:00:00-05:00');
  await app.getControl('button', 'Save session').waitFor();
  await capture('deep-work-failed-save');
});
