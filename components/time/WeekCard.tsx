import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { SPACING } from '@/constants/theme';
import { useFormatter, useToday } from '@/contexts/LocaleContext';
import { loadWeekSummary } from '@/database/timeWeek';
import { addCalendarDays } from '@/domain/calendarDate';
import { getWeekRange } from '@/domain/dateRange';
import { WEEK_DAY_COUNT } from '@/domain/weekSummary';
import { useQuery } from '@/hooks/useQuery';
import { useSettings } from '@/hooks/useSettings';
import { formatDuration } from '@/utils/durationFormat';

import { WeekBars } from './WeekBars';
import { describeWeek, formatWeekTitle } from './weekLabels';
import { WeekLegend } from './WeekLegend';

/** Reserved during the first load, so that the rows below do not jump. */
const MIN_CARD_HEIGHT = 194;

interface WeekCardProps {
  projectId: string | null;
  activityId: string | null;
}

export function WeekCard({ projectId, activityId }: WeekCardProps): ReactNode {
  const today = useToday();
  const { weekStart } = useSettings();
  const { formatShortMoney } = useFormatter();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const range = getWeekRange(addCalendarDays(today, -weeksAgo * WEEK_DAY_COUNT), weekStart);
  const query = useQuery(loadWeekSummary, range, projectId, activityId);

  return (
    <View style={styles.frame}>
      <QueryView query={query} skeletonHeights={[MIN_CARD_HEIGHT]}>
        {(summary) => (
          <Card>
            <View style={styles.header}>
              <View accessible style={styles.titles}>
                <AppText variant="caption" color="textMuted">
                  {formatWeekTitle(summary.range, today)}
                </AppText>
                <View style={styles.totals}>
                  <AppText variant="title">{formatDuration(summary.durationMs)}</AppText>
                  {summary.timeCostMinor > 0 && (
                    <AppText variant="caption" color="textMuted">
                      {formatShortMoney(summary.timeCostMinor)}
                    </AppText>
                  )}
                </View>
              </View>
              <IconButton
                icon="chevron-back"
                label="Previous week"
                variant="plain"
                onPress={() => setWeeksAgo(weeksAgo + 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next week"
                variant="plain"
                isDisabled={weeksAgo === 0}
                onPress={() => setWeeksAgo(weeksAgo - 1)}
              />
            </View>
            <View accessible role="img" aria-label={describeWeek(summary)} style={styles.chart}>
              <WeekBars summary={summary} />
              <WeekLegend series={summary.series} />
            </View>
          </Card>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_CARD_HEIGHT },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.sm },
  titles: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  chart: { gap: 10 },
});
