import type { Totals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import type { GroupedSeries, ReportQuery } from './reportQuery';
import { sumProjectSeries, sumSeries } from './series';

const ALL_MEASURES: (keyof Totals)[] = [
  'durationMs',
  'timeCostMinor',
  'incomeMinor',
  'expenseMinor',
];

/** Returns one `Totals` per bucket. Archived projects are included. */
export function sumTotalsByBucket(reader: SqlReader, query: ReportQuery): Promise<Totals[]> {
  return sumSeries(reader, query, ALL_MEASURES);
}

/** Returns one `Totals` per bucket for every project id, archived projects included. */
export function sumTotalsByProject(
  reader: SqlReader,
  query: ReportQuery,
): Promise<GroupedSeries<Totals>> {
  return sumProjectSeries(reader, query, ALL_MEASURES);
}
