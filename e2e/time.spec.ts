import { expect, test } from './support/fixtures';
import { swipeRowOpen } from './support/gestures';

const FIRST_ROW = /^Launch post, Inkwell, Marketing, 11:05 AM/;

test.beforeEach(({ app }) => app.open('/time?scenario=sample'));

test('a manual entry is listed with its cost after a reload', async ({ app }) => {
  const row = app.getControl('button', /^Press kit, .*1:00 PM, 1h 30m, \$75\.00$/);
  await app.pressButton('New entry');
  await app.pickDate('Start', '2027-01-21T13:00');
  await app.fillField('Duration', '1h30');
  await app.fillField('Note', 'Press kit');
  await app.pressButton('Save entry');
  await row.waitFor();

  await app.reload();

  await expect(row).toBeVisible();
});

test('an edit changes the row and the week’s total', async ({ app }) => {
  await app.pressButton(FIRST_ROW);
  await app.fillField('Duration', '2:30');
  await app.pressButton('Save entry');

  await expect(app.getControl('button', FIRST_ROW)).toContainText('$125.00');
  await expect(app.getText('16h 50m')).toBeVisible();
});

test('Undo restores an entry that was deleted with a swipe', async ({ app }) => {
  const row = app.getControl('button', FIRST_ROW);
  await swipeRowOpen(row);
  await app.pressButton('Delete');
  await expect(row).toBeHidden();

  await app.pressButton('Undo');

  await expect(row).toBeVisible();
});

test('a search lists only the matching entries', async ({ app }) => {
  await app.pressButton('Search');
  await app.fillField('Search entries', 'ROUTE');

  await expect(app.getControl('button', /^Restart (?!Route)/)).toHaveCount(0);
  await expect(app.getText('Route recording').first()).toBeVisible();
});

test('scrolling loads older pages', async ({ app, page }) => {
  await app.getControl('button', FIRST_ROW).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    expect(await app.getControl('heading', /October 2026$/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [200] });
});

test('narrowing the window keeps the input of the editor pane', async ({ app, page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await app.getText('Nothing selected').waitFor();
  await app.pressButton(FIRST_ROW);
  await app.fillField('Note', 'Unsaved note');

  await page.setViewportSize({ width: 507, height: 834 });

  await expect(app.getControl('button', FIRST_ROW)).toBeHidden();
  await expect(app.getControl('textbox', 'Note')).toHaveValue('Unsaved note');
});
