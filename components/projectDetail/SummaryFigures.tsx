import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { type Formatter, useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit, calculateEarnedPerHour } from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { splitIntoBatches } from '@/utils/collections';
import { formatDuration } from '@/utils/durationFormat';
import { NO_VALUE } from '@/utils/numberFormat';

/** The window width, in points, that three columns need for each character of their values. */
const WIDTH_PER_CHARACTER = 39;
/** A tablet's summary gives the figures about as much room as a window of this width. */
const MAX_WIDTH = 470;

function listFigures(totals: Totals, { formatMoney }: Formatter): Figure[] {
  const cashProfitText = formatMoney(calculateCashProfit(totals), { signed: true });
  const earnedPerHourMinor = calculateEarnedPerHour(totals);
  const perHourText = earnedPerHourMinor === null ? NO_VALUE : formatMoney(earnedPerHourMinor);
  return [
    { kind: 'income', label: 'Income', value: formatMoney(totals.incomeMinor) },
    { kind: 'expenses', label: 'Expenses', value: formatMoney(totals.expenseMinor) },
    { kind: 'cashProfit', label: 'Cash profit', value: cashProfitText },
    { kind: 'time', label: 'Time', value: formatDuration(totals.durationMs) },
    { kind: 'timeCost', label: 'Time cost', value: formatMoney(totals.timeCostMinor) },
    { kind: 'earnedPerHour', label: 'Per hour', value: perHourText },
  ];
}

/** Exact figures in three columns, or in two when a value is too long for three. */
export function SummaryFigures({ totals }: { totals: Totals }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const figures = listFigures(totals, useFormatter());
  const maxValueLength = Math.max(...figures.map(({ value }) => value.length));
  const columnCount =
    maxValueLength * WIDTH_PER_CHARACTER * fontScale <= Math.min(width, MAX_WIDTH) ? 3 : 2;
  return splitIntoBatches(figures, columnCount).map((rowFigures, rowIndex) => (
    <FigureRow key={rowIndex} figures={rowFigures} />
  ));
}
