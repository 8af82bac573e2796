import type { Formatter } from '@/contexts/LocaleContext';
import {
  calculateCashProfit,
  calculateEarnedPerHour,
  calculateProfit,
  calculateRoiPercent,
} from '@/domain/profit';
import type { Totals } from '@/domain/totals';

import type { Tile } from './FigureTile';

/** Returns the tiles that the Dashboard and Insights have in common. */
export function buildProfitTiles(
  totals: Totals,
  hourlyRateMinor: number,
  { formatShortMoney, formatPercent }: Formatter,
): Record<'profit' | 'cashProfit' | 'earnedPerHour', Tile> {
  const profitMinor = calculateProfit(totals);
  const cashProfitMinor = calculateCashProfit(totals);
  const earnedPerHourMinor = calculateEarnedPerHour(totals);
  return {
    profit: {
      kind: 'profit',
      value: formatShortMoney(profitMinor, { signed: true }),
      caption: `ROI ${formatPercent(calculateRoiPercent(totals))}`,
      captionKind: 'roi',
      isNegative: profitMinor < 0,
    },
    cashProfit: {
      kind: 'cashProfit',
      value: formatShortMoney(cashProfitMinor, { signed: true }),
      caption: 'Before time cost',
      isNegative: cashProfitMinor < 0,
    },
    earnedPerHour: {
      kind: 'earnedPerHour',
      value: formatShortMoney(earnedPerHourMinor),
      caption: `Your rate is ${formatShortMoney(hourlyRateMinor)}`,
      isNegative: earnedPerHourMinor !== null && earnedPerHourMinor < 0,
    },
  };
}
