import { type DateRange, listBuckets, type Period, selectBucketUnit } from '@/domain/dateRange';
import type { ActivityTime, Insights, ProjectResult, ReleaseMark } from '@/domain/insights';
import type { Project } from '@/domain/project';
import { type ProfitTotals, sumTotals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';
import { sumNumbers } from '@/utils/collections';

import { listProjects } from './projects';
import { sumExpensesByCategory } from './reports/categorySums';
import { sumMeasures } from './reports/measureSums';
import { getPeriodRange } from './reports/periodRange';
import { mergeReportBuckets, prepareReport, type Report } from './reports/report';
import type { RowFilter } from './reports/reportQuery';

export interface InsightsQuery {
  period: Period;
  today: string;
  weekStart: number;
  projectId: string | null;
}

const PROFIT_MEASURES: (keyof ProfitTotals)[] = ['timeCostMinor', 'incomeMinor', 'expenseMinor'];

function listProjectResults(reader: SqlReader, report: Report): Promise<ProjectResult[]> {
  return sumMeasures<ProjectResult>(reader, mergeReportBuckets(report), PROFIT_MEASURES, {
    table: 'projects',
    columns: ['id', 'name', 'color'],
  });
}

async function listActivityTimes(reader: SqlReader, report: Report): Promise<ActivityTime[]> {
  const rows = await sumMeasures<ActivityTime>(reader, mergeReportBuckets(report), ['durationMs'], {
    table: 'activities',
    columns: ['id', 'name'],
  });
  return rows.filter((activity) => activity.durationMs > 0);
}

function listReleaseMarks(
  reader: SqlReader,
  { startDate, endDate }: DateRange,
  filter: RowFilter,
): Promise<ReleaseMark[]> {
  return reader.getAll<ReleaseMark>(
    `SELECT project_id AS projectId, version, shipped_on AS shippedOn FROM releases
     WHERE shipped_on BETWEEN $startDate AND $endDate ${filter.sql}
     ORDER BY shipped_on, created_at_ms`,
    { $startDate: startDate, $endDate: endDate, ...filter.parameters },
  );
}

/** Loads every figure that depends on the range or on the project filter. */
export async function loadInsights(reader: SqlReader, query: InsightsQuery): Promise<Insights> {
  const { period, projectId, weekStart } = query;
  const range = await getPeriodRange(reader, query);
  const bucketUnit = selectBucketUnit(range);
  const buckets = listBuckets(range, bucketUnit, weekStart);
  const report = await prepareReport(reader, { buckets, projectId });
  const bucketTotals = await sumMeasures<ProfitTotals>(reader, report, PROFIT_MEASURES);
  const projectResults = await listProjectResults(reader, report);
  const activityTimes = await listActivityTimes(reader, report);
  const durationMs = sumNumbers(activityTimes.map((activity) => activity.durationMs));
  return {
    period,
    range,
    projectId,
    totals: { ...sumTotals(bucketTotals), durationMs },
    bucketUnit,
    buckets,
    bucketTotals,
    projectResults: projectId
      ? projectResults.filter(({ id }) => id === projectId)
      : projectResults,
    activityTimes,
    categoryExpenses: await sumExpensesByCategory(reader, range, projectId),
    releases: await listReleaseMarks(reader, range, report.filter),
  };
}

export interface InsightsChoices {
  /** Whether any time entry or transaction exists. A running timer is not an entry. */
  hasRecords: boolean;
  projects: Project[];
}

export async function loadInsightsChoices(reader: SqlReader): Promise<InsightsChoices> {
  const records = await reader.getAll(
    'SELECT 1 FROM completed_time_entries UNION ALL SELECT 1 FROM transactions LIMIT 1',
  );
  return { hasRecords: records.length > 0, projects: await listProjects(reader) };
}
