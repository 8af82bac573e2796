import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useFigureExplanation } from '@/components/figures/useFigureExplanation';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateAmountToBreakEven, calculateCost, calculateProfit } from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { NO_BREAK_SPACE } from '@/utils/noBreakText';

/** Renders nothing for a project that has had no cost. */
export function BreakEvenNotice({ allTimeTotals }: { allTimeTotals: Totals }): ReactNode {
  const { formatMoney } = useFormatter();
  const showExplanation = useFigureExplanation('breakEven');
  if (calculateCost(allTimeTotals) === 0) return null;

  const remainingMinor = calculateAmountToBreakEven(allTimeTotals);
  if (remainingMinor > 0) {
    const message = `All time: ${formatMoney(remainingMinor)} to break even`;
    return <Notice tone="accent" icon="flag" message={message} onPress={showExplanation} />;
  }
  const profitText = formatMoney(calculateProfit(allTimeTotals), { signed: true });
  const message = `Paid for itself: ${profitText} all${NO_BREAK_SPACE}time`;
  return <Notice tone="positive" message={message} onPress={showExplanation} />;
}
