import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import { FigureRow } from '@/components/figures/FigureRow';
import { PeriodCaption } from '@/components/figures/PeriodCaption';
import { ProfitHeadline } from '@/components/figures/ProfitHeadline';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit, calculateEarnedPerHour } from '@/domain/profit';
import type { Totals } from '@/domain/totals';
import { useDisclosure } from '@/hooks/useDisclosure';

import { PERIOD_OPTIONS, type PeriodSelectionProps } from './periodOptions';

interface TotalHeadlineProps extends PeriodSelectionProps {
  totals: Totals;
}

/** The total of all projects on phones. */
export function TotalHeadline({ totals, period, onPeriodChange }: TotalHeadlineProps): ReactNode {
  const { formatShortMoney, formatTotalDuration } = useFormatter();
  const periodSheet = useDisclosure();
  const cashProfitText = formatShortMoney(calculateCashProfit(totals), { signed: true });
  const earnedPerHourText = formatShortMoney(calculateEarnedPerHour(totals));

  return (
    <View style={styles.total}>
      <View>
        <PeriodCaption
          caption="Profit · all projects"
          period={period}
          onPeriodPress={periodSheet.open}
        />
        <ProfitHeadline totals={totals} />
      </View>
      <FigureRow
        figures={[
          { kind: 'time', label: 'Time', value: formatTotalDuration(totals.durationMs) },
          { kind: 'cashProfit', label: 'Cash profit', value: cashProfitText },
          { kind: 'earnedPerHour', label: 'Per hour', value: earnedPerHourText },
        ]}
      />
      <OptionSheet
        title="Period"
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
        options={PERIOD_OPTIONS}
        value={period}
        onChange={onPeriodChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
