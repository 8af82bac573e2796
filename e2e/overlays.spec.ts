import { expect, test } from './support/fixtures';
import { waitUntilSettled } from './support/waitUntilSettled';

test('the second tap on a dialog button does not open the card behind it', async ({
  app,
  page,
}) => {
  await app.open('/?scenario=sample');
  await app.pressButton('Start timer for Inkwell');
  await app.getControl('button', 'Stop timer').first().waitFor();
  await waitUntilSettled(page);
  await app.pressButton('Start timer for Trailmark');

  await app.getControl('button', 'Cancel').dblclick({ delay: 30 });
  await waitUntilSettled(page);

  await expect(page).toHaveURL('/');
});

test('a long option sheet opens with its selection and its close button in view', async ({
  app,
}) => {
  await app.open('/insights?scenario=extreme');
  await app.pressButton(/All projects/);
  await app.selectOption('Side project 30');

  await app.pressButton(/Side project 30$/);

  await expect(app.getControl('radio', 'Side project 30')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('button', 'Close sheet')).toBeInViewport({ ratio: 1 });
});
