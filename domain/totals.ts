export interface TimeTotals {
  durationMs: number;
  timeCostMinor: number;
}

export interface MoneyTotals {
  incomeMinor: number;
  expenseMinor: number;
}

/** The four sums from which every reported figure is derived. */
export interface Totals extends TimeTotals, MoneyTotals {}

/** The sums from which cost, profit and ROI are derived. */
export type ProfitTotals = Omit<Totals, 'durationMs'>;

export const ZERO_TOTALS: Totals = {
  durationMs: 0,
  timeCostMinor: 0,
  incomeMinor: 0,
  expenseMinor: 0,
};

/** A sum that an item omits counts as 0. */
export function sumTotals(totalsList: Iterable<Partial<Totals>>): Totals {
  const sum = { ...ZERO_TOTALS };
  for (const totals of totalsList) {
    sum.durationMs += totals.durationMs ?? 0;
    sum.timeCostMinor += totals.timeCostMinor ?? 0;
    sum.incomeMinor += totals.incomeMinor ?? 0;
    sum.expenseMinor += totals.expenseMinor ?? 0;
  }
  return sum;
}

/** Whether no time and no money is recorded. Time cost is 0 without time. */
export function isZeroTotals({ durationMs, incomeMinor, expenseMinor }: Totals): boolean {
  return durationMs === 0 && incomeMinor === 0 && expenseMinor === 0;
}
