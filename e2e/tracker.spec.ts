import { expect, test } from './support/fixtures';
import {
  MINUTE_MS,
  openTrackerSheet,
  scrollUntilUncovered,
  TIMER_BANNER_LABEL,
} from './support/trackerActions';

test('a timer keeps counting across a reload and is saved to the time log', async ({ app }) => {
  await app.open('/time?scenario=sample');
  await openTrackerSheet(app, 'Start timer');
  await app.selectOption('Trailmark');
  await app.selectOption('Design');
  await app.fillField('Note', 'Elevation profile');
  await app.pressButton('Start timer');
  const banner = app.getControl('button', TIMER_BANNER_LABEL);
  await expect(banner).toBeVisible();

  await app.advanceClock(90 * MINUTE_MS);
  await app.reload();
  await expect(banner).toContainText(/1:3\d:\d\d/);
  await app.pressButton('Stop timer');

  await expect(app.getControl('button', /^Elevation profile, Trailmark.* 1h 3\dm/)).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a session with a pause and a reload logs its focused time once', async ({ app, page }) => {
  await app.open('/time?scenario=sample&blocker=granted');
  await openTrackerSheet(app, 'Deep Work');
  await app.selectOption('25 minutes');
  await app.pressButton('Start Deep Work');
  await expect(app.getText('Distractions blocked')).toBeVisible();

  await app.advanceClock(10 * MINUTE_MS);
  await app.pressButton('Pause');
  await expect(app.getText('of 25 min · paused')).toBeVisible();
  const remainingText = await page.getByRole('timer').innerText();
  await app.advanceClock(5 * MINUTE_MS);
  await app.reload();
  await expect(page.getByRole('timer')).toHaveText(remainingText);

  await app.pressButton('Resume');
  await expect(app.getControl('button', 'Pause')).toBeVisible();
  await app.advanceClock(15 * MINUTE_MS);
  await expect(app.getText('Session complete')).toBeVisible();
  await app.fillField('Note', 'Footnote parser');
  await app.pressButton('Done');
  await app.openTab('Time');

  await expect(app.getControl('button', /^Footnote parser, .* 25m, .*Deep Work/)).toHaveCount(1);
});

test('the Deep Work set-up is kept while the distraction picker is open', async ({ app }) => {
  await app.open('/?scenario=sample');
  await openTrackerSheet(app, 'Deep Work');
  await app.selectOption('90 minutes');

  await app.pressButton(/No apps selected/);
  await expect(app.getText('Track time')).toBeHidden();
  await app.pressButton('Close');

  await expect(app.getText('90 min')).toBeVisible();
});

test('Start and Stop need no scrolling with many activities', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/?scenario=extreme');
  await openTrackerSheet(app, 'Deep Work');
  await expect(app.getControl('button', 'Start Deep Work')).toBeInViewport({ ratio: 1 });

  await app.selectOption('Timer');
  await app.pressButton('Start timer');
  await app.pressButton(TIMER_BANNER_LABEL);

  await expect(app.getControl('button', 'Stop')).toBeInViewport({ ratio: 1 });
});

test('the timer sheet keeps a note through Keep editing and closes on Save', async ({
  app,
  page,
}) => {
  await app.open('/?scenario=sample');
  await app.pressButton('Start timer for Inkwell');
  await app.pressButton(TIMER_BANNER_LABEL);
  await app.fillField('Note', 'Footnote parser');

  await app.pressButton('Close sheet');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await app.pressButton('Stop timer');
  await app.openTab('Time');

  await expect(app.getControl('button', /^Footnote parser, Inkwell/)).toBeVisible();
});

test('at large text the phone banner omits the activity', async ({ app, page }) => {
  await page.setViewportSize({ width: 393, height: 852 });
  await app.open('/?scenario=sample&fontScale=2');

  await app.pressButton('Start timer for Inkwell');

  const banner = app.getControl('button', TIMER_BANNER_LABEL);
  await expect(banner).toHaveText(/^Inkwell\$\d+\.\d\d so far/);
});

test('the activity error is visible in a scrolled sheet in landscape', async ({ app, page }) => {
  await page.setViewportSize({ width: 852, height: 393 });
  await app.open('/project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await openTrackerSheet(app, 'Deep Work');
  await scrollUntilUncovered(app.getControl('button', /No apps selected/));

  await app.pressButton('Start Deep Work');

  await expect(app.getText('Activity')).not.toBeInViewport();
  await expect(app.getText('Choose an activity')).toBeInViewport({ ratio: 1 });
});
