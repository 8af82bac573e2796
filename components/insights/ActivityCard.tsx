import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { SPACING } from '@/constants/theme';
import { HOUR_MS } from '@/constants/time';
import { type Formatter, useFormatter } from '@/contexts/LocaleContext';
import { limitShares, listShares } from '@/domain/charts/shares';
import { useFontScale } from '@/hooks/useLayout';

import { ChartCard, ChartMessage, type InsightsCardProps } from './ChartCard';
import { LAST_SLICE_COLOR, SLICE_COLORS } from './chartColors';
import { formatShare } from './chartTexts';
import { ShareList } from './ShareList';
import { ShowAllButton } from './ShowAllButton';

const TITLE = 'Time by activity';
/** With less width at the default text size, the legend moves below the donut. */
const MIN_LEGEND_WIDTH = 140;
const MIN_WHOLE_HOURS_MS = 10 * HOUR_MS;

function getSliceColor(index: number): string {
  return SLICE_COLORS[index] ?? LAST_SLICE_COLOR;
}

function formatCenterDuration(durationMs: number, formatter: Formatter): string {
  return formatter.formatShortTotalDuration(
    durationMs < MIN_WHOLE_HOURS_MS ? durationMs : Math.round(durationMs / HOUR_MS) * HOUR_MS,
  );
}

export function ActivityCard({ insights, dataKey }: InsightsCardProps): ReactNode {
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const shares = listShares(
    insights.activityTimes.map(({ name, durationMs }) => ({ label: name, value: durationMs })),
  );
  if (shares.length === 0) {
    return (
      <ChartCard title={TITLE}>
        <ChartMessage>No time logged in this period</ChartMessage>
      </ChartCard>
    );
  }

  const totalMs = insights.totals.durationMs;
  const slices = limitShares(shares, SLICE_COLORS.length + 1, (count) => `${count} others`).map(
    (share, index) => ({ ...share, color: getSliceColor(index) }),
  );
  const slicesText = slices
    .map((slice) => `${slice.label} ${formatShare(slice, formatter)}`)
    .join(', ');
  return (
    <ChartCard
      title={TITLE}
      accessory={
        shares.length > slices.length && (
          <ShowAllButton sheetTitle={TITLE} itemCount={shares.length} itemNoun="activities">
            <ShareList
              shares={shares}
              formatValue={formatter.formatTotalDuration}
              getColor={getSliceColor}
            />
          </ShowAllButton>
        )
      }
    >
      <View style={styles.content}>
        <DonutChart
          summary={`${TITLE}. ${formatter.formatTotalDuration(totalMs)} tracked. ${slicesText}.`}
          dataKey={dataKey}
          slices={slices}
          getCenterText={(slice) => ({
            figure: formatCenterDuration(slice?.value ?? totalMs, formatter),
            caption: slice?.label ?? 'tracked',
          })}
        />
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {slices.map((slice) => (
            <View key={slice.color} accessible style={styles.legendItem}>
              <ColorDot color={slice.color} />
              <View style={styles.legendTexts}>
                <AppText variant="label" weight="medium" numberOfLines={1}>
                  {slice.label}
                </AppText>
                <AppText variant="micro" color="textMuted">
                  {formatter.formatTotalDuration(slice.value)}
                </AppText>
              </View>
              <AppText variant="caption" color="textMuted" isTabular>
                {formatShare(slice, formatter)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendTexts: { flex: 1 },
});
