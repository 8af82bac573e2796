import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FIGURE_EXPLANATIONS } from '@/components/figures/figureExplanations';
import { createExtremeRecords } from '@/dev/data/extremeRecords';
import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '@/test/builders';
import { setClock } from '@/test/clock';
import { buildProfitableRecords } from '@/test/insightsRecords';
import { renderApp, resizeWindow, returnToForeground } from '@/test/renderApp';
import { fillField, flushUpdates, pickDate, pressButton, selectOption } from '@/test/userActions';

function renderInsights(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/insights', records: buildProfitableRecords(), ...options });
}

/** Adds Trailmark, which is archived and had an expense of 80 in December, and the empty Pingbird. */
function buildMixedRecords() {
  const records = buildProfitableRecords();
  const trailmark = buildProject({ name: 'Trailmark', status: 'archived' });
  records.projects.push(trailmark, buildProject({ name: 'Pingbird' }));
  records.transactions.push(
    buildTransaction([trailmark], { amountMinor: 8000, date: '2026-12-05' }),
  );
  return records;
}

async function filterByProject(name: string | RegExp) {
  await pressButton(/^Filter by project/);
  await selectOption(name);
}

function expectButton(name: string | RegExp) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

function expectChart(summary: string | RegExp) {
  expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
}

describe('states', () => {
  test('without a project, the empty state offers to create one', async () => {
    await renderInsights({ records: {} });

    expect(screen.getByText('Log time or money to see insights')).toBeOnTheScreen();
    expectButton('New project');
  });

  test('with a project and no records, the empty state opens the transaction form', async () => {
    await renderInsights({ records: { projects: [buildProject()] } });

    await pressButton('Add an expense or income');
    await fillField('Amount', '12');
    await pressButton('Save expense');

    expectButton('Profit, −$12');
  });

  test('an empty range offers all time', async () => {
    await renderInsights();
    await selectOption('Custom');
    await selectOption('Last year');
    expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();

    await pressButton('Show all time');

    expectButton('Profit, +$250');
  });

  test('a project without records offers all projects', async () => {
    await renderInsights({ records: buildMixedRecords() });
    await selectOption('All time');
    await filterByProject('Pingbird');

    await pressButton('Show all projects');

    expectButton('Profit, +$170');
  });

  test('a failed load can be retried', async () => {
    const { databaseDriver } = await renderInsights();
    databaseDriver.shouldFail = () => true;
    await selectOption('7 days');
    databaseDriver.clearFailure();

    await pressButton('Try again');

    expectButton('Profit, +$250');
  });

  test('time at a rate of 0 shows charts and no ROI', async () => {
    const [project, activity] = [buildProject(), buildActivity()];
    const timeEntries = [buildTimeEntry(project, activity, { rateSnapshotMinor: 0 })];
    await renderInsights({ records: { projects: [project], activities: [activity], timeEntries } });

    expectButton('ROI of Inkwell, —');
    expect(screen.getByText('No expenses in this period')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test.each(['compact', 'medium', 'wide'] as const)(
    'a %s window shows every figure',
    async (windowSize) => {
      await renderInsights({ windowSize });

      const expectedNames = [
        /^Profit, \+\$250/,
        /^Income, \$500/,
        /^Cost, \$250/,
        /^Cash profit, \+\$400/,
        /^Earned per hour, \$133\.33/,
      ];
      expectedNames.forEach(expectButton);
      expect(screen.getByText('ROI 100 %')).toBeOnTheScreen();
    },
  );

  test('tapping a figure explains it', async () => {
    await renderInsights();

    await pressButton(/^Cash profit/);

    expect(screen.getByText(FIGURE_EXPLANATIONS.cashProfit.message)).toBeOnTheScreen();
  });

  test('the amount to break even covers all time, whatever the range', async () => {
    await renderInsights({ records: buildMixedRecords() });

    await selectOption('7 days');

    expectButton('ROI of Trailmark, —, $80 to break even');
  });

  test('the amount of the only project below break-even is shown once', async () => {
    await renderInsights({ records: buildMixedRecords() });

    expect(screen.getByText(/to break even/)).toHaveTextContent(
      'Trailmark needs $80 more to break even overall.',
    );
  });

  test('each of several projects below break-even shows its own amount', async () => {
    const records = buildMixedRecords();
    records.transactions.push(buildTransaction([records.projects[2]], { amountMinor: 3000 }));

    await renderInsights({ records });

    expect(screen.getByText('$80 to break even')).toBeOnTheScreen();
    expect(screen.getByText('$30 to break even')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the project filter includes archived projects', async () => {
    await renderInsights({ records: buildMixedRecords() });

    await filterByProject(/^Trailmark/);

    expectButton('Profit, −$80');
    expect(screen.getByText('No time logged in this period')).toBeOnTheScreen();
  });

  test('deleting the filtered project shows all projects', async () => {
    const records = buildMixedRecords();
    await renderInsights({ records });
    await filterByProject(/^Trailmark/);

    await act(() => router.push(`/project?id=${records.projects[1].id}`));
    await pressButton('Delete project');
    await fillField('Type “Trailmark” to confirm', 'Trailmark');
    await pressButton('Delete for good');
    await act(() => router.navigate('/insights'));
    await flushUpdates();

    expectButton('Filter by project, All projects');
    expectButton('Profit, +$250');
  });

  test('a custom range of one day is summed and named on its chip', async () => {
    await renderInsights({ records: buildMixedRecords() });

    await selectOption('Custom');
    await pickDate('From', '2026-12-05');
    await pickDate('To', '2026-12-05');
    await pressButton('Use this range');

    expectButton('Profit, −$80');
    expect(screen.getByRole('radio', { name: 'Custom, 5 Dec 2026' })).toBeChecked();
  });

  test('a custom range cannot end before it starts', async () => {
    await renderInsights();

    await selectOption('Custom');
    await pickDate('To', '2026-01-01');

    expect(screen.getByText('The last day can’t be before the first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this range' })).toBeDisabled();
  });

  test('a relative range follows the date on return to the foreground', async () => {
    await renderInsights();
    await selectOption('7 days');

    setClock('2027-01-28T08:00');
    await returnToForeground();

    expect(screen.getByText(/for 22–28 Jan 2027/)).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('each chart has a text summary', async () => {
    await renderInsights({ records: buildMixedRecords() });

    expectChart('Profit per month. Highest +$250, Jan 2027. Lowest −$80, Dec 2026. 0 releases.');
    expectChart(
      'Income and cost. Income $500. Cost $330. Income was above cost in 1 of 12 months.',
    );
    expectChart('Time by activity. 3h 00m tracked. Coding 100 %.');
  });

  test('weekly buckets follow the week start', async () => {
    await renderInsights({ settings: { weekStart: 3 } });

    await selectOption('90 days');

    expectChart(/^Profit per week. Highest \+\$250, 20–21 Jan 2027/);
  });

  test('the cumulative mode and the range survive a change of layout', async () => {
    await renderInsights({ records: buildMixedRecords() });
    await selectOption('90 days');
    await pressButton('Profit trend, Per week');
    await selectOption(/^Cumulative/);

    await resizeWindow('wide');

    expectChart(/^Cumulative profit. Highest \+\$170/);
    expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
  });

  test('a measured plot labels its date axis', async () => {
    await renderInsights();

    const [trendPlot] = screen.getAllByTestId('plot');
    await fireEvent(trendPlot, 'layout', { nativeEvent: { layout: { width: 290, height: 148 } } });

    expect(screen.getByText('Nov')).toBeOnTheScreen();
  });

  test('tapping an ROI row shows its profit and cost', async () => {
    await renderInsights();

    await pressButton('ROI of Inkwell, 100 %');

    expect(screen.getByText('on a cost of $250')).toBeOnTheScreen();
  });

  test('expenses are listed by category', async () => {
    await renderInsights({ records: buildMixedRecords() });

    for (const text of ['Hosting', '$100.00', 'No category', '$80.00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('projects that do not fit on the ROI card are in a sheet', async () => {
    await renderInsights({ records: createExtremeRecords(Date.now()) });
    expect(screen.queryByText('Side project 4')).toBeNull();

    await pressButton('All 40 projects');

    expect(screen.getByText('Side project 4')).toBeOnTheScreen();
  });
});
