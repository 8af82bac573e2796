import type { DateRange, Period } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import { type Totals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { findProject } from './projects';
import { countProjectReleases } from './releases';
import { getPeriodRange } from './reports/periodRange';
import { sumTotalsByBucket } from './reports/totals';

interface ProjectDetailQuery {
  projectId: string;
  period: Period;
  today: string;
}

export interface ProjectDetail {
  project: Project;
  /** The days that `totals` covers. Null is all time. */
  range: DateRange | null;
  totals: Totals;
  allTimeTotals: Totals;
  releaseCount: number;
}

/** Returns null when no project has `projectId`. */
export async function loadProjectDetail(
  reader: SqlReader,
  { projectId, period, today }: ProjectDetailQuery,
): Promise<ProjectDetail | null> {
  const project = await findProject(reader, projectId);
  if (!project) return null;

  const allTimeRange = await getPeriodRange(reader, { period: 'allTime', today, projectId });
  const range = period === 'allTime' ? null : await getPeriodRange(reader, { period, today });
  const [allTimeTotals = ZERO_TOTALS, rangeTotals] = await sumTotalsByBucket(reader, {
    buckets: range ? [allTimeRange, range] : [allTimeRange],
    projectId,
  });
  const releaseCount = await countProjectReleases(reader, projectId);
  return { project, range, totals: rangeTotals ?? allTimeTotals, allTimeTotals, releaseCount };
}
