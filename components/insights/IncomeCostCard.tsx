import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBucket } from '@/components/charts/bucketLabels';
import { getBucketWidth } from '@/components/charts/plotGeometry';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { fitBuckets } from '@/domain/charts/timeSeries';
import { calculateCost } from '@/domain/profit';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayout';

import { ChartCard, type InsightsCardProps } from './ChartCard';
import { SERIES_COLORS } from './chartColors';
import { describeIncomeAndCost } from './chartTexts';
import { IncomeCostBars } from './IncomeCostBars';

const MIN_PLOT_HEIGHTS = { compact: 140, medium: 160, wide: 176 };
/** With more buckets than this, a bar would be under about 2 pt wide. */
const MAX_BUCKET_COUNTS = { compact: 36, medium: 36, wide: 60 };

const LEGEND = [
  { label: 'Income', color: SERIES_COLORS.income },
  { label: 'Time cost', color: SERIES_COLORS.timeCost },
  { label: 'Expenses', color: SERIES_COLORS.expenses },
];

export function IncomeCostCard({ insights, dataKey }: InsightsCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { formatShortMoney } = formatter;
  const layoutSize = useLayoutSize();
  const { unit, buckets } = fitBuckets(insights, MAX_BUCKET_COUNTS[layoutSize]);
  return (
    <ChartCard
      title="Income and cost"
      accessory={<AppText variant="caption" color="textMuted">{`Per ${unit}`}</AppText>}
    >
      <TimeSeriesChart
        summary={`Income and cost. ${describeIncomeAndCost(buckets, unit, formatter)}`}
        dataKey={`${dataKey} ${unit}`}
        buckets={buckets}
        unit={unit}
        seriesMinor={[
          buckets.map(({ totals }) => totals.incomeMinor),
          buckets.map(({ totals }) => calculateCost(totals)),
          buckets.map(({ totals }) => totals.timeCostMinor),
        ]}
        minPlotHeight={MIN_PLOT_HEIGHTS[layoutSize]}
        renderMarks={(props) => <IncomeCostBars {...props} />}
        renderCursor={(_, plot) => (
          <View style={[styles.cursor, { width: getBucketWidth(plot) }]} />
        )}
        getTooltip={({ totals, ...range }) => ({
          title: formatBucket(range),
          figures: [
            `Income ${formatShortMoney(totals.incomeMinor)}`,
            `Cost ${formatShortMoney(calculateCost(totals))}`,
          ],
          notes: [
            `Time cost ${formatShortMoney(totals.timeCostMinor)}`,
            `Expenses ${formatShortMoney(totals.expenseMinor)}`,
          ],
        })}
      />
      <View style={styles.legend}>
        {LEGEND.map(({ label, color }) => (
          <View key={label} style={styles.legendItem}>
            <ColorDot color={color} />
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursor: { flex: 1, borderRadius: SPACING.xs, backgroundColor: colors.text, opacity: 0.1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
