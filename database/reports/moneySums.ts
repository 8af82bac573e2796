import type { MoneyTotals } from '@/domain/totals';
import type { TransactionType } from '@/domain/transaction';
import type { SqlReader } from '@/types/database';

import {
  collectSeries,
  type GroupedSeries,
  type Grouping,
  PROJECT_GROUPS,
  type ReportQuery,
  SINGLE_GROUP,
  SINGLE_GROUP_ID,
} from './reportQuery';

async function sumMoney(
  reader: SqlReader,
  { buckets, projectId }: ReportQuery,
  grouping: Grouping,
): Promise<GroupedSeries<MoneyTotals>> {
  const buildSum = (type: TransactionType): string => `(
    SELECT ifnull(sum(amount_minor), 0) FROM allocations
    WHERE ${grouping.idExpression} = report_group.id AND allocations.type = '${type}'
      AND date BETWEEN bucket.value ->> 'startDate' AND bucket.value ->> 'endDate'
      ${projectId ? 'AND project_id = $projectId' : ''}
  )`;
  const rows = await reader.getAll<MoneyTotals & { groupId: string; bucketIndex: number }>(
    `SELECT report_group.id AS groupId, bucket.key AS bucketIndex,
       ${buildSum('income')} AS incomeMinor, ${buildSum('expense')} AS expenseMinor
     FROM json_each($buckets) AS bucket CROSS JOIN ${grouping.table} AS report_group`,
    { $buckets: JSON.stringify(buckets), ...(projectId ? { $projectId: projectId } : {}) },
  );
  return collectSeries(rows, ({ incomeMinor, expenseMinor }) => ({ incomeMinor, expenseMinor }));
}

export async function sumMoneyByBucket(
  reader: SqlReader,
  query: ReportQuery,
): Promise<MoneyTotals[]> {
  return (await sumMoney(reader, query, SINGLE_GROUP)).get(SINGLE_GROUP_ID) ?? [];
}

export function sumMoneyByProject(
  reader: SqlReader,
  query: ReportQuery,
): Promise<GroupedSeries<MoneyTotals>> {
  return sumMoney(reader, query, PROJECT_GROUPS);
}
