import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateProfit, calculateRoiPercent } from '@/domain/profit';
import type { Totals } from '@/domain/totals';

import { ExplainedFigure } from './ExplainedFigure';
import { HeadlineAmount } from './HeadlineAmount';
import { RoiBadge } from './RoiBadge';

interface ProfitHeadlineProps {
  totals: Totals;
  /** Always shows the decimals, as Project detail does. */
  isExact?: boolean;
}

/** The large profit figure with its ROI badge. */
export function ProfitHeadline({ totals, isExact }: ProfitHeadlineProps): ReactNode {
  const { formatPercent } = useFormatter();
  const roiPercent = calculateRoiPercent(totals);
  return (
    <View style={styles.row}>
      <HeadlineAmount kind="profit" amountMinor={calculateProfit(totals)} isExact={isExact} />
      <ExplainedFigure kind="roi" value={formatPercent(roiPercent)} style={styles.badge}>
        <RoiBadge roiPercent={roiPercent} />
      </ExplainedFigure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  badge: { paddingVertical: SPACING.xs },
});
