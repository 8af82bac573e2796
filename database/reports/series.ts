import type { Totals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { sumMeasures } from './measureSums';
import { prepareReport } from './report';
import type { GroupedSeries, TimeReportQuery } from './reportQuery';

export async function sumSeries<Measure extends keyof Totals>(
  reader: SqlReader,
  query: TimeReportQuery,
  measures: Measure[],
): Promise<Pick<Totals, Measure>[]> {
  return sumMeasures<Totals>(reader, await prepareReport(reader, query), measures);
}

export async function sumProjectSeries<Measure extends keyof Totals>(
  reader: SqlReader,
  query: TimeReportQuery,
  measures: Measure[],
): Promise<GroupedSeries<Pick<Totals, Measure>>> {
  const report = await prepareReport(reader, query);
  const rows = await sumMeasures<Totals & { id: string }>(reader, report, measures, {
    table: 'projects',
    columns: ['id'],
  });
  return groupItems(rows, (row) => row.id);
}
