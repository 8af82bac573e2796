import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { PeriodCaption } from '@/components/figures/PeriodCaption';
import { ProfitHeadline } from '@/components/figures/ProfitHeadline';
import { SPACING } from '@/constants/theme';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';
import { useLayoutSize } from '@/hooks/useLayout';

import { BreakEvenNotice } from './BreakEvenNotice';
import { SummaryFigures } from './SummaryFigures';

/** The project's totals for the chosen period. */
export function ProjectSummary(): ReactNode {
  const { totals, allTimeTotals, period, openPeriodSheet } = useProjectDetail();
  const isWide = useLayoutSize() === 'wide';
  const headline = (
    <View>
      <PeriodCaption caption="Profit" period={period} onPeriodPress={openPeriodSheet} />
      <ProfitHeadline totals={totals} isExact />
    </View>
  );

  if (isWide) {
    return (
      <Card style={styles.columns}>
        <View style={styles.column}>
          {headline}
          <BreakEvenNotice allTimeTotals={allTimeTotals} />
        </View>
        <View style={styles.column}>
          <SummaryFigures totals={totals} />
        </View>
      </Card>
    );
  }
  return (
    <Card>
      {headline}
      <Divider />
      <SummaryFigures totals={totals} />
      <BreakEvenNotice allTimeTotals={allTimeTotals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  column: { flex: 1, justifyContent: 'space-between', gap: SPACING.md },
});
