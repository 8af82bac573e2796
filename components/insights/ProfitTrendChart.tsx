import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBucket } from '@/components/charts/bucketLabels';
import { getValueY } from '@/components/charts/plotGeometry';
import { TimeSeriesChart } from '@/components/charts/TimeSeriesChart';
import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { listTrendPoints, type TrendMode } from '@/domain/charts/timeSeries';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayout';
import { indexById } from '@/utils/collections';

import type { InsightsCardProps } from './ChartCard';
import { describeReleases, describeTrend } from './chartTexts';
import { ProfitLine } from './ProfitLine';
import { ReleaseMarks } from './ReleaseMarks';

const MIN_PLOT_HEIGHTS = { compact: 148, medium: 200, wide: 200 };
const CURSOR_POINT_SIZE = 12;

export function ProfitTrendChart({
  insights,
  dataKey,
  mode,
}: InsightsCardProps & { mode: TrendMode }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const layoutSize = useLayoutSize();
  const points = listTrendPoints(insights, mode);
  const projectsById = indexById(insights.projectResults);
  const title = mode === 'cumulative' ? 'Cumulative profit' : `Profit per ${insights.bucketUnit}`;
  return (
    <TimeSeriesChart
      summary={`${title}. ${describeTrend(points, formatter)}`}
      dataKey={`${dataKey} ${mode}`}
      buckets={points}
      unit={insights.bucketUnit}
      seriesMinor={[points.map((point) => point.profitMinor)]}
      minPlotHeight={MIN_PLOT_HEIGHTS[layoutSize]}
      renderMarks={(props) => <ProfitLine {...props} />}
      renderFooter={(plot) =>
        insights.releases.length > 0 && (
          <ReleaseMarks plot={plot} points={points} projectsById={projectsById} />
        )
      }
      renderCursor={(point, plot) => (
        <>
          <View style={styles.cursorLine} />
          <View style={[styles.cursorPoint, { top: getValueY(plot, point.profitMinor) }]} />
        </>
      )}
      getTooltip={(point) => ({
        title: formatBucket(
          mode === 'cumulative' ? { ...insights.range, endDate: point.endDate } : point,
        ),
        figures: [formatter.formatShortMoney(point.profitMinor, { signed: true })],
        notes: describeReleases(point.releases, projectsById, formatter),
      })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cursorLine: { flex: 1, width: 1, backgroundColor: colors.textMuted },
  cursorPoint: {
    position: 'absolute',
    left: -CURSOR_POINT_SIZE / 2,
    width: CURSOR_POINT_SIZE,
    height: CURSOR_POINT_SIZE,
    marginTop: -CURSOR_POINT_SIZE / 2,
    borderRadius: RADIUS.round,
    borderWidth: 2.5,
    borderColor: colors.text,
    backgroundColor: colors.cardBackground,
  },
}));
