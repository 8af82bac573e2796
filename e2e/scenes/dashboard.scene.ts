import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

async function archiveProject(app: AppDriver, name: string) {
  await app.pressButton(new RegExp(`^${name},`));
  await app.pressButton('Project menu');
  await app.pressButton('Archive project');
  await app.pressButton('Archive');
  await app.getControl('button', /^Archived\./).waitFor();
  await app.pressButton('Back');
  await app.getText('Project archived').waitFor({ state: 'hidden' });
}

test('first launch', async ({ app, capture }) => {
  await app.open();
  await app.getText('Create your first project').waitFor();
  await capture('dashboard-empty');
  await app.pressButton('Restore a backup or import');
  await capture('dashboard-import-sheet');
  await app.closeSheet();

  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await app.getText('Set your hourly rate').waitFor();
  await capture('dashboard-first-project');

  await archiveProject(app, 'Inkwell');
  await app.getText('All projects are archived').scrollIntoViewIfNeeded();
  await capture('dashboard-all-archived');
  await app.pressButton('1 archived project');
  await app.pressButton('Restore Inkwell');
  await app.getText('No archived projects').waitFor();
  await capture('archived-empty');
});

test('sample Dashboard', async ({ app, page, capture }) => {
  await app.open('/time?scenario=sample');
  const resumeQuery = await suspendStatement(page, 'FROM releases');
  await app.openTab('Dashboard');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('dashboard-loading');
  await resumeQuery();
  await app.getControl('button', /^Inkwell,/).waitFor();
  await capture('dashboard-sample');
  await app.pressButton('Start timer for Inkwell');
  await app.getControl('button', 'Stop timer').waitFor();
  await app.advanceClock(42 * 60_000);
  await app.getText(/^0:42:\d\d$/).waitFor();
  await capture('dashboard-tracking');
  await app.pressButton(/^Profit,/);
  await capture('dashboard-explanation');
  await app.pressButton('Got it');

  // Tablets show the periods in a segmented control instead of a sheet.
  if (await app.getControl('button', 'Period, This month').isVisible()) {
    await app.pressButton('Period, This month');
    await capture('dashboard-period-sheet');
  }
  await app.selectOption('All time');
  await app.getText('Paid for itself').first().waitFor();
  await capture('dashboard-all-time');
  await app.getControl('button', /^Trailmark,/).evaluate((card) => card.scrollIntoView());
  await capture('dashboard-scrolled');
});

test('archived sample project', async ({ app, capture }) => {
  await app.open('/?scenario=sample');
  await archiveProject(app, 'Trailmark');
  await app.pressButton('1 archived project');
  await app.getControl('button', 'Restore Trailmark').waitFor();
  await capture('archived-sample');
});

test('extreme Dashboard', async ({ app, capture }) => {
  await app.open('/archived?scenario=extreme');
  await app.getControl('button', 'Restore Side project 40').waitFor();
  await capture('archived-extreme');
  await app.pressButton('Back');
  await app.getControl('button', /^🚀 Project 1/).waitFor();
  await capture('dashboard-extreme');
});

test('Dashboard load error', async ({ app, capture }) => {
  await app.open('/archived?storage=unreadable');
  await app.getText('Couldn’t load this').waitFor();
  await capture('archived-load-error');
  await app.pressButton('Back');
  await capture('dashboard-load-error');
});
