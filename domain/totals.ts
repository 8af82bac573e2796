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

export const ZERO_TOTALS: Totals = {
  durationMs: 0,
  timeCostMinor: 0,
  incomeMinor: 0,
  expenseMinor: 0,
};

export function sumTotals(totalsList: Iterable<Totals>): Totals {
  const sum = { ...ZERO_TOTALS };
  for (const totals of totalsList) {
    sum.durationMs += totals.durationMs;
    sum.timeCostMinor += totals.timeCostMinor;
    sum.incomeMinor += totals.incomeMinor;
    sum.expenseMinor += totals.expenseMinor;
  }
  return sum;
}
