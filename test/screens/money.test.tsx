import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildProject, buildRecurringRule, buildTransaction } from '../builders';
import { setClock } from '../clock';
import { applyFilter, deleteRow, searchList } from '../listActions';
import { readAllocatedAmounts, readTransactions } from '../moneyRecords';
import { relaunchApp, renderApp, returnToForeground } from '../renderApp';
import {
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../userActions';

const projects = ['Inkwell', 'Trailmark', 'Pingbird'].map((name) => buildProject({ name }));
const rule = buildRecurringRule(projects, {
  startDate: '2027-01-21',
  lastOccurrenceDate: '2027-01-21',
});
const payout = buildTransaction([projects[0]], {
  type: 'income',
  amountMinor: 124_000,
  note: 'Payout',
  date: '2027-01-19',
});
const server = buildTransaction(projects, {
  note: 'Server',
  category: 'Hosting',
  date: '2027-01-21',
  recurringRuleId: rule.id,
});
const records = { projects, recurringRules: [rule], transactions: [payout, server] };

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

test('without a project the screen offers to create one', async () => {
  await renderApp({ url: '/money' });
  await pressButton('New project');
  expect(screen.getByRole('heading', { name: 'New project' })).toBeOnTheScreen();
});

test('without transactions the screen has no search', async () => {
  await renderApp({ url: '/money', records: { projects } });
  expect(queryButton('Search')).toBeNull();
});

test('without transactions the screen offers to add one', async () => {
  await renderApp({ url: '/money', records: { projects } });
  await pressButton('Add income');
  expect(screen.getByRole('heading', { name: 'New income' })).toBeOnTheScreen();
});

test('a row states its amount, projects, category and frequency', async () => {
  await renderApp({ url: '/money', records });
  expect(queryButton('Server, 3 projects · Hosting, −$100.00, Monthly')).toBeOnTheScreen();
});

test('in a project’s own list only a shared expense states its projects', async () => {
  await renderApp({ url: `/projects/${projects[0].id}`, records });
  await openTab('Money');
  expect(queryButton('Payout, +$1,240.00')).toBeOnTheScreen();
  expect(queryButton(/^Server, 3 projects/)).toBeOnTheScreen();
});

test('a row’s title is the first line of its note', async () => {
  const transactions = [{ ...payout, note: 'Payout\nInvoice 12' }];
  await renderApp({ url: '/money', records: { projects, transactions } });
  expect(screen.getByText('Payout')).toBeOnTheScreen();
});

test('changing the currency relabels an amount without converting it', async () => {
  const context = await renderApp({ url: '/money', records });
  await context.settingsStore.updateSettings({ currency: 'JPY' });
  await relaunchApp(context, '/money');
  expect(queryButton(/^Server, .*−¥100,/)).toBeOnTheScreen();
});

test('the cash profit follows the current month', async () => {
  await renderApp({ url: '/money', records });
  expect(queryButton('Cash profit, +$1,140.00')).toBeOnTheScreen();
  setClock('2027-02-01T09:00');
  await returnToForeground();
  expect(queryButton('Cash profit, $0.00')).toBeOnTheScreen();
});

test('the type filter hides the other type', async () => {
  await renderApp({ url: '/money', records });
  await selectOption('Income');
  expect(queryButton(/^Payout/)).toBeOnTheScreen();
  expect(queryButton(/^Server/)).toBeNull();
});

test('a project filter shows and sums that project’s part of a shared expense', async () => {
  await renderApp({ url: '/money', records });
  await applyFilter('project', 'Trailmark');
  expect(queryButton(/^Server, .*−\$33\.33 of \$100\.00,/)).toBeOnTheScreen();
  expect(queryButton('Cash profit, −$33.33')).toBeOnTheScreen();
});

test('filters without a match can be cleared', async () => {
  await renderApp({ url: '/money', records });
  await applyFilter('project', 'Trailmark');
  await selectOption('Income');
  await pressButton('Clear filters');
  expect(queryButton(/^Payout/)).toBeOnTheScreen();
});

test('a new transaction starts with the filtered type and project', async () => {
  await renderApp({ url: '/money', records });
  await applyFilter('project', 'Pingbird');
  await selectOption('Income');
  await pressButton('New transaction');
  expect(screen.getByRole('radio', { name: 'Pingbird' })).toBeChecked();
});

test('a search lists only its matches', async () => {
  await renderApp({ url: '/money', records });
  await searchList('HOST');
  expect(queryButton(/^Server/)).toBeOnTheScreen();
  expect(queryButton(/^Payout/)).toBeNull();
});

test('a search without a match says so', async () => {
  await renderApp({ url: '/money', records });
  await searchList('yacht');
  expect(screen.getByText('No note, project or category matches “yacht”.')).toBeOnTheScreen();
});

test('Undo restores the identical record of a deleted row', async () => {
  const context = await renderApp({ url: '/money', records });
  await deleteRow(/^Server/);
  expect(await readTransactions(context)).toEqual([payout]);
  await pressButton('Undo');
  expect(await readTransactions(context)).toEqual([payout, server]);
});

test('a failed deletion shows the toast and keeps the row', async () => {
  const context = await renderApp({ url: '/money', records });
  context.databaseDriver.failWrites();
  await deleteRow(/^Server/);
  expect(screen.getByText('Couldn’t delete the expense')).toBeOnTheScreen();
  expect(queryButton(/^Server/)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const context = await renderApp({ url: '/money', records });
  context.databaseDriver.shouldFail = (sql) => sql.includes('FROM transactions');
  await applyFilter('project', 'Inkwell');
  context.databaseDriver.clearFailure();
  await pressButton('Try again');
  expect(queryButton(/^Payout/)).toBeOnTheScreen();
});

describe('on a wide window', () => {
  test('a row opens its editor beside the list', async () => {
    await renderApp({ url: '/money', records, windowSize: 'wide' });
    await pressButton(/^Payout/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1240');
    expect(queryButton(/^Server/)).toBeOnTheScreen();
  });

  async function deleteTrailmark() {
    await act(() => router.navigate({ pathname: '/project', params: { id: projects[1].id } }));
    await pressButton('Delete project');
    await fillField(/to confirm$/, 'Trailmark');
    await pressButton('Delete for good');
    await openTab('Money');
  }

  test('deleting the filtered project clears the filter', async () => {
    await renderApp({ url: '/money', records, windowSize: 'wide' });
    await applyFilter('project', 'Trailmark');
    await deleteTrailmark();
    expect(queryButton(/^Payout/)).toBeOnTheScreen();
  });

  test('deleting a project removes it from the split in the open editor', async () => {
    const context = await renderApp({ url: '/money', records, windowSize: 'wide' });
    await pressButton(/^Server/);
    await fillField('Amount', '80');
    await deleteTrailmark();
    await pressButton('Save expense');
    expect(await readAllocatedAmounts(context)).toEqual([payout.amountMinor, 4000, 4000]);
  });

  async function openServerInPaneAndModal() {
    await renderApp({ url: '/money', records, windowSize: 'wide' });
    await pressButton(/^Server/);
    await act(() => router.push(`/transaction?id=${server.id}`));
    await flushUpdates();
  }

  test('the editor shows a change that another form saves', async () => {
    await openServerInPaneAndModal();
    await fillField('Amount', '80');
    await pressControl('checkbox', 'Pingbird');
    await pressButton('Save expense');
    expect(screen.getByRole('checkbox', { name: 'Inkwell' })).toHaveTextContent(/\$40\.00$/);
  });

  test('the editor closes when another form deletes its transaction', async () => {
    await openServerInPaneAndModal();
    await pressButton('Delete expense');
    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  test('a project deletion does not count as a change in the open editor', async () => {
    await renderApp({ url: '/money', records, windowSize: 'wide' });
    await pressButton(/^Server/);
    await deleteTrailmark();
    await pressButton('Close');
    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  test('deleting the selected row closes its editor', async () => {
    await renderApp({ url: '/money', records, windowSize: 'wide' });
    await pressButton(/^Payout/);
    await deleteRow(/^Payout/);
    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });
});
