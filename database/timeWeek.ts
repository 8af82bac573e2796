import { type DateRange, listBuckets } from '@/domain/dateRange';
import { summarizeWeek, type WeekSummary } from '@/domain/weekSummary';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { sumTimeByProject } from './reports/totals';

export async function loadWeekSummary(
  reader: SqlReader,
  range: DateRange,
  projectId: string | null,
  activityId: string | null,
): Promise<WeekSummary> {
  const buckets = listBuckets(range, 'day', 0);
  const seriesByProjectId = await sumTimeByProject(reader, { buckets, projectId, activityId });
  return summarizeWeek(range, await listProjects(reader), seriesByProjectId);
}
