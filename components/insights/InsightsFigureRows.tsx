import type { ReactNode } from 'react';

import { type Figure, FigureRow } from '@/components/figures/FigureRow';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit, calculateCost, calculateEarnedPerHour } from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { useIsLargeText } from '@/hooks/useLayout';

/** The figures below the profit trend on phones. */
export function InsightsFigureRows({ totals }: { totals: Totals }): ReactNode {
  const { formatShortMoney } = useFormatter();
  const isLargeText = useIsLargeText();
  const cashProfitText = formatShortMoney(calculateCashProfit(totals), { signed: true });
  const earnedPerHourText = formatShortMoney(calculateEarnedPerHour(totals));
  const figures: Figure[] = [
    { kind: 'income', label: 'Income', value: formatShortMoney(totals.incomeMinor) },
    { kind: 'cost', label: 'Cost', value: formatShortMoney(calculateCost(totals)) },
    { kind: 'cashProfit', label: 'Cash profit', value: cashProfitText },
    { kind: 'earnedPerHour', label: 'Earned per hour', value: earnedPerHourText },
  ];
  if (isLargeText) return <FigureRow figures={figures} />;
  return (
    <>
      <FigureRow figures={figures.slice(0, 2)} />
      <FigureRow figures={figures.slice(2)} />
    </>
  );
}
