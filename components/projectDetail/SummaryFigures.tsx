import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { type Formatter, useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit, calculateEarnedPerHour } from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { NO_VALUE } from '@/utils/numberFormat';

/** The window width, in points, that three columns need for each character of their values. */
const WIDTH_PER_CHARACTER = 39;
/** A tablet's summary gives the figures about as much space as a phone window of this width. */
const MAX_EFFECTIVE_WIDTH = 470;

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

/** Exact figures in three columns, or in two when a value is too long for three. */
export function SummaryFigures({ totals }: { totals: Totals }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const rows = buildThreeColumnRows(totals, useFormatter());
  const maxValueLength = Math.max(...rows.flat().map(({ value }) => value.length));
  const requiredWidth = maxValueLength * WIDTH_PER_CHARACTER * fontScale;
  const fitsThreeColumns = requiredWidth <= Math.min(width, MAX_EFFECTIVE_WIDTH);
  return (fitsThreeColumns ? rows : convertToTwoColumns(rows)).map((figures, rowIndex) => (
    <FigureRow key={rowIndex} figures={figures} />
  ));
}
