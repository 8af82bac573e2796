import { groupItems } from '@/utils/collections';

import type { BucketUnit, DateRange } from '../dateRange';
import type { Insights, ReleaseMark } from '../insights';
import { calculateProfit } from '../profit';
import { type ProfitTotals, sumTotals, ZERO_TOTALS } from '../totals';

const MONTH_UNITS = [
  { unit: 'month', monthCount: 1 },
  { unit: 'quarter', monthCount: 3 },
  { unit: 'year', monthCount: 12 },
] as const;
const LONGEST_UNIT = { unit: 'decade', monthCount: 120 } as const;

export type ChartUnit = BucketUnit | 'quarter' | 'year' | 'decade';

export type TrendMode = 'perPeriod' | 'cumulative';

type SeriesInput = Pick<Insights, 'bucketUnit' | 'buckets' | 'bucketTotals'>;

export interface ChartBucket extends DateRange {
  totals: ProfitTotals;
}

export interface TrendPoint extends DateRange {
  profitMinor: number;
  releases: ReleaseMark[];
}

function listChartBuckets({ buckets, bucketTotals }: SeriesInput): ChartBucket[] {
  return buckets.map((range, index) => ({ ...range, totals: bucketTotals[index] ?? ZERO_TOTALS }));
}

export function listTrendPoints(
  insights: SeriesInput & Pick<Insights, 'releases'>,
  mode: TrendMode,
): TrendPoint[] {
  let cumulativeProfitMinor = 0;
  const points = listChartBuckets(insights).map(({ startDate, endDate, totals }): TrendPoint => {
    cumulativeProfitMinor += calculateProfit(totals);
    const profitMinor = mode === 'cumulative' ? cumulativeProfitMinor : calculateProfit(totals);
    return { startDate, endDate, profitMinor, releases: [] };
  });
  // Releases and points are both in date order.
  let pointIndex = 0;
  for (const release of insights.releases) {
    while ((points[pointIndex]?.endDate ?? release.shippedOn) < release.shippedOn) pointIndex += 1;
    points[pointIndex]?.releases.push(release);
  }
  return points;
}

function mergeMonths(months: ChartBucket[], monthCount: number): ChartBucket[] {
  const groups = groupItems(months, ({ startDate }) => {
    const monthIndex = Number(startDate.slice(0, 4)) * 12 + Number(startDate.slice(5, 7)) - 1;
    return Math.floor(monthIndex / monthCount);
  });
  return [...groups.values()].map((group) =>
    group.reduce((merged, month) => ({
      startDate: merged.startDate,
      endDate: month.endDate,
      totals: sumTotals([merged.totals, month.totals]),
    })),
  );
}

/** Merges more than `maxCount` months into calendar quarters, years or decades. */
export function fitBuckets(
  insights: SeriesInput,
  maxCount: number,
): { unit: ChartUnit; buckets: ChartBucket[] } {
  const buckets = listChartBuckets(insights);
  if (insights.bucketUnit !== 'month') return { unit: insights.bucketUnit, buckets };
  const { unit, monthCount } =
    MONTH_UNITS.find((option) => buckets.length / option.monthCount <= maxCount) ?? LONGEST_UNIT;
  return { unit, buckets: mergeMonths(buckets, monthCount) };
}
