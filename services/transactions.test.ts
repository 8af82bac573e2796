import { randomUUID } from 'node:crypto';

import type { Records } from '@/domain/records';
import type { TransactionInput } from '@/domain/transactionForm';
import { buildProject, buildRecurringRule, buildShares, buildTransaction } from '@/test/builders';
import { advanceClock } from '@/test/clock';
import {
  readAllocatedAmounts,
  readRecurringRules,
  readTransactionDates,
  readTransactions,
} from '@/test/moneyRecords';
import { createTestContext } from '@/test/testContext';

import { deleteProject } from './deleteProject';
import { stopRecurringRule } from './recurringRules';
import { deleteTransaction, restoreTransaction, saveTransaction } from './transactions';

const [firstProject, secondProject] = [buildProject(), buildProject()];
const archivedProject = buildProject({ status: 'archived' });

function createContext(records: Partial<Records> = {}) {
  return createTestContext({
    records: { projects: [firstProject, secondProject, archivedProject], ...records },
  });
}

function buildInput(overrides: Partial<TransactionInput> = {}): TransactionInput {
  return {
    type: 'expense',
    amountMinor: 10_000,
    category: '',
    note: '',
    date: '2027-01-21',
    frequency: null,
    shares: buildShares([secondProject, firstProject]),
    ...overrides,
  };
}

describe('saveTransaction', () => {
  test('stores allocation amounts that sum to the transaction', async () => {
    const context = await createContext();
    await saveTransaction(context, randomUUID(), buildInput({ amountMinor: 999 }));
    expect(await readAllocatedAmounts(context)).toEqual([500, 499]);
  });

  test('changes only the edited field of a stored transaction', async () => {
    const storedExpense = buildTransaction([secondProject, firstProject]);
    const context = await createContext({ transactions: [storedExpense] });
    advanceClock(5000);
    await saveTransaction(context, storedExpense.id, buildInput({ note: 'Edited' }));
    expect(await readTransactions(context)).toEqual([{ ...storedExpense, note: 'Edited' }]);
  });

  test('stores one record for two concurrent saves of one id', async () => {
    const context = await createContext();
    const id = randomUUID();
    await Promise.all([1, 2].map(() => saveTransaction(context, id, buildInput())));
    expect(await readTransactions(context)).toHaveLength(1);
  });

  test.each([
    [
      'Shares must total 100 %',
      { shares: buildShares([firstProject, secondProject], [6000, 3000]) },
    ],
    ['Income belongs to exactly one project', { type: 'income' as const }],
    ['One of its projects has been deleted', { shares: buildShares([buildProject()]) }],
  ])('rejects with "%s"', async (expectedMessage, overrides) => {
    const result = saveTransaction(await createContext(), randomUUID(), buildInput(overrides));
    await expect(result).rejects.toThrow(expectedMessage);
  });

  test('keeps the stored transaction when writing its allocations fails', async () => {
    const storedExpense = buildTransaction([firstProject]);
    const context = await createContext({ transactions: [storedExpense] });
    context.databaseDriver.shouldFail = (sql) => sql.startsWith('INSERT INTO allocations');
    await expect(saveTransaction(context, storedExpense.id, buildInput())).rejects.toThrow(
      'Injected',
    );
    expect(await readTransactions(context)).toEqual([storedExpense]);
  });

  test.each([
    ['hosting ', 'Hosting'],
    [' ÉCRANS', 'écrans'],
    [' Coffee ', 'Coffee'],
  ])('stores the typed category "%s" as "%s"', async (category, expectedCategory) => {
    const earlierExpense = buildTransaction([firstProject], {
      category: 'écrans',
      date: '2027-01-01',
    });
    const context = await createContext({ transactions: [earlierExpense] });
    await saveTransaction(context, randomUUID(), buildInput({ category }));
    expect((await readTransactions(context))[1].category).toBe(expectedCategory);
  });

  test('respells a category that no other transaction uses', async () => {
    const storedExpense = buildTransaction([firstProject], { category: 'coffee' });
    const context = await createContext({ transactions: [storedExpense] });
    await saveTransaction(context, storedExpense.id, buildInput({ category: 'Coffee' }));
    expect(await readTransactions(context)).toMatchObject([{ category: 'Coffee' }]);
  });
});

