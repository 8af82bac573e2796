import { screen } from 'expo-router/testing-library';

import { buildTransaction } from '@/test/builders';
import { buildProfitableRecords } from '@/test/insightsRecords';
import { renderApp } from '@/test/renderApp';
import { openTab, selectOption } from '@/test/userActions';

test('acceptance 9: income 500, expense 100 and time cost 150 give profit 250 and ROI 100 %', async () => {
  const records = buildProfitableRecords();
  const expenseBeforeRange = buildTransaction(records.projects, { date: '2026-12-22' });
  records.transactions.push(expenseBeforeRange);
  await renderApp({ records });

  await openTab('Insights');
  await selectOption('30 days');

  expect(screen.getByRole('button', { name: 'Profit, +$250' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ROI, 100 %' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ROI of Inkwell, 100 %' })).toBeOnTheScreen();
});
