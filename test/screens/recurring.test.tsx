import { screen } from 'expo-router/testing-library';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { buildBackup, createBackupFile } from '../backup/backupFiles';
import { buildProject, buildRecurringRule } from '../builders';
import { setClock } from '../clock';
import { readRecurringRules, readTransactionDates, readTransactions } from '../moneyRecords';
import { relaunchApp, renderApp, returnToForeground } from '../renderApp';
import {
  fillField,
  flushUpdates,
  pickDate,
  pressButton,
  runTimers,
  selectOption,
} from '../userActions';

const projects = [buildProject({ name: 'Inkwell' }), buildProject({ name: 'Trailmark' })];
const rule = buildRecurringRule(projects, { note: 'Server', startDate: '2026-12-31' });
const records = { projects, recurringRules: [rule] };

describe('catch-up', () => {
  test('adds each due occurrence once across launches', async () => {
    const context = await renderApp({ url: '/money', records });
    setClock('2027-03-01T09:00');
    await relaunchApp(context, '/money');
    expect(await readTransactionDates(context)).toEqual(['2026-12-31', '2027-01-31', '2027-02-28']);
  });

  test('runs on return to the foreground', async () => {
    const context = await renderApp({ url: '/money', records });
    setClock('2027-01-31T09:00');
    await returnToForeground();
    expect(await readTransactionDates(context)).toEqual(['2026-12-31', '2027-01-31']);
  });

  test('runs at midnight', async () => {
    setClock('2027-01-30T23:59:59');
    const context = await renderApp({ url: '/money', records });
    await runTimers(MINUTE_MS);
    await flushUpdates();
    expect(await readTransactionDates(context)).toEqual(['2026-12-31', '2027-01-31']);
  });

  test('runs after a backup is restored', async () => {
    const context = await renderApp({ url: '/restore' });
    context.fileTransfer.pickerResult = createBackupFile(buildBackup(records));
    await pressButton('Choose a file');
    await pressButton('Restore backup');
    await runTimers(SECOND_MS);
    await flushUpdates();
    expect(await readTransactionDates(context)).toEqual(['2026-12-31']);
  });

  function launchWithFailingWrites() {
    return renderApp({
      url: '/money',
      records,
      prepare: ({ databaseDriver }) => databaseDriver.failWrites(),
    });
  }

  test('shows the toast when its write fails', async () => {
    await launchWithFailingWrites();
    expect(screen.getByText('Couldn’t add recurring transactions')).toBeOnTheScreen();
  });

  test('is retried on the return to the foreground after a failure', async () => {
    const context = await launchWithFailingWrites();
    context.databaseDriver.clearFailure();
    await returnToForeground();
    expect(await readTransactionDates(context)).toEqual(['2026-12-31']);
  });
});

describe('a new rule', () => {
  async function fillMonthlyExpense(startDate: string) {
    const context = await renderApp({ url: '/money', records: { projects } });
    await pressButton('Add expense');
    await fillField('Amount', '20');
    await pickDate('Date', startDate);
    await pressButton('Repeat, Never');
    await selectOption('Monthly');
    return context;
  }

  test('says how many past occurrences saving adds', async () => {
    const context = await fillMonthlyExpense('2026-10-15');
    expect(screen.getByText(/^Saving adds 4 transactions up to today\./)).toBeOnTheScreen();
    await pressButton('Save expense');
    expect(await readTransactions(context)).toHaveLength(4);
  });

  test('confirms a future start date, for which no row appears yet', async () => {
    await fillMonthlyExpense('2027-02-03');
    await pressButton('Save expense');
    expect(screen.getByText('Expense scheduled for 3 Feb 2027')).toBeOnTheScreen();
  });

  test('is entered beside the list on a wide window', async () => {
    await renderApp({ url: '/money/recurring', records, windowSize: 'wide' });
    await pressButton('New recurring transaction');
    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Server/ })).toBeOnTheScreen();
  });

  test('is monthly by default when it is added from Recurring', async () => {
    await renderApp({ url: '/money/recurring', records: { projects } });
    await pressButton('Add recurring transaction');
    expect(screen.getByRole('button', { name: 'Repeat, Monthly' })).toBeOnTheScreen();
  });
});

describe('the Recurring screen, opened from Money', () => {
  beforeEach(async () => {
    const yearlyRule = buildRecurringRule(projects, { frequency: 'yearly', amountMinor: 12_000 });
    await renderApp({ url: '/money', records: { projects, recurringRules: [rule, yearlyRule] } });
    await pressButton('Recurring, −$110 a month');
  });

  test('counts a twelfth of a yearly amount in the monthly total', () => {
    expect(screen.getByText('−$110.00')).toBeOnTheScreen();
  });

  test('shows the next date of each rule', () => {
    expect(screen.getByText('Next: 31 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Next: 21 Jan 2028')).toBeOnTheScreen();
  });
});

test('an occurrence leads to the form of its rule', async () => {
  await renderApp({ url: '/money', records });
  await pressButton(/^Server/);
  await pressButton('Repeat, Monthly');
  expect(screen.getByRole('heading', { name: 'Recurring expense' })).toBeOnTheScreen();
});

describe('the rule form', () => {
  async function openRuleForm() {
    const context = await renderApp({ url: '/money/recurring', records });
    await pressButton(/^Server/);
    return context;
  }

  test('changes future amounts and keeps the anchor through a short month', async () => {
    setClock('2027-02-10T09:00');
    const context = await openRuleForm();
    await fillField('Amount', '120');
    await pressButton('Save changes');
    setClock('2027-03-31T09:00');
    await returnToForeground();
    expect(await readTransactions(context)).toMatchObject([
      { date: '2026-12-31', amountMinor: 10_000 },
      { date: '2027-01-31', amountMinor: 10_000 },
      { date: '2027-02-28', amountMinor: 12_000 },
      { date: '2027-03-31', amountMinor: 12_000 },
    ]);
  });

  test('states the anchor day when the next date is in a short month', async () => {
    setClock('2027-02-10T09:00');
    await openRuleForm();
    await pressButton('Repeat, Monthly');
    expect(screen.getByText('On the 31st, or a shorter month’s last day')).toBeOnTheScreen();
  });

  test('saves after a catch-up has passed the next date that it shows', async () => {
    const context = await openRuleForm();
    await fillField('Amount', '120');
    setClock('2027-01-31T09:00');
    await returnToForeground();
    await pressButton('Save changes');
    expect(await readRecurringRules(context)).toEqual([
      { ...rule, amountMinor: 12_000, lastOccurrenceDate: '2027-01-31' },
    ]);
  });

  test('refuses a next date that is not after the last occurrence', async () => {
    await openRuleForm();
    await pickDate('Next date', '2026-12-31');
    await pressButton('Save changes');
    expect(screen.getByText('Choose a date after the last one, 31 Dec 2026')).toBeOnTheScreen();
  });

  test('stops the rule after confirmation and keeps its transactions', async () => {
    const context = await openRuleForm();
    await pressButton('Stop repeating');
    await pressButton('Stop');
    expect(screen.getByText('Nothing repeats yet')).toBeOnTheScreen();
    expect(await readTransactionDates(context)).toEqual(['2026-12-31']);
  });

  test('shows the toast and keeps the input when the write fails', async () => {
    const context = await openRuleForm();
    await fillField('Amount', '120');
    context.databaseDriver.failWrites();
    await pressButton('Save changes');
    expect(screen.getByText('Couldn’t save the changes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120');
  });
});
