import { getRelativeRange } from '@/domain/dateRange';
import type { Project } from '@/domain/project';
import type { RecurringRule } from '@/domain/recurringRule';
import { type MoneyTotals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { listProjects } from './projects';
import { listRecurringRules } from './recurringRules';
import { sumMoneyByBucket } from './reports/moneySums';

export interface MoneySummary {
  projects: Project[];
  rules: RecurringRule[];
  monthTotals: MoneyTotals;
}

/** Sums the calendar month of `today`. A `projectId` of null includes every project. */
export async function loadMoneySummary(
  reader: SqlReader,
  today: string,
  projectId: string | null,
): Promise<MoneySummary> {
  const buckets = [getRelativeRange('thisMonth', today)];
  const [monthTotals = ZERO_TOTALS] = await sumMoneyByBucket(reader, { buckets, projectId });
  return {
    projects: await listProjects(reader),
    rules: await listRecurringRules(reader),
    monthTotals,
  };
}
