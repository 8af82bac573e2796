import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { WeekSeries } from '@/domain/weekSummary';
import { useFontScale } from '@/hooks/useLayout';
import { formatShortDuration } from '@/utils/durationFormat';

import { getSeriesColor, getSeriesName } from './weekLabels';

const MAX_NAME_WIDTH = 140;

export function WeekLegend({ series }: { series: WeekSeries[] }): ReactNode {
  const theme = useTheme();
  const fontScale = useFontScale();
  const maxWidth = MAX_NAME_WIDTH * fontScale;
  return (
    <View style={styles.legend}>
      {series.length === 0 && (
        <AppText variant="micro" color="textMuted">
          No time logged
        </AppText>
      )}
      {series.map((item, index) => (
        <View key={index} style={[styles.item, { gap: SPACING.xs * fontScale }]}>
          <View style={[styles.dot, { backgroundColor: getSeriesColor(item, theme) }]} />
          <AppText variant="micro" numberOfLines={1} style={[styles.name, { maxWidth }]}>
            {getSeriesName(item)}
          </AppText>
          <AppText variant="micro" color="textMuted">
            {formatShortDuration(item.durationMs)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  name: { flexShrink: 1 },
});
