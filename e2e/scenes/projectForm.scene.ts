import { test } from '../support/sceneFixtures';

test('the first project', async ({ app, capture }) => {
  await app.open('/project?storage=failing');
  await capture('project-form-first');
  await app.fillField('Default hourly rate', '1.234');
  await app.pressButton('Save project');
  await app.getText('Enter a name').waitFor();
  await capture('project-form-invalid');
  await app.fillField('Name', 'Inkwell');
  await app.fillField('Default hourly rate', '50');
  await app.pressButton('Close');
  await capture('discard-dialog-open');
  await app.pressButton('Keep editing');
  await app.pressButton('Save project');
  await app.getText('Couldn’t save the project').waitFor();
  await capture('project-form-failed-save');
});

for (const [scenario, cardName] of [
  ['sample', /^Inkwell/],
  ['extreme', /^🚀 Project 1/],
] as const) {
  test(`a project of the ${scenario} scenario`, async ({ app, capture }) => {
    await app.open(`/?scenario=${scenario}`);
    await app.pressButton(cardName);
    await app.pressButton('Project menu');
    await app.pressButton('Edit project');
    await app.getText('Save project').waitFor();
    await capture(`project-form-${scenario}`);
    await app.pressButton('Delete project');
    await app.getText('Delete for good').waitFor();
    await capture(`project-delete-${scenario}`);
    await app.pressButton('Archive instead');
    await app.getText('Archive').waitFor();
    await capture(`project-archive-${scenario}`);
    await app.pressButton('Cancel');
    await app.fillField('Hourly rate', '80');
    await app.getText('Save and apply rate to past entries').scrollIntoViewIfNeeded();
    await capture(`project-form-changed-${scenario}`);
    await app.pressButton('Save project');
    await app.getText('Time cost before').waitFor();
    await capture(`apply-rate-${scenario}`);
  });
}
