import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

async function openProject(app: AppDriver, cardName: RegExp) {
  await app.pressButton(cardName);
  await app.getControl('tab', 'Changelog').waitFor();
}

/** Selects the tab `name` and scrolls to `contentText`, which a small window has below the summary. */
async function openProjectTab(app: AppDriver, name: string, contentText: string) {
  // On tablets the side navigation has tabs with the same names.
  await app.getControl('tablist', 'Project sections').getByRole('tab', { name }).click();
  await app.getText(contentText).first().scrollIntoViewIfNeeded();
}

test('sample project', async ({ app, page, capture }) => {
  await app.open('/?scenario=sample');
  const resumeQuery = await suspendStatement(page, 'AS releaseCount');
  await app.pressButton(/^Inkwell,/);
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('project-detail-loading');
  await resumeQuery();
  await app.getControl('button', 'Log time').waitFor();
  await capture('project-time-sample');
  await openProjectTab(app, 'Money', 'App Store payout');
  await capture('project-money-sample');
  await openProjectTab(app, 'Changelog', '2.4');
  await capture('changelog-sample');
  await app.pressButton(/^Period,/);
  await capture('project-detail-period-sheet');
  await app.pressButton('Use this range');
  await capture('project-detail-custom-range');

  await app.pressButton('Project menu');
  await capture('project-detail-menu');
  await app.pressButton('Archive project');
  await app.pressButton('Archive');
  await app.getControl('button', /^Archived\./).scrollIntoViewIfNeeded();
  await capture('project-detail-archived');
  await app.pressButton(/^Archived\./);
  await app.getText('Project restored').waitFor();
  await app.getText('Project restored').waitFor({ state: 'hidden' });

  await app.pressButton(/^2\.4,/);
  await capture('release-form-edit');
  await app.pressButton('Delete release');
  await app.getText('Release deleted').waitFor();
  await capture('changelog-undo');
});

test('empty project', async ({ app, capture }) => {
  await app.open('/projects/unknown');
  await app.getText('Project not found').waitFor();
  await capture('project-detail-not-found');
  await app.pressButton('Go to Dashboard');
  await app.pressButton('Add');
  await app.pressButton('Release');
  await app.getText('Create a project first').waitFor();
  await capture('release-form-no-project');
  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await app.getControl('button', 'Project, Inkwell').waitFor();
  await capture('release-form-empty');
  await app.pressButton('Close');

  await openProject(app, /^Inkwell,/);
  await capture('project-time-empty');
  await openProjectTab(app, 'Money', 'No transactions in this period');
  await capture('project-money-empty');
  await openProjectTab(app, 'Changelog', 'No releases yet');
  await capture('changelog-empty');
});

test('extreme project', async ({ app, capture }) => {
  await app.open('/?scenario=extreme');
  await openProject(app, /^🚀 Project 2/);
  await capture('project-time-extreme');
  await openProjectTab(app, 'Changelog', '20 Jan 2027');
  await capture('changelog-extreme');
  await app.pressButton(/^10\.20\.30/);
  await capture('release-form-extreme');
});

test('release form errors', async ({ app, capture }) => {
  await app.open('/release?scenario=sample&storage=failing');
  await app.fillField('Version', '1.0.0-release-candidate.1');
  await app.pressButton('Save release');
  await app.getText('Say what shipped').waitFor();
  await capture('release-form-invalid');
  await app.fillField('Version', '2.5');
  await app.fillField('What shipped', 'Footnotes');
  await app.pressButton('Project, Choose');
  await capture('release-form-project-sheet');
  await app.selectOption('Inkwell');
  await app.pressButton('Save release');
  await app.getText('Couldn’t save the release').waitFor();
  await capture('release-form-failed-save');
});

test('project load error', async ({ app, capture }) => {
  await app.open('/projects/unknown?storage=unreadable');
  await app.getText('Couldn’t load this').waitFor();
  await capture('project-detail-load-error');
});
