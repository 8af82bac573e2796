import { expect, test } from './support/fixtures';

test('a release added to a new project is on its card after a reload', async ({ app }) => {
  await app.open();
  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');

  await app.pressButton(/^Inkwell,/);
  await app.openTab('Changelog');
  await app.pressButton('Add release');
  await app.fillField('Version', '1.2');
  await app.fillField('What shipped', 'Markdown tables');
  await app.pressButton('Save release');
  await expect(app.getControl('button', /^1\.2, 21 Jan 2027, Markdown tables/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('1.2 · Today')).toBeVisible();

  await app.reload();

  await expect(app.getText('1.2 · Today')).toBeVisible();
});

test('a recycled card opens the project that it shows', async ({ app, page }) => {
  await app.open('/?scenario=extreme');
  const lastCard = app.getControl('button', /^Side project 37,/);
  await app.getControl('button', /^🚀 Project 1/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(lastCard).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await lastCard.click();

  await expect(app.getControl('heading', 'Side project 37')).toBeVisible();
});
