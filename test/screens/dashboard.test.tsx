import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { TEXT_STYLES } from '@/constants/theme';
import { HOUR_MS } from '@/constants/time';
import type { Project } from '@/domain/project';

import {
  buildActivity,
  buildProject,
  buildRelease,
  buildTimeEntry,
  buildTransaction,
} from '../builders';
import { advanceClock, parseLocalTime, setClock } from '../clock';
import { buildNamePattern } from '../controlName';
import { renderApp, resizeWindow, returnToForeground } from '../renderApp';
import { fillField, pressButton, runTimers, selectOption } from '../userActions';

/** Income of 500, an expense of 100 and 3 h at 50, all in January 2027. */
function buildJanuaryRecords(projectOverrides: Partial<Project> = {}) {
  const project = buildProject({ name: 'Inkwell', ...projectOverrides });
  const activity = buildActivity();
  const startMs = parseLocalTime('2027-01-10T09:00');
  return {
    projects: [project],
    activities: [activity],
    timeEntries: [buildTimeEntry(project, activity, { startMs, endMs: startMs + 3 * HOUR_MS })],
    transactions: [
      buildTransaction([project], { type: 'income', amountMinor: 50_000, date: '2027-01-10' }),
      buildTransaction([project], { amountMinor: 10_000, date: '2027-01-10' }),
    ],
  };
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name: buildNamePattern(name) });
}

describe('total', () => {
  test.each(['compact', 'wide'] as const)(
    'shows every figure in a %s window',
    async (windowSize) => {
      await renderApp({ records: buildJanuaryRecords(), windowSize });

      expect(getButton('Profit, +$250')).toBeOnTheScreen();
      expect(getButton('Cash profit, +$400')).toBeOnTheScreen();
      expect(getButton('Time, 3h 00m')).toBeOnTheScreen();
      expect(getButton('Earned per hour, $133.33')).toBeOnTheScreen();
    },
  );

  test('calculates the ROI from the sums of all projects', async () => {
    const records = buildJanuaryRecords();
    const unprofitableProject = buildProject({ name: 'Trailmark' });
    records.projects.push(unprofitableProject);
    records.transactions.push(buildTransaction([unprofitableProject], { amountMinor: 15_000 }));

    await renderApp({ records });

    expect(getButton('ROI, 25 %')).toBeOnTheScreen();
  });

  test('has one font size in all tiles when one value is long', async () => {
    const records = buildJanuaryRecords();
    records.transactions.push(buildTransaction(records.projects, { amountMinor: 900_025_000 }));

    await renderApp({ records, windowSize: 'wide', settings: { currency: 'CAD' } });

    const [profitText] = screen.getAllByText('−CA$9,000,000');
    const { fontSize } = StyleSheet.flatten(profitText.props.style);
    expect(fontSize).toBeLessThan(TEXT_STYLES.screenTitle.fontSize);
    expect(screen.getAllByText('3h 00m')[0]).toHaveStyle({ fontSize });
  });

  test('includes archived projects', async () => {
    await renderApp({ records: buildJanuaryRecords({ status: 'archived' }) });

    expect(screen.getByText('All projects are archived')).toBeOnTheScreen();
    expect(getButton('Profit, +$250')).toBeOnTheScreen();
  });

  test('counts a timer only after it is stopped', async () => {
    await renderApp({ records: buildJanuaryRecords() });
    await pressButton('Start timer for Inkwell');
    advanceClock(HOUR_MS);
    await pressButton('Period, This month');
    await selectOption('All time');
    expect(getButton('Time, 3h 00m')).toBeOnTheScreen();

    await pressButton('Stop timer');

    expect(getButton('Time, 4h 00m')).toBeOnTheScreen();
  });

  test('explains a figure on tap', async () => {
    await renderApp({ records: buildJanuaryRecords() });

    await pressButton('Cash profit, +$400');

    expect(screen.getByText(/^Income minus expenses, before/)).toBeOnTheScreen();
  });
});

describe('period', () => {
  test('"This month" is February after resuming on 1 February', async () => {
    setClock('2027-01-31T20:00');
    await renderApp({ records: buildJanuaryRecords() });
    expect(getButton('Profit, +$250')).toBeOnTheScreen();

    setClock('2027-02-01T08:00');
    await returnToForeground();

    expect(screen.getByText('Monday 1 February')).toBeOnTheScreen();
    expect(getButton('Profit, $0')).toBeOnTheScreen();
  });

  test('"This month" changes at midnight while the app is open', async () => {
    setClock('2027-01-31T23:59:59');
    await renderApp({ records: buildJanuaryRecords() });

    await runTimers(1000);

    expect(await screen.findByRole('button', { name: 'Profit, $0' })).toBeOnTheScreen();
  });

  test('applies to the total and the cards', async () => {
    setClock('2027-02-10T12:00');
    await renderApp({ records: buildJanuaryRecords() });

    await pressButton('Period, This month');
    await selectOption('Last month');

    expect(getButton('Profit, +$250')).toBeOnTheScreen();
    expect(getButton(/^Inkwell, .*Profit \+\$250/)).toBeOnTheScreen();
  });

  test('remains selected when the window is resized', async () => {
    await renderApp({ records: buildJanuaryRecords(), windowSize: 'wide' });
    await selectOption('All time');

    await resizeWindow('compact');

    expect(getButton('Period, All time')).toBeOnTheScreen();
  });

  test('is the initial period of the project that a card opens', async () => {
    await renderApp({ records: buildJanuaryRecords(), windowSize: 'wide' });
    await selectOption('Last month');

    await pressButton(/^Inkwell,/);

    expect(getButton('Period, Last month')).toBeOnTheScreen();
  });
});

