import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/sceneFixtures';

const TICK_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const TIMER_BANNER_LABEL = /\d:\d\d:\d\d/;

async function advancePastTick(app: AppDriver, durationMs: number) {
  await app.advanceClock(durationMs);
  await app.page.waitForTimeout(TICK_INTERVAL_MS);
}

function waitForAddSheetRemoval({ page }: AppDriver) {
  const addSheet = page.getByRole('dialog', { name: 'Add', includeHidden: true });
  return addSheet.waitFor({ state: 'detached' });
}

async function openTrackerSheet(app: AppDriver, menuItem: 'Start timer' | 'Deep Work') {
  await app.pressButton('Add');
  await app.pressButton(menuItem);
  await waitForAddSheetRemoval(app);
}

async function startTimer(app: AppDriver) {
  await app.pressButton('Start timer');
  await app.getControl('button', TIMER_BANNER_LABEL).waitFor();
}

async function startSession(app: AppDriver) {
  await app.pressButton('Start Deep Work');
  await app.getControl('button', 'Pause').waitFor();
}

test('timer', async ({ app, capture }) => {
  await app.open('/?scenario=sample');
  await app.pressButton('Add');
  await capture('add-sheet-default');
  await app.pressButton('Start timer');
  await waitForAddSheetRemoval(app);
  await capture('track-time-timer');
  await startTimer(app);
  await advancePastTick(app, 42 * MINUTE_MS);
  await capture('tracker-banner-dashboard');
  await app.openTab('Money');
  await capture('tracker-banner-money');

  await app.openTab('Dashboard');
  await app.pressButton(TIMER_BANNER_LABEL);
  await capture('timer-sheet-sample');
  await app.pickDate('Start', '2027-01-22T09:00');
  await capture('timer-sheet-invalid');
  await app.pressButton('Discard timer');
  await capture('timer-dialog-discard');
});

test('timer dialogs', async ({ app, capture }) => {
  await app.open('/?scenario=sample');
  await openTrackerSheet(app, 'Start timer');
  await startTimer(app);
  await app.pressButton('Start timer for Pingbird');
  await capture('timer-dialog-switch');
  await app.pressButton('Cancel');

  await advancePastTick(app, -HOUR_MS);
  await app.pressButton('Stop timer');
  await capture('timer-dialog-future-start');
  await app.pressButton('Cancel');

  await app.advanceClock(64 * HOUR_MS);
  await app.reload();
  await app.getText('Still working?').waitFor();
  await capture('timer-dialog-still-working');
  await app.pressButton('Stop now');
  await capture('timer-dialog-over-24-hours');
  await app.pressButton('Set the end time');
  await capture('stop-at-sheet-sample');
  await app.pickDate('End', '2027-01-23T09:00');
  await capture('stop-at-sheet-invalid');
});

test('Deep Work', async ({ app, capture }) => {
  await app.open('/?scenario=sample&blocker=granted');
  await openTrackerSheet(app, 'Deep Work');
  await capture('track-time-deep-work');
  await startSession(app);
  await app.pressButton('End early');
  await capture('deep-work-dialog-too-short');
  await app.pressButton('Keep going');
  await advancePastTick(app, 18 * MINUTE_MS);
  await capture('deep-work-running');

  await app.pressButton('Session options');
  await capture('deep-work-menu');
  await app.pressButton('Delete session');
  await capture('deep-work-dialog-delete');
  await app.pressButton('Keep going');
  await app.pressButton('Pause');
  await capture('deep-work-paused');
  await advancePastTick(app, 40 * MINUTE_MS);
  await app.getText('Apps are unblocked until you resume').waitFor();
  await capture('deep-work-paused-unblocked');

  await app.pressButton('Minimise');
  await capture('tracker-banner-deep-work-paused');
  await app.pressButton('Resume Deep Work');
  await capture('tracker-banner-deep-work');
  await advancePastTick(app, HOUR_MS);
  await app.getText('Session complete').waitFor();
  await capture('deep-work-summary');
});

test('tracker with extreme data', async ({ app, capture }) => {
  await app.open('/?scenario=extreme&blocker=denied');
  await openTrackerSheet(app, 'Start timer');
  await capture('track-time-extreme');
  await startTimer(app);
  await advancePastTick(app, 7 * HOUR_MS);
  await capture('tracker-banner-extreme');
  await app.pressButton(TIMER_BANNER_LABEL);
  await capture('timer-sheet-extreme');
  await app.pressButton('Discard timer');
  await app.pressButton('Discard');

  await openTrackerSheet(app, 'Deep Work');
  await app.selectOption('120 minutes');
  await startSession(app);
  await advancePastTick(app, 35 * MINUTE_MS);
  await capture('deep-work-blocking-off');
  await app.pressButton('End early');
  await app.getText('Session ended early').waitFor();
  await capture('deep-work-summary-extreme');
  await app.fillField('Note', 'A long note. '.repeat(160));
  await app.pressButton('Done');
  await capture('deep-work-summary-invalid');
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
  await capture('track-time-no-selection');
  await app.pressButton('Start Deep Work');
  await capture('track-time-invalid');
});

test('Track time with failing storage', async ({ app, capture }) => {
  await app.open('/?scenario=sample&storage=failing&blocker=unsupported');
  await openTrackerSheet(app, 'Deep Work');
  await capture('track-time-unsupported');
  await app.pressButton('Start Deep Work');
  await capture('track-time-failed-save');
});

test('Deep Work with failing storage', async ({ app, capture }) => {
  await app.open('/?scenario=sample&blocker=granted');
  await openTrackerSheet(app, 'Deep Work');
  await startSession(app);
  await app.getText('Distractions blocked').waitFor();
  await app.open('/?storage=failing', '2027-01-21T16:00:00-05:00');
  await app.pressButton('End early');
  await app.getText('Apps are unblocked').waitFor();
  await capture('deep-work-failed-end');
  await app.open('/?storage=failing', '2027-01-21T18:00:00-05:00');
  await app.getControl('button', 'Save session').waitFor();
  await capture('deep-work-failed-save');
});

test('tracker with unreadable storage', async ({ app, capture }) => {
  await app.open('/deep-work?storage=unreadable');
  await capture('deep-work-load-error');
  await app.pressButton('Minimise');
  await openTrackerSheet(app, 'Start timer');
  await capture('track-time-load-error');
});
