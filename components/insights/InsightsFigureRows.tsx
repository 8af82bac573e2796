import type { ReactNode } from 'react';

import { FigureRow } from '@/components/figures/FigureRow';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit, calculateCost, calculateEarnedPerHour } from '@/domain/profit';
import type { Totals } from '@/domain/totals';

/** The figures below the profit trend on phones. */
export function InsightsFigureRows({ totals }: { totals: Totals }): ReactNode {
  const { formatShortMoney } = useFormatter();
  const cashProfitText = formatShortMoney(calculateCashProfit(totals), { signed: true });
  const earnedPerHourText = formatShortMoney(calculateEarnedPerHour(totals));
  return (
    <>
      <FigureRow
        figures={[
          { kind: 'income', label: 'Income', value: formatShortMoney(totals.incomeMinor) },
          { kind: 'cost', label: 'Cost', value: formatShortMoney(calculateCost(totals)) },
        ]}
      />
      <FigureRow
        figures={[
          { kind: 'cashProfit', label: 'Cash profit', value: cashProfitText },
          { kind: 'earnedPerHour', label: 'Earned per hour', value: earnedPerHourText },
        ]}
      />
    </>
  );
}
