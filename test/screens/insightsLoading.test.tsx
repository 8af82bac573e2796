import { screen } from 'expo-router/testing-library';

import { buildProfitableRecords } from '../insightsRecords';
import { renderApp } from '../renderApp';
import { countStatements } from '../statements';
import { fillField, pressButton, selectOption } from '../userActions';

const insightsModule = jest.requireActual('@/database/insights');

function suspendAllTimeQuery() {
  const { loadInsights } = insightsModule;
  jest
    .spyOn(insightsModule, 'loadInsights')
    .mockImplementation((reader, query) =>
      query.period === 'allTime' ? new Promise(() => undefined) : loadInsights(reader, query),
    );
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('the charts do not wait for the all-time sums', async () => {
  suspendAllTimeQuery();

  await renderApp({ url: '/insights', records: buildProfitableRecords() });

  expect(screen.getByText('ROI per project')).toBeOnTheScreen();
});

test('selecting all time runs no query', async () => {
  const context = await renderApp({ url: '/insights', records: buildProfitableRecords() });

  expect(await countStatements(context, () => selectOption('All time'))).toBe(0);
});

test('a break-even statement from before a write is not shown beside newer figures', async () => {
  await renderApp({ url: '/insights', records: buildProfitableRecords() });
  const statement = screen.getByText('This project has broken even.');
  suspendAllTimeQuery();

  await pressButton('Add');
  await pressButton('Expense');
  await fillField('Amount', '900');
  await pressButton('Save expense');

  expect(statement).not.toBeOnTheScreen();
});
