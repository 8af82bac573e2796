import type { DateRange } from '@/domain/dateRange';

export interface ReportQuery {
  /** Each bucket is summed independently, so buckets may overlap or leave gaps. */
  buckets: DateRange[];
  projectId?: string | null;
}

export interface TimeReportQuery extends ReportQuery {
  activityId?: string | null;
}

/** One value per bucket, in the order of `ReportQuery.buckets`, for each group id. */
export type GroupedSeries<Value> = Map<string, Value[]>;

export interface Grouping {
  /** SQL table expression with one `id` row per group. */
  table: string;
  /** SQL expression for the group id of a summed row. */
  idExpression: string;
}

export const SINGLE_GROUP_ID = 'all';

export const SINGLE_GROUP: Grouping = {
  table: `(SELECT '${SINGLE_GROUP_ID}' AS id)`,
  idExpression: `'${SINGLE_GROUP_ID}'`,
};
export const PROJECT_GROUPS: Grouping = { table: 'projects', idExpression: 'project_id' };
export const ACTIVITY_GROUPS: Grouping = { table: 'activities', idExpression: 'activity_id' };

/** Arranges rows that cover every group and bucket into one series per group. */
export function collectSeries<Row extends { groupId: string; bucketIndex: number }, Value>(
  rows: Row[],
  getValue: (row: Row) => Value,
): GroupedSeries<Value> {
  const seriesByGroupId: GroupedSeries<Value> = new Map();
  for (const row of rows) {
    const series = seriesByGroupId.get(row.groupId) ?? [];
    series[row.bucketIndex] = getValue(row);
    seriesByGroupId.set(row.groupId, series);
  }
  return seriesByGroupId;
}
