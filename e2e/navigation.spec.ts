import { expect, test } from './support/fixtures';
import { openTrackerSheet, submitTimerSetup } from './support/trackerActions';

test('a double tap on Add leaves its sheet open', async ({ app, page }) => {
  await app.open();
  const bounds = await app.getControl('button', 'Add').boundingBox();

  await page.mouse.dblclick(bounds.x + 20, bounds.y + 20, { delay: 30 });

  await expect(app.getControl('button', 'Release')).toBeInViewport({ ratio: 1 });
});

test('a tap on the backdrop closes a sheet that has opened', async ({ app, page }) => {
  await app.open();
  await app.pressButton('Add');
  await expect(app.getControl('button', 'Release')).toBeInViewport({ ratio: 1 });
  // A trial click waits until the opening animation has ended.
  await app.getControl('button', 'Release').click({ trial: true });

  await page.mouse.click(300, 100);

  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
});

test('a phone in landscape shows every tab above a live timer', async ({ app, page }) => {
  await page.setViewportSize({ width: 852, height: 393 });
  await app.open('/?scenario=sample');
  await openTrackerSheet(app, 'Start timer');
  await submitTimerSetup(app);

  await expect(app.getControl('tab', 'Settings')).toBeInViewport({ ratio: 1 });
});