describe('project card', () => {
  test('states its figures after the project’s name', async () => {
    await renderApp({ records: buildJanuaryRecords() });

    expect(getButton(/^Inkwell,/)).toHaveAccessibleName(
      'Inkwell, No releases yet, Profit +$250, ROI 100 %, Time 3h 00m, Cost $250, Income $500',
    );
  });

  test('shows no ROI at zero cost', async () => {
    const project = buildProject();
    const income = buildTransaction([project], { type: 'income' });

    await renderApp({ records: { projects: [project], transactions: [income] } });

    expect(getButton(/^Inkwell,/)).toHaveTextContent(/ROI —/);
  });

  test.each([
    [12, '25 % of 12h'],
    [2, '1h over budget'],
  ])('compares 3 h with a budget of %d h', async (budgetHours, expectedText) => {
    await renderApp({ records: buildJanuaryRecords({ monthlyBudgetMinutes: budgetHours * 60 }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('replaces the budget with the amount to break even for all time', async () => {
    const records = buildJanuaryRecords({ monthlyBudgetMinutes: 120 });
    records.transactions.push(
      buildTransaction(records.projects, { amountMinor: 40_000, date: '2025-03-01' }),
    );
    await renderApp({ records, windowSize: 'medium' });

    await selectOption('All time');

    expect(screen.getByText('$150 to break even')).toBeOnTheScreen();
    expect(screen.queryByText('1h over budget')).not.toBeOnTheScreen();
  });

  test.each([
    ['2.4 · 3 days ago', { version: '2.4', shippedOn: '2027-01-18' }],
    ['2.4 · 12 Jan', { version: '2.4', shippedOn: '2027-01-12' }],
    ['18 Jan 2027', { version: '', shippedOn: '2027-01-18' }],
  ])('shows the last release as "%s"', async (expectedText, overrides) => {
    const project = buildProject();

    await renderApp({
      records: { projects: [project], releases: [buildRelease(project, overrides)] },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not rendered far outside the viewport', async () => {
    const projects = Array.from({ length: 40 }, (_, index) =>
      buildProject({ name: `Project ${index + 1}` }),
    );

    await renderApp({ records: { projects } });

    expect(screen.getByText('Project 1')).toBeOnTheScreen();
    expect(screen.queryByText('Project 40')).not.toBeOnTheScreen();
  });
});

describe('"Set your hourly rate"', () => {
  test('is offered until the default rate is set', async () => {
    await renderApp({ records: { projects: [buildProject()] } });

    await pressButton('Set your hourly rate');
    await fillField('Default hourly rate', '50');
    await pressButton('Save rate');

    expect(screen.queryByText('Set your hourly rate')).not.toBeOnTheScreen();
  });

  test('is not offered when the project’s own rate is 0', async () => {
    await renderApp({ records: { projects: [buildProject({ hourlyRateMinor: 0 })] } });

    expect(getButton(/^Inkwell,/)).toBeOnTheScreen();
    expect(screen.queryByText('Set your hourly rate')).not.toBeOnTheScreen();
  });
});

describe('archived projects', () => {
  test('are listed with their all-time profit and time', async () => {
    setClock('2027-06-01T12:00');
    await renderApp({ records: buildJanuaryRecords({ status: 'archived' }) });

    await pressButton('1 archived project');

    expect(screen.getByText('3h 00m')).toBeOnTheScreen();
    expect(screen.getByText('+$250.00')).toBeOnTheScreen();
  });

  test('open with all time as the period', async () => {
    await renderApp({ records: buildJanuaryRecords({ status: 'archived' }), url: '/archived' });

    await pressButton('Inkwell');

    expect(getButton('Period, All time')).toBeOnTheScreen();
  });

  test('get a card again when restored', async () => {
    await renderApp({ records: buildJanuaryRecords({ status: 'archived' }), url: '/archived' });

    await pressButton('Restore Inkwell');
    await pressButton('Go to Dashboard');

    expect(getButton(/^Inkwell,/)).toBeOnTheScreen();
  });
});

test.each([
  ['Restore a backup', '/restore'],
  ['Import time entries', '/import-time'],
])('"%s" on first launch opens %s', async (label, pathname) => {
  await renderApp();

  await pressButton('Restore a backup or import');
  await pressButton(label);

  expect(screen).toHavePathname(pathname);
});

test('"Try again" loads the Dashboard after a failed read', async () => {
  const { databaseDriver } = await renderApp({
    records: buildJanuaryRecords(),
    prepare: (context) => {
      context.databaseDriver.shouldFail = (sql) => sql.includes('FROM releases');
    },
  });
  databaseDriver.clearFailure();

  await pressButton('Try again');

  expect(getButton('Profit, +$250')).toBeOnTheScreen();
});
