import { test } from '../support/sceneFixtures';

test('distractions from the explanation to a saved selection', async ({ app, capture }) => {
  await app.open('/settings');
  await app.pressButton('Distractions, Set up');
  await capture('distractions-explanation');
  await app.pressButton('Grant access');
  await capture('distractions-empty');
  await app.pressButton('Choose apps');
  await capture('distractions-saved');
  await app.pressButton('Done');
  await app.pressButton('Unblock now');
  await capture('settings-unblocked');
});

test('blocking and alerts denied', async ({ app, capture }) => {
  await app.open('/settings?blocker=denied&alerts=denied');
  await app.pressButton('Distractions, Chosen');
  await app.pressButton('Change selection');
  await capture('distractions-denied');
  await app.pressButton('Close');
  await app.getControl('button', /^Alerts.*, Off$/).scrollIntoViewIfNeeded();
  await capture('settings-permissions-denied');
});

test('blocking unreachable', async ({ app, capture }) => {
  await app.open('/settings?blocker=failing');
  await app.pressButton('Distractions, Chosen');
  await app.pressButton('Change selection');
  await capture('distractions-unreachable');
  await app.pressButton('Close');
  await app.pressButton('Unblock now');
  await capture('settings-unblock-failed');
});

test('blocking unsupported and alerts inexact, as on Android', async ({ app, capture }) => {
  await app.open('/settings?blocker=unsupported&alerts=inexact');
  await app.getControl('button', /^Alerts.*, May be late$/).scrollIntoViewIfNeeded();
  await capture('settings-blocking-unsupported');
  await app.open('/distractions?blocker=unsupported');
  await capture('distractions-unsupported');
});
