import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { ExplainedFigure } from '@/components/figures/ExplainedFigure';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateAmountToBreakEven, calculateCost, calculateProfit } from '@/domain/profit';
import type { Totals } from '@/domain/totals';

/** Renders nothing for a project that has had no cost. */
export function BreakEvenNotice({ allTimeTotals }: { allTimeTotals: Totals }): ReactNode {
  const { formatMoney } = useFormatter();
  if (calculateCost(allTimeTotals) === 0) return null;

  const remainingMinor = calculateAmountToBreakEven(allTimeTotals);
  const remainingText = formatMoney(remainingMinor);
  const profitText = formatMoney(calculateProfit(allTimeTotals), { signed: true });
  return (
    <ExplainedFigure kind="breakEven" value={remainingText}>
      {remainingMinor > 0 ? (
        <Notice tone="accent" icon="flag" message={`${remainingText} to break even`} />
      ) : (
        <Notice tone="positive" message={`Paid for itself · ${profitText}\u00a0all\u00a0time`} />
      )}
    </ExplainedFigure>
  );
}
