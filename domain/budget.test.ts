import { HOUR_MS } from '@/constants/time';

import { calculateBudgetUsage } from './budget';

const BUDGET_MINUTES = 40 * 60;

test.each([
  { hours: 10, usedFraction: 0.25, excessMs: 0 },
  { hours: 40, usedFraction: 1, excessMs: 0 },
  { hours: 44, usedFraction: 1.1, excessMs: 4 * HOUR_MS },
])('calculateBudgetUsage compares $hours h with a 40 h budget', ({ hours, ...expected }) => {
  expect(calculateBudgetUsage(hours * HOUR_MS, BUDGET_MINUTES)).toMatchObject(expected);
});
