import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { swipeRowOpen } from './support/gestures';

/** From 21 January to 21 April 2027. */
const THREE_MONTHS_MS = 90 * 24 * 60 * 60 * 1000;

/** Starts from an empty app, and ends in an unsaved expense of 100.00 that three projects share. */
async function fillSharedExpense(app: AppDriver) {
  await app.open();
  for (const name of ['Inkwell', 'Trailmark', 'Pingbird']) {
    await app.pressButton('New project');
    await app.fillField('Name', name);
    await app.pressButton('Save project');
    await expect(app.getControl('button', 'Save project')).toBeHidden();
  }
  await app.openTab('Money');
  await app.pressButton('Add expense');
  await expect(app.getControl('textbox', 'Amount')).toBeFocused();
  await app.page.keyboard.type('100');
  await app.page.keyboard.press('Enter');
  await expect(app.getControl('textbox', 'Note')).toBeFocused();
  await app.page.keyboard.type('Server');
  await app.pressControl('checkbox', 'Trailmark');
  await app.pressControl('checkbox', 'Pingbird');
}

async function filterByProject(app: AppDriver, name: string) {
  await app.pressButton(/^Filter by project/);
  await app.selectOption(name);
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

test('a split expense is deleted by a swipe and restored by Undo', async ({ app }) => {
  await fillSharedExpense(app);
  await app.selectOption('Percent');
  await app.fillField('Inkwell share in percent', '50');
  await app.fillField('Trailmark share in percent', '30');
  await expect(app.getText('13.33 % over')).toBeVisible();
  await app.fillField('Pingbird share in percent', '20');
  await app.pressButton('Save expense');
  await filterByProject(app, 'Trailmark');
  const row = app.getControl('button', 'Server, 3 projects, −$30.00 of $100.00');
  await expect(row).toBeVisible();

  await swipeRowOpen(row);
  await app.pressButton('Delete');
  await expect(app.getText('No transactions yet')).toBeVisible();

  await app.pressButton('Undo');
  await expect(row).toBeVisible();
});

test('a monthly shared expense has the right totals three months later', async ({ app }) => {
  await fillSharedExpense(app);
  await app.pressButton('Repeat, Never');
  await app.selectOption('Monthly');
  await app.pressButton('Save expense');
  const rows = app.getControl('button', 'Server, 3 projects, −$100.00, Monthly');
  await expect(rows).toHaveCount(1);

  await app.advanceClock(THREE_MONTHS_MS);
  await app.reload();

  await expect(rows).toHaveCount(4);
  await expect(app.getText('Cash profit · April')).toBeVisible();
  await expect(app.getControl('button', 'Cash profit, −$100.00')).toBeVisible();
  await filterByProject(app, 'Inkwell');
  await expect(app.getControl('button', 'Cash profit, −$33.34')).toBeVisible();
  await app.openTab('Dashboard');
  // This opens the period sheet on a phone, and is the selected segment on a tablet.
  await app
    .getControl('button', /This month/)
    .or(app.getControl('radio', 'This month'))
    .click();
  await app.selectOption('All time');
  await expect(app.getControl('button', 'Profit, −$400')).toBeVisible();
  await expect(app.getText('−$133.36')).toBeVisible();
});
