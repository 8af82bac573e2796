import type { Totals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { sumMeasures } from './measureSums';
import { prepareReport } from './report';
import type { GroupedSeries, TimeReportQuery } from './reportQuery';

function pickMeasures<Measure extends keyof Totals>(
  rows: Pick<Totals, Measure>[],
  measures: Measure[],
): Pick<Totals, Measure>[] {
  return rows.map((row) => {
    const sums = {} as Pick<Totals, Measure>;
    for (const measure of measures) sums[measure] = row[measure];
    return sums;
  });
}

export async function sumSeries<Measure extends keyof Totals>(
  reader: SqlReader,
  query: TimeReportQuery,
  measures: Measure[],
): Promise<Pick<Totals, Measure>[]> {
  const report = await prepareReport(reader, query);
  return pickMeasures(await sumMeasures<Totals>(reader, report, measures), measures);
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
  const projectGroups = [...groupItems(rows, (row) => row.id)];
  return new Map(
    projectGroups.map(([id, projectRows]) => [id, pickMeasures(projectRows, measures)]),
  );
}
