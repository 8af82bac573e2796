import { type ReactNode, useState } from 'react';

import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import type { TrendMode } from '@/domain/charts/timeSeries';
import type { Period } from '@/domain/dateRange';
import { isZeroTotals } from '@/domain/totals';
import { useInsights } from '@/hooks/useInsights';
import { useLayoutSize } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';

import { InsightsCharts } from './InsightsCharts';
import { EmptyRangeState, NoRecordsState } from './InsightsEmptyStates';
import { InsightsHeader } from './InsightsHeader';

const SKELETON_HEIGHTS = {
  compact: [400, 250],
  medium: [[102, 102, 102], [102, 102], 296, [280, 280]],
  wide: [
    [102, 102, 102, 102, 102],
    [296, 296],
    [286, 286],
  ],
};

export function InsightsScreen(): ReactNode {
  const { defaultHourlyRateMinor } = useSettings();
  const layoutSize = useLayoutSize();
  const [period, setPeriod] = useState<Period>('12months');
  const [projectId, setProjectId] = useState<string | null>(null);
  const [trendMode, setTrendMode] = useState<TrendMode>('perPeriod');
  const { query, project, allTimeResults } = useInsights(period, projectId);
  return (
    <ScrollScreen
      header={
        <InsightsHeader
          hasFilters={query.data?.choices.hasRecords ?? false}
          period={period}
          onPeriodChange={setPeriod}
          projects={query.data?.choices.projects ?? []}
          projectId={project?.id ?? null}
          onProjectChange={setProjectId}
        />
      }
    >
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS[layoutSize]}>
        {({ insights, choices }) => {
          if (!choices.hasRecords) {
            return (
              <NoRecordsState
                hasActiveProject={choices.projects.some(({ status }) => status === 'active')}
              />
            );
          }
          return isZeroTotals(insights.totals) ? (
            <EmptyRangeState
              range={insights.period === 'allTime' ? null : insights.range}
              projectName={choices.projects.find(({ id }) => id === insights.projectId)?.name}
              onShowAllTime={() => setPeriod('allTime')}
              onShowAllProjects={() => setProjectId(null)}
            />
          ) : (
            <InsightsCharts
              insights={insights}
              allTimeResults={allTimeResults}
              hourlyRateMinor={project?.hourlyRateMinor ?? defaultHourlyRateMinor}
              trendMode={trendMode}
              onTrendModeChange={setTrendMode}
            />
          );
        }}
      </QueryView>
    </ScrollScreen>
  );
}
