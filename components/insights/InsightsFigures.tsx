import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { FigureTile } from '@/components/figures/FigureTile';
import { useFormatter } from '@/contexts/LocaleContext';
import {
  calculateCashProfit,
  calculateCost,
  calculateEarnedPerHour,
  calculateProfit,
  calculateRoiPercent,
} from '@/domain/profit';
import type { Totals } from '@/domain/totals';

/** The window width, at the default text size, from which all five tiles fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 1180;
const NONE_CAPTION = 'None in this range';

type FigureName = 'income' | 'cost' | 'cashProfit' | 'earnedPerHour';

function useFigures(totals: Totals): Record<FigureName, Required<Figure>> {
  const { formatShortMoney } = useFormatter();
  return {
    income: { kind: 'income', label: 'Income', value: formatShortMoney(totals.incomeMinor) },
    cost: { kind: 'cost', label: 'Cost', value: formatShortMoney(calculateCost(totals)) },
    cashProfit: {
      kind: 'cashProfit',
      label: 'Cash profit',
      value: formatShortMoney(calculateCashProfit(totals), { signed: true }),
    },
    earnedPerHour: {
      kind: 'earnedPerHour',
      label: 'Earned per hour',
      value: formatShortMoney(calculateEarnedPerHour(totals)),
    },
  };
}

/** The figures below the profit headline on phones. */
export function InsightsFigureRows({ totals }: { totals: Totals }): ReactNode {
  const { income, cost, cashProfit, earnedPerHour } = useFigures(totals);
  return (
    <>
      <FigureRow figures={[income, cost]} />
      <FigureRow figures={[cashProfit, earnedPerHour]} />
    </>
  );
}

interface InsightsTilesProps {
  totals: Totals;
  /** The number of projects with income in the range. */
  earningProjectCount: number;
  hourlyRateMinor: number;
}

/** The figures above the charts on tablets. */
export function InsightsTiles({
  totals,
  earningProjectCount,
  hourlyRateMinor,
}: InsightsTilesProps): ReactNode {
  const { formatShortMoney, formatPercent, formatCount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { income, cost, cashProfit, earnedPerHour } = useFigures(totals);
  const profitMinor = calculateProfit(totals);
  const costMinor = calculateCost(totals);
  const isCashLoss = calculateCashProfit(totals) < 0;
  const tiles = [
    <FigureTile
      key="profit"
      kind="profit"
      value={formatShortMoney(profitMinor, { signed: true })}
      caption={`ROI ${formatPercent(calculateRoiPercent(totals))}`}
      captionKind="roi"
      isNegative={profitMinor < 0}
    />,
    <FigureTile
      key="income"
      {...income}
      caption={
        earningProjectCount > 0
          ? `From ${formatCount(earningProjectCount, 'project')}`
          : NONE_CAPTION
      }
    />,
    <FigureTile
      key="cost"
      {...cost}
      caption={
        costMinor > 0
          ? `${formatPercent((100 * totals.timeCostMinor) / costMinor)} is your time`
          : NONE_CAPTION
      }
    />,
    <FigureTile
      key="cashProfit"
      {...cashProfit}
      caption="Before your time"
      isNegative={isCashLoss}
    />,
    <FigureTile
      key="earnedPerHour"
      {...earnedPerHour}
      caption={`Your rate is ${formatShortMoney(hourlyRateMinor)}`}
      isNegative={isCashLoss && totals.durationMs > 0}
    />,
  ];
  const rows =
    width / fontScale >= MIN_SINGLE_ROW_WIDTH ? [tiles] : [tiles.slice(0, 3), tiles.slice(3)];
  return rows.map((row, rowIndex) => (
    <Grid key={rowIndex} columnCount={row.length}>
      {row}
    </Grid>
  ));
}
