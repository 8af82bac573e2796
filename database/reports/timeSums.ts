import type { TimeTotals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import type { GroupedSeries, TimeReportQuery } from './reportQuery';
import { sumProjectSeries, sumSeries } from './series';

const TIME_MEASURES: (keyof TimeTotals)[] = ['durationMs', 'timeCostMinor'];

export function sumTimeByBucket(reader: SqlReader, query: TimeReportQuery): Promise<TimeTotals[]> {
  return sumSeries(reader, query, TIME_MEASURES);
}

export function sumTimeByProject(
  reader: SqlReader,
  query: TimeReportQuery,
): Promise<GroupedSeries<TimeTotals>> {
  return sumProjectSeries(reader, query, TIME_MEASURES);
}
