import { type ReactNode, useState } from 'react';

import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import type { TrendMode } from '@/domain/charts/timeSeries';
import type { Period } from '@/domain/dateRange';
import { isZeroTotals } from '@/domain/totals';
import { useInsights } from '@/hooks/useInsights';
import { useSettings } from '@/hooks/useSettings';

import { InsightsCharts } from './InsightsCharts';
import { EmptyRangeState, NoRecordsState } from './InsightsEmptyStates';
import { InsightsHeader } from './InsightsHeader';

const SKELETON_HEIGHTS = [380, 250];

export function InsightsScreen(): ReactNode {
  const { defaultHourlyRateMinor } = useSettings();
  const [period, setPeriod] = useState<Period>('12months');
  const [projectId, setProjectId] = useState<string | null>(null);
  const [trendMode, setTrendMode] = useState<TrendMode>('perPeriod');
  const { query, project } = useInsights(period, projectId);
  return (
    <ScrollScreen
      header={
        <InsightsHeader
          hasFilters={query.data?.summary.hasRecords ?? false}
          period={period}
          onPeriodChange={setPeriod}
          projects={query.data?.summary.projects ?? []}
          projectId={project?.id ?? null}
          onProjectChange={setProjectId}
        />
      }
    >
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {({ insights, summary }) => {
          if (!summary.hasRecords) {
            return (
              <NoRecordsState
                hasActiveProject={summary.projects.some(({ status }) => status === 'active')}
              />
            );
          }
          return isZeroTotals(insights.totals) ? (
            <EmptyRangeState
              range={insights.period === 'allTime' ? null : insights.range}
              projectName={summary.projects.find(({ id }) => id === insights.projectId)?.name}
              onShowAllTime={() => setPeriod('allTime')}
              onShowAllProjects={() => setProjectId(null)}
            />
          ) : (
            <InsightsCharts
              insights={insights}
              allTimeResults={summary.projectResults}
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
