import { screen } from 'expo-router/testing-library';

import { buildProject } from '../builders';
import { readAllocatedAmounts, readTransactions } from '../moneyRecords';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl, selectOption } from '../userActions';

/** Opens a new expense of 100.00, in which project A is preselected. */
async function openExpenseForm() {
  const projects = ['A', 'B', 'C'].map((name) => buildProject({ name }));
  const context = await renderApp({ url: '/money', records: { projects } });
  await pressButton('Add expense');
  await fillField('Amount', '100.00');
  return context;
}

test('acceptance 7: an expense of 100.00 split equally gives 33.34, 33.33 and 33.33', async () => {
  const context = await openExpenseForm();

  await pressControl('checkbox', 'C');
  await pressControl('checkbox', 'B');
  expect(screen.getByRole('checkbox', { name: 'A' })).toHaveTextContent(/\$33\.34$/);
  await pressButton('Save expense');

  expect(await readAllocatedAmounts(context)).toEqual([3334, 3333, 3333]);
});

test('acceptance 8: a split of 60 % and 30 % cannot be saved', async () => {
  const context = await openExpenseForm();

  await pressControl('checkbox', 'B');
  await selectOption('Percent');
  await fillField('A share in percent', '60');
  await fillField('B share in percent', '30');
  await pressButton('Save expense');

  // The message is rendered in the split and above the button.
  expect(screen.getAllByText('Shares must total 100 %')).toHaveLength(2);
  expect(await readTransactions(context)).toEqual([]);
});
