import { MINUTE_MS } from '@/constants/time';

interface BudgetUsage {
  budgetMs: number;
  /** Above 1 when the budget is exceeded. */
  usedFraction: number;
  /** Zero while the budget is not exceeded. */
  excessMs: number;
}

export function calculateBudgetUsage(durationMs: number, budgetMinutes: number): BudgetUsage {
  const budgetMs = budgetMinutes * MINUTE_MS;
  return {
    budgetMs,
    usedFraction: durationMs / budgetMs,
    excessMs: Math.max(0, durationMs - budgetMs),
  };
}
