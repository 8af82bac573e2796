import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectFigureLayout } from '@/components/figures/figureLayout';
import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { useLayoutConstraints } from '@/components/figures/useLayoutConstraints';
import { SPACING } from '@/constants/theme';
import { type Formatter, useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit, calculateEarnedPerHour } from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { NO_VALUE } from '@/utils/numberFormat';

/** Each row has two sums, then a derived figure. */
function buildThreeColumnRows(
  totals: Totals,
  { formatMoney, formatTotalDuration }: Formatter,
): Figure[][] {
  const cashProfitText = formatMoney(calculateCashProfit(totals), { signed: true });
  const earnedPerHourMinor = calculateEarnedPerHour(totals);
  const perHourText = earnedPerHourMinor === null ? NO_VALUE : formatMoney(earnedPerHourMinor);
  return [
    [
      { kind: 'income', label: 'Income', value: formatMoney(totals.incomeMinor) },
      { kind: 'expenses', label: 'Expenses', value: formatMoney(totals.expenseMinor) },
      { kind: 'cashProfit', label: 'Cash profit', value: cashProfitText },
    ],
    [
      { kind: 'time', label: 'Time', value: formatTotalDuration(totals.durationMs) },
      { kind: 'timeCost', label: 'Time cost', value: formatMoney(totals.timeCostMinor) },
      { kind: 'earnedPerHour', label: 'Per hour', value: perHourText },
    ],
  ];
}

/** Moves the derived figures to a row of their own. */
function convertToTwoColumns(rows: Figure[][]): Figure[][] {
  return [...rows.map((row) => row.slice(0, 2)), rows.flatMap((row) => row.slice(2))];
}

/** Exact figures in three columns, or in two or one when a value is too long. */
export function SummaryFigures({ totals }: { totals: Totals }): ReactNode {
  const [constraints, handleLayout] = useLayoutConstraints();
  const threeColumnRows = buildThreeColumnRows(totals, useFormatter());
  const alignedRows = [threeColumnRows, convertToTwoColumns(threeColumnRows)].find((rows) =>
    rows.every((figures) => selectFigureLayout(figures, constraints) === 'equalColumns'),
  );
  return (
    <View onLayout={handleLayout} style={styles.rows}>
      {(alignedRows ?? [threeColumnRows.flat()]).map((figures, rowIndex) => (
        <FigureRow key={rowIndex} figures={figures} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md },
});
