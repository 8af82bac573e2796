import type { DateRange } from '@/domain/dateRange';
import type { CategoryExpense } from '@/domain/insights';
import type { SqlReader } from '@/types/database';

// The recursion steps through the distinct keys of the index, so that only the rows in the range
// are read. A transaction's allocations sum to its amount, so no join is needed.
const ALL_PROJECTS_SQL = `
  WITH RECURSIVE categories (key) AS (
    SELECT ''
    UNION ALL
    SELECT (SELECT min(category_key) FROM transactions WHERE type = 'expense' AND category_key > key)
    FROM categories WHERE key IS NOT NULL
  )
  SELECT category, sum(amount_minor) AS amountMinor FROM transactions
  WHERE type = 'expense' AND category_key IN categories AND date BETWEEN ? AND ?
  GROUP BY category_key`;

const ONE_PROJECT_SQL = `
  SELECT category, sum(allocations.amount_minor) AS amountMinor
  FROM allocations CROSS JOIN transactions ON transactions.id = transaction_id
  WHERE allocations.type = 'expense' AND allocations.date BETWEEN ? AND ? AND project_id = ?
  GROUP BY category_key HAVING amountMinor > 0`;

/** Returns the categories that have expenses in the range. */
export function sumExpensesByCategory(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
  projectId: string | null,
): Promise<CategoryExpense[]> {
  return projectId
    ? reader.getAll(ONE_PROJECT_SQL, [startDate, endDate, projectId])
    : reader.getAll(ALL_PROJECTS_SQL, [startDate, endDate]);
}
