import { useToday } from '@/contexts/LocaleContext';
import {
  type InsightsChoices,
  type InsightsQuery,
  loadInsights,
  loadInsightsChoices,
} from '@/database/insights';
import type { Period } from '@/domain/dateRange';
import type { Insights, ProjectResult } from '@/domain/insights';
import type { Project } from '@/domain/project';
import type { SqlReader } from '@/types/database';

import { type QueryState, useQuery } from './useQuery';
import { useSettings } from './useSettings';

interface InsightsState {
  query: QueryState<{ insights: Insights; choices: InsightsChoices }>;
  /** The filtered project. Null is all projects, which also applies once that project is deleted. */
  project: Project | null;
  /** Undefined while every record is being summed, which `query` does not wait for. */
  allTimeResults: ProjectResult[] | undefined;
}

function isFiltered({ period, projectId }: InsightsQuery): boolean {
  return period !== 'allTime' || projectId !== null;
}

async function loadFilteredInsights(
  reader: SqlReader,
  selection: InsightsQuery,
): Promise<Insights | undefined> {
  return isFiltered(selection) ? loadInsights(reader, selection) : undefined;
}

export function useInsights(period: Period, projectId: string | null): InsightsState {
  const calendar = { today: useToday(), weekStart: useSettings().weekStart };
  const choicesQuery = useQuery(loadInsightsChoices);
  const choices = choicesQuery.data;
  const project = choices?.projects.find(({ id }) => id === projectId) ?? null;
  const selection = { ...calendar, period, projectId: project?.id ?? null };
  const filteredQuery = useQuery(loadFilteredInsights, selection);
  // The amounts to break even need the unfiltered sums, whatever the selection.
  const unfilteredQuery = useQuery(loadInsights, {
    ...calendar,
    period: 'allTime',
    projectId: null,
  });

  // While the selected result loads, the other one remains on screen.
  const insights = isFiltered(selection)
    ? (filteredQuery.data ?? unfilteredQuery.data)
    : (unfilteredQuery.data ?? filteredQuery.data);
  const queries = [choicesQuery, filteredQuery, unfilteredQuery];
  return {
    project,
    allTimeResults: unfilteredQuery.isStale ? undefined : unfilteredQuery.data?.projectResults,
    query: {
      data: choices && insights && { choices, insights },
      hasError: queries.some((query) => query.hasError),
      isStale: queries.some((query) => query.isStale),
      retry: () => queries.forEach((query) => query.retry()),
    },
  };
}
