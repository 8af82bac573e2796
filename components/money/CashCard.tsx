import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { FigureRow } from '@/components/figures/FigureRow';
import { HeadlineAmount } from '@/components/figures/HeadlineAmount';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { calculateCashProfit } from '@/domain/profit';
import type { MoneyTotals } from '@/domain/totals';

interface CashCardProps {
  title: string;
  totals: MoneyTotals;
  /** A control opposite the title. */
  children?: ReactNode;
}

/** The cash profit above the income and expenses from which it results. */
export function CashCard({ title, totals, children }: CashCardProps): ReactNode {
  const { formatMoney } = useFormatter();

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <AppText variant="caption" color="textMuted" style={styles.title}>
            {title}
          </AppText>
          {children}
        </View>
        <HeadlineAmount kind="cashProfit" amountMinor={calculateCashProfit(totals)} isExact />
      </View>
      <Divider />
      <FigureRow
        figures={[
          { label: 'Income', value: formatMoney(totals.incomeMinor) },
          { label: 'Expenses', value: formatMoney(totals.expenseMinor) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The control's touch target overlaps the figure below it.
  header: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, minWidth: '45%' },
});
