import type { MoneyTotals } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import type { ReportQuery } from './reportQuery';
import { sumSeries } from './series';

export function sumMoneyByBucket(reader: SqlReader, query: ReportQuery): Promise<MoneyTotals[]> {
  return sumSeries(reader, query, ['incomeMinor', 'expenseMinor']);
}
