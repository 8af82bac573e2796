import type { ReactNode } from 'react';

import type { Tile } from '@/components/figures/FigureTile';
import { FigureTileGrid } from '@/components/figures/FigureTileGrid';
import { buildProfitTiles } from '@/components/figures/profitTiles';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Totals } from '@/domain/totals';
import { useIsLargeText, useLayoutSize } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';

/** The total of all projects on tablets. */
export function TotalTiles({ totals }: { totals: Totals }): ReactNode {
  const formatter = useFormatter();
  const { defaultHourlyRateMinor: rateMinor } = useSettings();
  const isWide = useLayoutSize() === 'wide';
  const isLargeText = useIsLargeText();
  const { profit, cashProfit, earnedPerHour } = buildProfitTiles(totals, rateMinor, formatter);
  const time: Tile = {
    kind: 'time',
    value: formatter.formatTotalDuration(totals.durationMs),
    caption: `Worth ${formatter.formatShortMoney(totals.timeCostMinor)}`,
  };
  return (
    <FigureTileGrid
      tiles={[profit, cashProfit, time, earnedPerHour]}
      maxColumnCount={isWide && !isLargeText ? 4 : 2}
    />
  );
}
