import type { DateRange } from '@/domain/dateRange';

export interface ReportQuery {
  /** Each bucket is summed independently, so buckets may overlap or leave gaps. */
  buckets: DateRange[];
  projectId?: string | null;
}

export interface TimeReportQuery extends ReportQuery {
  activityId?: string | null;
}

export interface RowFilter {
  /** Zero or more conditions, each starting with `AND`. */
  sql: string;
  parameters: Record<`$${string}`, string>;
}

export function buildRowFilter({
  projectId,
  activityId,
}: Omit<TimeReportQuery, 'buckets'>): RowFilter {
  const filter: RowFilter = { sql: '', parameters: {} };
  if (projectId) {
    filter.sql += ' AND project_id = $projectId';
    filter.parameters.$projectId = projectId;
  }
  if (activityId) {
    filter.sql += ' AND activity_id = $activityId';
    filter.parameters.$activityId = activityId;
  }
  return filter;
}
