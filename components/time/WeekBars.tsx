import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { RADIUS, SPACING, TRANSITION_MS } from '@/constants/theme';
import { HOUR_MS } from '@/constants/time';
import { useToday } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { WeekSummary } from '@/domain/weekSummary';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayout';
import { formatDate } from '@/utils/dateFormat';

import { getSeriesColor } from './weekLabels';

const COMPACT_PLOT_HEIGHT = 60;
const PLOT_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 56;
/** A full-height bar is at least this long, so that a few minutes do not look like a full day. */
const MIN_SCALE_MS = 2 * HOUR_MS;

function DayBar({ height, children }: { height: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const animatedHeight = useSharedValue(MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }));

  useEffect(() => {
    animatedHeight.set(withTiming(height, { duration: TRANSITION_MS }));
  }, [animatedHeight, height]);

  return <Animated.View style={[styles.bar, heightStyle]}>{children}</Animated.View>;
}

/** One bar per day, stacked by project. */
export function WeekBars({ summary: { days, series } }: { summary: WeekSummary }): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const today = useToday();
  const plotHeight = useLayoutSize() === 'compact' ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
  const scaleMs = Math.max(MIN_SCALE_MS, ...days.map(({ durationMs }) => durationMs));

  return (
    <View style={styles.days}>
      {days.map(({ date, durationMs }, dayIndex) => (
        <View key={dayIndex} style={styles.day}>
          <View style={[styles.plot, { height: plotHeight }]}>
            <DayBar height={Math.max(MIN_BAR_HEIGHT, (plotHeight * durationMs) / scaleMs)}>
              {series.map((item, seriesIndex) => {
                const flexGrow = item.dayDurationsMs[dayIndex] ?? 0;
                const backgroundColor = getSeriesColor(item, theme);
                return (
                  flexGrow > 0 && <View key={seriesIndex} style={{ flexGrow, backgroundColor }} />
                );
              })}
              {durationMs === 0 && <View style={styles.emptyBar} />}
            </DayBar>
          </View>
          <AppText
            variant="micro"
            weight={date === today ? 'bold' : 'medium'}
            color={date === today ? 'text' : 'textMuted'}
            isCentered
          >
            {formatDate(date, 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', gap: SPACING.md },
  day: { flex: 1, gap: 6 },
  plot: { width: '100%', maxWidth: MAX_BAR_WIDTH, alignSelf: 'center', justifyContent: 'flex-end' },
  bar: { flexDirection: 'column-reverse', gap: 1.5, borderRadius: 6, overflow: 'hidden' },
  emptyBar: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.controlBackground },
}));
