import type { Project } from '@/domain/project';
import { type Totals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { getPeriodRange } from './reports/periodRange';
import { sumTotalsByProject } from './reports/totals';

export interface ArchivedProject {
  project: Project;
  allTimeTotals: Totals;
}

export async function loadArchivedProjects(
  reader: SqlReader,
  today: string,
): Promise<ArchivedProject[]> {
  const range = await getPeriodRange(reader, { period: 'allTime', today });
  const seriesByProjectId = await sumTotalsByProject(reader, { buckets: [range] });
  return (await listProjects(reader))
    .filter(({ status }) => status === 'archived')
    .map((project) => ({
      project,
      allTimeTotals: seriesByProjectId.get(project.id)?.[0] ?? ZERO_TOTALS,
    }));
}
