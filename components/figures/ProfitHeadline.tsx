import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/common/FittedText';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateProfit, calculateRoiPercent } from '@/domain/profit';
import type { Totals } from '@/domain/totals';

import { ExplainedFigure } from './ExplainedFigure';
import { RoiBadge } from './RoiBadge';

interface ProfitHeadlineProps {
  totals: Totals;
  /** Always shows the decimals, as Project detail does. */
  isExact?: boolean;
}

/** The large profit figure with its ROI badge. */
export function ProfitHeadline({ totals, isExact = false }: ProfitHeadlineProps): ReactNode {
  const { formatMoney, formatShortMoney, formatPercent } = useFormatter();
  const profitMinor = calculateProfit(totals);
  const roiPercent = calculateRoiPercent(totals);
  const formatAmount = isExact ? formatMoney : formatShortMoney;
  const profitText = formatAmount(profitMinor, { signed: true });
  return (
    <View style={styles.row}>
      <ExplainedFigure kind="profit" value={profitText} style={styles.profit}>
        <FittedText
          variant="headline"
          fullSizeLength={11}
          color={profitMinor < 0 ? 'negative' : 'text'}
        >
          {profitText}
        </FittedText>
      </ExplainedFigure>
      <ExplainedFigure kind="roi" value={formatPercent(roiPercent)}>
        <RoiBadge roiPercent={roiPercent} />
      </ExplainedFigure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  profit: { maxWidth: '100%' },
});
