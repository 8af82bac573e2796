import { getRelativeRange } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import type { RecurringRule } from '@/domain/recurringRule';
import { type MoneyTotals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { listRecurringRules } from './recurringRules';
import { sumMoneyByBucket } from './reports/totals';

export interface MoneySummary {
  projects: Project[];
  rules: RecurringRule[];
  monthTotals: MoneyTotals;
  /** False while there is neither a transaction nor a rule. */
  hasRecords: boolean;
}

/** Sums the calendar month of `today`. A `projectId` of null includes every project. */
export async function loadMoneySummary(
  reader: SqlReader,
  today: string,
  projectId: string | null,
): Promise<MoneySummary> {
  const buckets = [getRelativeRange('thisMonth', today)];
  const [monthTotals = ZERO_TOTALS] = await sumMoneyByBucket(reader, { buckets, projectId });
  const [anyTransaction] = await reader.getAll('SELECT 1 FROM transactions LIMIT 1');
  const rules = await listRecurringRules(reader);
  const hasRecords = anyTransaction !== undefined || rules.length > 0;
  return { projects: await listProjects(reader), rules, monthTotals, hasRecords };
}
