import { HOUR_MS } from '@/constants/time';

import { scaleHalfEven } from './rounding';
import type { MoneyTotals, ProfitTotals, Totals } from './totals';

// Amounts are returned in minor units.

export function calculateCost(totals: ProfitTotals): number {
  return totals.expenseMinor + totals.timeCostMinor;
}

export function calculateProfit(totals: ProfitTotals): number {
  return totals.incomeMinor - calculateCost(totals);
}

export function calculateCashProfit(totals: MoneyTotals): number {
  return totals.incomeMinor - totals.expenseMinor;
}

/** Returns the unrounded percentage, or null when the cost is 0. */
export function calculateRoiPercent(totals: ProfitTotals): number | null {
  const costMinor = calculateCost(totals);
  return costMinor === 0 ? null : (calculateProfit(totals) * 100) / costMinor;
}

/** Returns the cash profit per tracked hour, or null when no time is tracked. */
export function calculateEarnedPerHour(totals: Totals): number | null {
  if (totals.durationMs === 0) return null;
  const cashProfitMinor = calculateCashProfit(totals);
  const magnitudeMinor = scaleHalfEven(Math.abs(cashProfitMinor), HOUR_MS, totals.durationMs);
  return Math.sign(cashProfitMinor) * magnitudeMinor;
}

/** Returns the income still needed to cover the all-time cost, or 0 when it is covered. */
export function calculateAmountToBreakEven(allTimeTotals: ProfitTotals): number {
  return Math.max(0, calculateCost(allTimeTotals) - allTimeTotals.incomeMinor);
}
