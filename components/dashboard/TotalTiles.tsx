import type { ReactNode } from 'react';

import { Grid } from '@/components/common/Grid';
import { FigureTile } from '@/components/figures/FigureTile';
import { useFormatter } from '@/contexts/LocaleContext';
import {
  calculateCashProfit,
  calculateEarnedPerHour,
  calculateProfit,
  calculateRoiPercent,
} from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { useLayoutSize } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';
import { formatDuration } from '@/utils/durationFormat';

/** The total of all projects on tablets. */
export function TotalTiles({ totals }: { totals: Totals }): ReactNode {
  const { formatShortMoney, formatPercent } = useFormatter();
  const { defaultHourlyRateMinor } = useSettings();
  const isWide = useLayoutSize() === 'wide';
  const profitMinor = calculateProfit(totals);
  const cashProfitMinor = calculateCashProfit(totals);
  const earnedPerHourMinor = calculateEarnedPerHour(totals);

  return (
    <Grid columnCount={isWide ? 4 : 2}>
      <FigureTile
        kind="profit"
        value={formatShortMoney(profitMinor, { signed: true })}
        caption={`ROI ${formatPercent(calculateRoiPercent(totals))}`}
        captionKind="roi"
        isNegative={profitMinor < 0}
      />
      <FigureTile
        kind="cashProfit"
        value={formatShortMoney(cashProfitMinor, { signed: true })}
        caption="Before your time"
        isNegative={cashProfitMinor < 0}
      />
      <FigureTile
        kind="time"
        value={formatDuration(totals.durationMs)}
        caption={`Worth ${formatShortMoney(totals.timeCostMinor)}`}
      />
      <FigureTile
        kind="earnedPerHour"
        value={formatShortMoney(earnedPerHourMinor)}
        caption={`Your rate is ${formatShortMoney(defaultHourlyRateMinor)}`}
        isNegative={earnedPerHourMinor !== null && earnedPerHourMinor < 0}
      />
    </Grid>
  );
}
