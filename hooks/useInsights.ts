import { useToday } from '@/contexts/LocaleContext';
import { type AllTimeSummary, loadAllTimeSummary, loadInsights } from '@/database/insights';
import type { Period } from '@/domain/dateRange';
import type { Insights } from '@/domain/insights';
import type { Project } from '@/domain/project';

import { type QueryState, useQuery } from './useQuery';
import { useSettings } from './useSettings';

interface InsightsState {
  query: QueryState<{ insights: Insights; summary: AllTimeSummary }>;
  /** The filtered project. Null is all projects, which also applies once that project is deleted. */
  project: Project | null;
}

export function useInsights(period: Period, projectId: string | null): InsightsState {
  const today = useToday();
  const { weekStart } = useSettings();
  const summaryQuery = useQuery(loadAllTimeSummary, today);
  const summary = summaryQuery.data;
  const project = summary?.projects.find(({ id }) => id === projectId) ?? null;
  const insightsQuery = useQuery(loadInsights, {
    period,
    today,
    weekStart,
    projectId: project?.id ?? null,
  });
  const insights = insightsQuery.data;
  return {
    project,
    query: {
      data: summary && insights && { summary, insights },
      hasError: summaryQuery.hasError || insightsQuery.hasError,
      isStale: summaryQuery.isStale || insightsQuery.isStale,
      retry() {
        summaryQuery.retry();
        insightsQuery.retry();
      },
    },
  };
}
