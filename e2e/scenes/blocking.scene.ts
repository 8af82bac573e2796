import { openSettings } from '../support/backupActions';
import { test } from '../support/sceneFixtures';
import { openTrackerSheet, submitSessionSetup } from '../support/trackerActions';

test('distractions from the explanation to a saved selection', async ({ app, capture }) => {
  await app.open('/settings');
  await app.pressButton('Distractions');
  await capture('distractions-explanation');
  await app.pressButton('Grant access');
  await app.getControl('heading', 'Choose what to block').waitFor();
  await capture('distractions-empty');
  await app.pressButton('Choose apps');
  await app.getControl('heading', 'Your selection is saved').waitFor();
  await capture('distractions-saved');
  await app.pressButton('Done');
  await app.pressButton('Unblock now');
  await app.getText('Your apps are unblocked').waitFor();
  await capture('settings-unblocked');
});

test('blocking and alerts denied', async ({ app, capture }) => {
  await app.open('/settings?blocker=denied&alerts=denied');
  await app.pressButton('Distractions');
  await app.pressButton('Change selection');
  await app.getControl('heading', 'Screen Time access is off').waitFor();
  await capture('distractions-denied');
  await app.pressButton('Close');
  await app.getControl('button', /^Alerts\. Off/).scrollIntoViewIfNeeded();
  await capture('settings-permissions-denied');
});

test('blocking unreachable', async ({ app, capture }) => {
  await app.open('/settings?blocker=failing');
  await app.pressButton('Distractions');
  await app.pressButton('Change selection');
  await app.getControl('heading', 'Couldn’t reach Screen Time').waitFor();
  await capture('distractions-unreachable');
  await app.pressButton('Close');
  await app.pressButton('Unblock now');
  await app.getText('Couldn’t turn off blocking').waitFor();
  await capture('settings-unblock-failed');
});

test('blocking unsupported and alerts inexact, as on Android', async ({ app, capture }) => {
  await app.open('/settings?blocker=unsupported&alerts=inexact');
  await app.getControl('button', /^Alerts\. May be late/).scrollIntoViewIfNeeded();
  await capture('settings-blocking-unsupported');
  await app.open('/distractions?blocker=unsupported');
  await capture('distractions-unsupported');
});

test('unblocking during a session', async ({ app, capture }) => {
  await app.open('/?scenario=sample&blocker=granted');
  await openTrackerSheet(app, 'Deep Work');
  await submitSessionSetup(app);
  await app.pressButton('Minimise');
  await openSettings(app);
  await app.pressButton('Unblock now');
  await app.getText('Unblock your apps?').waitFor();
  await capture('settings-unblock-confirmation');
});
