import { randomUUID } from 'node:crypto';

import { catchUpRecurringRules } from '@/services/recurringRules';
import { buildProject, buildRecurringRule, buildShares, buildTransaction } from '@/test/builders';
import { createTestContext, type TestContext } from '@/test/testContext';

import { loadTransactionFormData } from './transactionForm';

const [firstProject, secondProject] = [buildProject(), buildProject()];
const records = {
  projects: [firstProject, secondProject],
  recurringRules: [buildRecurringRule([firstProject], { createdAtMs: 0 })],
  transactions: [
    buildTransaction([firstProject], { category: 'Tools', createdAtMs: 1 }),
    buildTransaction([firstProject], { category: 'Books', createdAtMs: 2 }),
    buildTransaction([secondProject, firstProject], {
      category: 'Tools',
      createdAtMs: 3,
      date: '2026-03-01',
    }),
    buildTransaction([secondProject], { type: 'income', category: 'Tips', createdAtMs: 4 }),
  ],
};

function loadData({ database }: TestContext, id: string | null = null) {
  return database.read((reader) => loadTransactionFormData(reader, id));
}

describe('loadTransactionFormData', () => {
  test('lists the categories of each type by recent use', async () => {
    const { recentByType } = await loadData(await createTestContext({ records }));
    expect(recentByType).toMatchObject({
      expense: { categories: ['Tools', 'Books'] },
      income: { categories: ['Tips'] },
    });
  });

  test('returns the split that was entered last, even if it was backdated', async () => {
    const { recentByType } = await loadData(await createTestContext({ records }));
    expect(recentByType.expense.shares).toMatchObject(buildShares([secondProject, firstProject]));
  });

  test('does not take the last split from a catch-up', async () => {
    const context = await createTestContext({ records });
    await catchUpRecurringRules(context);
    const { recentByType } = await loadData(context);
    expect(recentByType.expense.shares).toMatchObject(buildShares([secondProject, firstProject]));
  });

  test('returns null for an unknown id', async () => {
    expect(await loadData(await createTestContext({ records }), randomUUID())).toBeNull();
  });
});