describe('saveTransaction with a frequency', () => {
  test('stores a rule with the amount, category, note and split', async () => {
    const context = await createContext();
    const input = buildInput({ frequency: 'yearly', category: 'Domains', note: 'Renewal' });
    await saveTransaction(context, randomUUID(), input);
    const { date: startDate, ...expectedFields } = input;
    expect(await readRecurringRules(context)).toMatchObject([{ ...expectedFields, startDate }]);
  });

  test('adds every occurrence since a past start date', async () => {
    const context = await createContext();
    const input = buildInput({ frequency: 'monthly', date: '2026-10-31' });
    await saveTransaction(context, randomUUID(), input);
    expect(await readTransactionDates(context)).toEqual(['2026-10-31', '2026-11-30', '2026-12-31']);
  });

  test('adds nothing before a future start date', async () => {
    const context = await createContext();
    const input = buildInput({ frequency: 'monthly', date: '2027-01-22' });
    await saveTransaction(context, randomUUID(), input);
    expect(await readTransactions(context)).toEqual([]);
  });

  test.each(['2026-12-21', '2027-02-21'])('starts one rule from %s if repeated', async (date) => {
    const context = await createContext();
    const id = randomUUID();
    const input = buildInput({ frequency: 'monthly', date });
    await Promise.all([1, 2].map(() => saveTransaction(context, id, input)));
    expect(await readRecurringRules(context)).toHaveLength(1);
  });

  test.each(['2027-01-05', '2027-03-05'])(
    'makes a stored transaction dated %s the first occurrence',
    async (date) => {
      const storedExpense = buildTransaction([secondProject, firstProject], { date });
      const context = await createContext({ transactions: [storedExpense] });
      await saveTransaction(context, storedExpense.id, buildInput({ frequency: 'monthly', date }));
      const [rule] = await readRecurringRules(context);
      expect(rule.lastOccurrenceDate).toBe(date);
      expect(await readTransactions(context)).toEqual([
        { ...storedExpense, recurringRuleId: rule.id },
      ]);
    },
  );

  test('rejects a split with an archived project', async () => {
    const input = buildInput({
      frequency: 'monthly',
      shares: buildShares([firstProject, archivedProject]),
    });
    const result = saveTransaction(await createContext(), randomUUID(), input);
    await expect(result).rejects.toThrow('Only active projects can have recurring transactions');
  });
});

describe('deleteTransaction and restoreTransaction', () => {
  const rule = buildRecurringRule([firstProject], { lastOccurrenceDate: '2027-01-21' });
  const storedExpense = buildTransaction([secondProject, firstProject], {
    recurringRuleId: rule.id,
    note: 'Server',
  });

  async function deleteStoredTransaction() {
    const context = await createContext({ recurringRules: [rule], transactions: [storedExpense] });
    return { context, deletedExpense: await deleteTransaction(context, storedExpense.id) };
  }

  test('deleting removes the allocations too', async () => {
    const { context } = await deleteStoredTransaction();
    expect(await readAllocatedAmounts(context)).toEqual([]);
  });

  test('restoring stores the identical record', async () => {
    const { context, deletedExpense } = await deleteStoredTransaction();
    advanceClock(5000);
    await restoreTransaction(context, deletedExpense);
    expect(await readTransactions(context)).toEqual([storedExpense]);
  });

  test('restoring drops the link to a rule that has been stopped', async () => {
    const { context, deletedExpense } = await deleteStoredTransaction();
    await stopRecurringRule(context, rule.id);
    await restoreTransaction(context, deletedExpense);
    expect(await readTransactions(context)).toEqual([{ ...storedExpense, recurringRuleId: null }]);
  });

  test('restoring rejects when one of the projects has been deleted', async () => {
    const { context, deletedExpense } = await deleteStoredTransaction();
    await deleteProject(context, secondProject.id);
    await expect(restoreTransaction(context, deletedExpense)).rejects.toThrow('has been deleted');
  });
});
