import type { MoneyTotals, TimeTotals, Totals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';
import { groupItems } from '@/utils/collections';

import { sumMeasures } from './measureSums';
import { prepareReport } from './report';
import type { ReportQuery, TimeReportQuery } from './reportQuery';

// Each function returns one value per bucket, in the order of `query.buckets`. Archived projects
// are included.

const TIME_MEASURES: (keyof TimeTotals)[] = ['durationMs', 'timeCostMinor'];
const MONEY_MEASURES: (keyof MoneyTotals)[] = ['incomeMinor', 'expenseMinor'];
const ALL_MEASURES = [...TIME_MEASURES, ...MONEY_MEASURES];

type SeriesByProjectId<Value> = Map<string, Value[]>;

async function sumSeries<Measure extends keyof Totals>(
  reader: SqlReader,
  query: TimeReportQuery,
  measures: Measure[],
): Promise<Pick<Totals, Measure>[]> {
  return sumMeasures<Totals>(reader, await prepareReport(reader, query), measures);
}

async function sumProjectSeries<Measure extends keyof Totals>(
  reader: SqlReader,
  query: TimeReportQuery,
  measures: Measure[],
): Promise<SeriesByProjectId<Pick<Totals, Measure>>> {
  const report = await prepareReport(reader, query);
  const rows = await sumMeasures<Totals & { id: string }>(reader, report, measures, {
    table: 'projects',
    columns: ['id'],
  });
  return groupItems(rows, (row) => row.id);
}

export function sumTotalsByBucket(reader: SqlReader, query: ReportQuery): Promise<Totals[]> {
  return sumSeries(reader, query, ALL_MEASURES);
}

export function sumMoneyByBucket(reader: SqlReader, query: ReportQuery): Promise<MoneyTotals[]> {
  return sumSeries(reader, query, MONEY_MEASURES);
}

export function sumTimeByBucket(reader: SqlReader, query: TimeReportQuery): Promise<TimeTotals[]> {
  return sumSeries(reader, query, TIME_MEASURES);
}

export function sumTotalsByProject(
  reader: SqlReader,
  query: ReportQuery,
): Promise<SeriesByProjectId<Totals>> {
  return sumProjectSeries(reader, query, ALL_MEASURES);
}

export function sumTimeByProject(
  reader: SqlReader,
  query: TimeReportQuery,
): Promise<SeriesByProjectId<TimeTotals>> {
  return sumProjectSeries(reader, query, TIME_MEASURES);
}
