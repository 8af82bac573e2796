import type { Project } from '@/domain/project';
import type { Release } from '@/domain/release';
import { listSparklineBuckets, listSparklineValues } from '@/domain/sparkline';
import { sumTotals, type Totals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { listLatestReleases } from './releases';
import { getPeriodRange } from './reports/periodRange';
import { sumTotalsByProject } from './reports/totals';

export type DashboardPeriod = 'thisMonth' | 'lastMonth' | 'allTime';

export interface ProjectOverview {
  project: Project;
  totals: Totals;
  /** Starts at 0 and ends at the profit of `totals`. */
  cumulativeProfitsMinor: number[];
  latestRelease: Release | null;
}

export interface Dashboard {
  /** The period that every figure covers. */
  period: DashboardPeriod;
  /** Includes archived projects. */
  totals: Totals;
  /** One per active project, oldest project first. */
  overviews: ProjectOverview[];
  archivedCount: number;
}

export async function loadDashboard(
  reader: SqlReader,
  { period, today }: { period: DashboardPeriod; today: string },
): Promise<Dashboard> {
  const range = await getPeriodRange(reader, { period, today });
  const buckets = listSparklineBuckets(range, today);
  const seriesByProjectId = await sumTotalsByProject(reader, { buckets });
  const latestReleases = await listLatestReleases(reader, today);
  const releaseByProjectId = new Map(latestReleases.map((release) => [release.projectId, release]));

  const allOverviews = (await listProjects(reader)).map((project): ProjectOverview => {
    const series = seriesByProjectId.get(project.id) ?? [];
    return {
      project,
      totals: sumTotals(series),
      cumulativeProfitsMinor: listSparklineValues(series),
      latestRelease: releaseByProjectId.get(project.id) ?? null,
    };
  });
  const overviews = allOverviews.filter(({ project }) => project.status === 'active');
  return {
    period,
    totals: sumTotals(allOverviews.map(({ totals }) => totals)),
    overviews,
    archivedCount: allOverviews.length - overviews.length,
  };
}
