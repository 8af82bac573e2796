import { type MoneyTotals, type TimeTotals, type Totals, ZERO_TOTALS } from '@/domain/totals';
import type { SqlReader } from '@/types/database';

import { sumMoneyByBucket, sumMoneyByProject } from './moneySums';
import type { GroupedSeries, ReportQuery } from './reportQuery';
import { sumTimeByBucket, sumTimeByProject } from './timeSums';

function mergeSeries(timeSeries: TimeTotals[], moneySeries: MoneyTotals[] = []): Totals[] {
  return timeSeries.map((time, index) => ({ ...ZERO_TOTALS, ...time, ...moneySeries[index] }));
}

/** Returns one `Totals` per bucket. Archived projects are included. */
export async function sumTotalsByBucket(reader: SqlReader, query: ReportQuery): Promise<Totals[]> {
  return mergeSeries(await sumTimeByBucket(reader, query), await sumMoneyByBucket(reader, query));
}

/** Returns one `Totals` per bucket for every project id, archived projects included. */
export async function sumTotalsByProject(
  reader: SqlReader,
  query: ReportQuery,
): Promise<GroupedSeries<Totals>> {
  const timeByProjectId = await sumTimeByProject(reader, query);
  const moneyByProjectId = await sumMoneyByProject(reader, query);
  return new Map(
    [...timeByProjectId].map(([projectId, timeSeries]) => [
      projectId,
      mergeSeries(timeSeries, moneyByProjectId.get(projectId)),
    ]),
  );
}
