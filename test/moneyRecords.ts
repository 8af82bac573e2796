import { listRecurringRules } from '@/database/recurringRules';
import { selectTransactions } from '@/database/transactions';

import type { TestContext } from './testContext';

/** Returns every stored transaction, by ascending date. */
export function readTransactions({ database }: TestContext) {
  return database.read((reader) => selectTransactions(reader, 'ORDER BY date, created_at_ms'));
}

export async function readTransactionDates(context: TestContext) {
  return (await readTransactions(context)).map((transaction) => transaction.date);
}

export function readRecurringRules({ database }: TestContext) {
  return database.read(listRecurringRules);
}

/** Returns the stored amounts that reports sum, by date and then in the order of the split. */
export async function readAllocatedAmounts({ database }: TestContext) {
  const rows = await database.read((reader) =>
    reader.getAll<{ amountMinor: number }>(
      'SELECT amount_minor AS amountMinor FROM allocations ORDER BY date, position',
    ),
  );
  return rows.map((row) => row.amountMinor);
}
