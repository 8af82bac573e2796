import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Tile } from '@/components/figures/FigureTile';
import { FigureTileGrid } from '@/components/figures/FigureTileGrid';
import { buildProfitTiles } from '@/components/figures/profitTiles';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Insights } from '@/domain/insights';
import { calculateCost } from '@/domain/profit';
import { useFontScale } from '@/hooks/useLayout';

/** The window width, at the default text size, from which all five tiles fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 1180;
const ZERO_CAPTION = 'None in this period';

interface InsightsTilesProps {
  insights: Insights;
  hourlyRateMinor: number;
}

/** The figures above the charts on tablets. */
export function InsightsTiles({ insights, hourlyRateMinor }: InsightsTilesProps): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const formatter = useFormatter();
  const { formatShortMoney, formatPercent, formatCount } = formatter;
  const { totals, projectResults } = insights;
  const earningCount = projectResults.filter(({ incomeMinor }) => incomeMinor > 0).length;
  const costMinor = calculateCost(totals);

  const { profit, cashProfit, earnedPerHour } = buildProfitTiles(
    totals,
    hourlyRateMinor,
    formatter,
  );
  const income: Tile = {
    kind: 'income',
    value: formatShortMoney(totals.incomeMinor),
    caption: earningCount > 0 ? `From ${formatCount(earningCount, 'project')}` : ZERO_CAPTION,
  };
  const cost: Tile = {
    kind: 'cost',
    value: formatShortMoney(costMinor),
    caption:
      costMinor > 0
        ? `${formatPercent((100 * totals.timeCostMinor) / costMinor)} is your time`
        : ZERO_CAPTION,
  };
  return (
    <FigureTileGrid
      tiles={[profit, income, cost, cashProfit, earnedPerHour]}
      maxColumnCount={width / fontScale >= MIN_SINGLE_ROW_WIDTH ? 5 : 3}
    />
  );
}
