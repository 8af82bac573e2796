import { fireEvent, screen } from 'expo-router/testing-library';

import { buildProject, buildShares, buildTransaction } from '../builders';
import { advanceClock, setClock, setTimeZone } from '../clock';
import { GERMAN_LOCALE } from '../fakes/locales';
import { readTransactionDates, readTransactions } from '../moneyRecords';
import { renderApp } from '../renderApp';
import {
  fillField,
  flushUpdates,
  pickDate,
  pressButton,
  pressControl,
  selectOption,
} from '../userActions';

const inkwell = buildProject({ name: 'Inkwell' });
const trailmark = buildProject({ name: 'Trailmark' });
const archived = buildProject({ name: 'Pingbird', status: 'archived' });
const projects = [inkwell, trailmark, archived];

async function openNewForm(options: Parameters<typeof renderApp>[0] = {}) {
  const context = await renderApp({ url: '/money', records: { projects }, ...options });
  await pressButton('New transaction');
  return context;
}

describe('a new transaction', () => {
  test('takes three taps and the amount, because it repeats the last split', async () => {
    const lastExpense = buildTransaction([trailmark, inkwell], {
      sharesBp: [7000, 3000],
      createdAtMs: 1,
    });
    const context = await renderApp({
      url: '/money',
      records: { projects, transactions: [lastExpense] },
    });
    await pressButton('Add');
    await pressButton('Expense');
    await fillField('Amount', '19.99');
    await pressButton('Save expense');
    expect((await readTransactions(context))[1]).toMatchObject({
      amountMinor: 1999,
      allocations: buildShares([trailmark, inkwell], [7000, 3000]),
    });
  });

  test('is dated and counted by the local day', async () => {
    setTimeZone('America/Los_Angeles');
    setClock('2026-08-01T17:31');
    const context = await openNewForm();
    await fillField('Amount', '5');
    await pressButton('Save expense');
    expect(await readTransactionDates(context)).toEqual(['2026-08-01']);
    expect(screen.getByRole('button', { name: 'Cash profit, −$5.00' })).toBeOnTheScreen();
  });

  test('reads the amount with the device’s separators', async () => {
    const context = await openNewForm({ locale: GERMAN_LOCALE });
    await fillField('Amount', '1.234');
    await pressButton('Save expense');
    expect(await readTransactions(context)).toMatchObject([{ amountMinor: 123_400 }]);
  });

  test('shows the error of an invalid amount', async () => {
    await openNewForm();
    await fillField('Amount', '1.234');
    await pressButton('Save expense');
    expect(screen.getByText('Use at most 2 decimal places')).toBeOnTheScreen();
  });

  test.each([
    ['50', '12.5 % over'],
    ['30', '7.5 % left'],
    ['37.5', 'Shares total 100 %'],
  ])('with typed shares of 62.5 and %s shows "%s"', async (percentText, expectedStatus) => {
    await openNewForm();
    await pressControl('checkbox', 'Trailmark');
    await selectOption('Percent');
    await fillField('Inkwell share in percent', '62.5');
    await fillField('Trailmark share in percent', percentText);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('offers no split method when only one project is active', async () => {
    await openNewForm({ records: { projects: [inkwell, archived] } });
    expect(screen.getByRole('checkbox', { name: 'Inkwell' })).toBeChecked();
    expect(screen.queryByLabelText('Split method')).toBeNull();
  });

  test('gives income to exactly one project', async () => {
    const context = await openNewForm();
    await pressControl('checkbox', 'Trailmark');
    await selectOption('Income');
    await selectOption('Trailmark');
    await fillField('Amount', '500');
    await pressButton('Save income');
    expect(await readTransactions(context)).toMatchObject([
      { type: 'income', allocations: buildShares([trailmark]) },
    ]);
  });

  test('selects the existing category that matches a typed one', async () => {
    await openNewForm();
    await pressButton('New category');
    await fillField('Category', 'hosting ');
    expect(screen.getByRole('radio', { name: 'Hosting' })).toBeChecked();
  });

  test('saves a category that is still being typed', async () => {
    const context = await openNewForm();
    await fillField('Amount', '4');
    await pressButton('New category');
    await fillField('Category', 'Coffee');
    await pressButton('Save expense');
    expect(await readTransactions(context)).toMatchObject([{ category: 'Coffee' }]);
  });

  test('keeps the type, date and category after "Save and add another"', async () => {
    const context = await openNewForm();
    await selectOption('Income');
    await fillField('Amount', '300');
    await selectOption('Sales');
    await pickDate('Date', '2027-01-05');
    await fillField('Note', 'First product');
    await pressButton('Save and add another');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');

    advanceClock(1000);
    await fillField('Amount', '200');
    await pressButton('Save income');
    const keptFields = { type: 'income', date: '2027-01-05', category: 'Sales' };
    expect(await readTransactions(context)).toMatchObject([
      { ...keptFields, amountMinor: 30_000, note: 'First product' },
      { ...keptFields, amountMinor: 20_000, note: '' },
    ]);
  });

  test('removes the confirmation of "Save and add another" when the next save is invalid', async () => {
    await openNewForm();
    await fillField('Amount', '4');
    await pressButton('Save and add another');
    expect(screen.getByText('Expense of $4.00 saved')).toBeOnTheScreen();
    await pressButton('Save expense');
    expect(screen.queryByText('Expense of $4.00 saved')).toBeNull();
  });

  test('shows a typed category only as a chip after "Save and add another"', async () => {
    await openNewForm();
    await fillField('Amount', '4');
    await pressButton('New category');
    await fillField('Category', 'Coffee');
    await pressButton('Save and add another');
    expect(screen.getByRole('radio', { name: 'Coffee' })).toBeChecked();
    expect(screen.queryByLabelText('Category')).toBeNull();
  });

  test.each(['Save expense', 'Save and add another'])(
    'is stored once after a double tap on "%s"',
    async (name) => {
      const context = await openNewForm();
      await fillField('Amount', '5');
      const button = screen.getByRole('button', { name });
      await fireEvent.press(button);
      await fireEvent.press(button);
      await flushUpdates();
      expect(await readTransactions(context)).toHaveLength(1);
    },
  );

  test('shows the toast and keeps the input when the write fails', async () => {
    const context = await openNewForm();
    await fillField('Amount', '42');
    context.databaseDriver.failWrites();
    await pressButton('Save expense');
    expect(screen.getByText('Couldn’t save the expense')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
  });

  test('shows the amount in the device’s format once the field loses focus', async () => {
    await openNewForm({ locale: GERMAN_LOCALE });
    await fireEvent(screen.getByLabelText('Amount'), 'focus');
    await fillField('Amount', '1240');

    await fireEvent(screen.getByLabelText('Amount'), 'blur');

    expect(screen.getByText('1.240,00', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('asks before its input is discarded', async () => {
    await openNewForm();
    await fillField('Amount', '42');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
  });

  test('leads to the project form when no project is active', async () => {
    await openNewForm({ records: { projects: [archived] } });
    await pressButton('New project');
    expect(screen.getByRole('heading', { name: 'New project' })).toBeOnTheScreen();
  });
});

describe('a stored transaction', () => {
  const stored = buildTransaction([trailmark, archived, inkwell], {
    note: 'Server',
    category: 'Hosting',
    date: '2026-12-03',
  });

  async function openEditForm() {
    const records = { projects, transactions: [stored] };
    const context = await renderApp({ url: '/money', records });
    await pressButton(/^Server/);
    return context;
  }

  test('keeps its allocation order and an archived project’s share when edited', async () => {
    const context = await openEditForm();
    await fillField('Note', 'Old server');
    await pressButton('Save expense');
    expect(await readTransactions(context)).toEqual([{ ...stored, note: 'Old server' }]);
  });

  test('loses its category when the selected chip is pressed', async () => {
    const context = await openEditForm();
    await selectOption('Hosting');
    await pressButton('Save expense');
    expect(await readTransactions(context)).toMatchObject([{ category: '' }]);
  });

  test('is unchanged by a duplicate, which takes the form’s values and today’s date', async () => {
    const context = await openEditForm();
    await fillField('Amount', '120');
    await pressControl('checkbox', archived.name);
    await pressButton('Duplicate to today');
    expect(await readTransactions(context)).toMatchObject([
      stored,
      { date: '2027-01-21', amountMinor: 12_000, note: 'Server', category: 'Hosting' },
    ]);
  });

  test.each(['expense', 'income'] as const)(
    'of type %s cannot be duplicated to an archived project',
    async (type) => {
      const transaction = buildTransaction([archived], { type });
      const records = { projects, transactions: [transaction] };
      await renderApp({ url: `/transaction?id=${transaction.id}`, records });
      expect(screen.getByRole('button', { name: `Save ${type}` })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Duplicate to today' })).toBeNull();
    },
  );

  test('is restored by Undo after its deletion in the form', async () => {
    const context = await openEditForm();
    await pressButton('Delete expense');
    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await readTransactions(context)).toEqual([stored]);
  });
});

test('a link to an unknown transaction shows "Not found"', async () => {
  await renderApp({ url: '/transaction?id=unknown', records: { projects } });
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

test('a link with invalid presets opens a new expense', async () => {
  await renderApp({ url: '/transaction?type=gift&projectId=unknown', records: { projects } });
  expect(screen.getByRole('checkbox', { name: 'Inkwell' })).toBeChecked();
});
