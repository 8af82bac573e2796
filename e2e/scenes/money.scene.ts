import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

test('Money from no data to the first expense', async ({ app, capture }) => {
  await app.open('/money/recurring');
  await app.getText('Nothing repeats yet').waitFor();
  await capture('recurring-empty');
  await app.pressButton('Back');
  await app.getText('Create your first project').waitFor();
  const resumeLoad = await suspendStatement(app.page, 'FROM recurring_rules');
  await app.openTab('Money');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('money-loading');
  await resumeLoad();
  await app.getText('No transactions yet').waitFor();
  await capture('money-no-project');
  await app.pressButton('New transaction');
  await app.getText('Create a project first').waitFor();
  await capture('transaction-no-project');
  await app.pressButton('Close');
  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await app.getControl('button', 'Add expense').waitFor();
  await capture('money-empty');
  await app.pressButton('Add expense');
  await app.fillField('Amount', '12');
  await capture('transaction-first');
  await app.pressButton('Save expense');
  await app.getControl('button', 'Save expense').waitFor({ state: 'hidden' });
  await app.selectOption('Income');
  await app.getText('No results').evaluate((heading) => heading.scrollIntoView());
  await capture('money-filtered-no-results');
  await suspendStatement(app.page, 'FROM recurring_rules');
  await app.pressButton('Recurring');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('recurring-loading');
});

test('the Money list with sample data', async ({ app, capture }) => {
  await app.open('/money?scenario=sample');
  await app
    .getControl('button', /payout/)
    .first()
    .waitFor();
  await capture('money-sample');
  await app.pressButton(/^Filter by project/);
  await capture('money-project-filter');
  await app.selectOption('Inkwell');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await capture('money-filtered');
  await app.pressButton('Search');
  await app.fillField('Search transactions', 'yacht');
  await app.getText('No results').waitFor();
  await capture('money-no-results');
  await app.fillField('Search transactions', 'hosting');
  await app.getText('Shared server').first().waitFor();
  await capture('money-search');
  const resumeLoad = await suspendStatement(app.page, 'FROM transactions');
  await app.pressButton(/^Shared server/);
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('transaction-loading');
  await resumeLoad();
  await app.getControl('textbox', 'Amount').waitFor();
  await capture('transaction-edit');
  await app.pressButton('Delete expense');
  await app.getText('Expense deleted').waitFor();
  await capture('money-deleted');
});

test('a new transaction', async ({ app, capture }) => {
  await app.open('/money?scenario=sample');
  await app.pressButton(/^Filter by project/);
  await app.selectOption('Inkwell');
  await app.pressButton('New transaction');
  await app.getControl('textbox', 'Amount').waitFor();
  await capture('transaction-new');
  await app.pressButton('Save expense');
  await app.getText('Enter an amount').waitFor();
  await capture('transaction-invalid-amount');
  await app.fillField('Amount', '100.00');
  await app.pressControl('checkbox', 'Trailmark');
  await app.selectOption('Percent');
  await app.fillField('Trailmark share in percent', '40');
  await app.pressButton('Save expense');
  await capture('transaction-invalid-split');
  // Beside the pane, the list’s filter also has an "Income" option.
  await app.getControl('radiogroup', 'Type').locator(app.getControl('radio', 'Income')).click();
  await app.pressButton('New category');
  await app.fillField('Category', 'Licences');
  await capture('transaction-income');
  await app.pickDate('Date', '2024-11-15');
  await app.pressButton('Repeat, Never');
  await capture('transaction-repeat-sheet');
  await app.selectOption('Yearly');
  await app.getText(/^Saving adds 3 transactions/).scrollIntoViewIfNeeded();
  await capture('transaction-past-occurrences');
  await app.pressButton('Close');
  await capture('transaction-discard-dialog');
  await app.pressButton('Keep editing');
  await app.pressButton('Save and add another');
  await app.getText('Income of $100.00 saved').waitFor();
  await capture('transaction-add-another');
});

test('Recurring with sample data', async ({ app, capture }) => {
  await app.open('/money/recurring?scenario=sample');
  await app.pressButton('New recurring transaction');
  await app.fillField('Amount', '99');
  await app.selectOption('Fees');
  await app.fillField('Note', 'Developer account');
  await app.pressButton('Repeat, Monthly');
  await app.selectOption('Yearly');
  await app.pressButton('Save expense');
  await app.getText('Developer account').waitFor();
  await capture('recurring-sample');
  await app.pressButton(/^Shared server/);
  await app.getControl('button', 'Stop repeating').waitFor();
  await capture('recurring-edit');
  await app.pickDate('Next date', '2027-01-01');
  await app.pressButton('Save changes');
  await app.getText(/^Choose a date after/).scrollIntoViewIfNeeded();
  await capture('recurring-invalid');
  await app.pressButton('Stop repeating');
  await capture('recurring-stop-dialog');
});

test('Money with extreme data', async ({ app, capture }) => {
  await app.open('/money?scenario=extreme');
  await app.getText('Today').waitFor();
  await capture('money-extreme');
  await app.getText('Today').evaluate((heading) => heading.scrollIntoView());
  await capture('money-extreme-rows');
  await app.pressButton(/17 projects/);
  await app.getControl('textbox', 'Amount').waitFor();
  await capture('transaction-extreme');
  await app.selectOption('Percent');
  await app.getControl('radiogroup', 'Split method').evaluate((group) => group.scrollIntoView());
  await capture('transaction-extreme-split');
  await app.pressButton('Close');
  await app.pressButton('Discard changes');
  await app.pressButton(/^Recurring/);
  await app.getText('Monthly total').waitFor();
  await capture('recurring-extreme');
});

test('Money with failing storage', async ({ app, capture }) => {
  await app.open('/transaction?scenario=sample&storage=failing');
  await app.fillField('Amount', '49');
  await app.pressButton('Save expense');
  await app.getText('Couldn’t save the expense').waitFor();
  await capture('transaction-failed-save');
});

test('Recurring with failing storage', async ({ app, capture }) => {
  await app.open('/money/recurring?scenario=sample&storage=failing');
  await app.pressButton(/^Shared server/);
  await app.fillField('Amount', '120');
  await app.pressButton('Save changes');
  await app.getText('Couldn’t save the changes').waitFor();
  await capture('recurring-failed-save');
});

test('Money with unreadable storage', async ({ app, capture }) => {
  await app.open('/money/recurring?storage=unreadable');
  await app.getControl('button', 'Try again').waitFor();
  await capture('recurring-load-error');
  await app.pressButton('Back');
  await app.openTab('Money');
  await capture('money-load-error');
  await app.pressButton('New transaction');
  await capture('transaction-load-error');
});
