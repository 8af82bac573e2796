import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { addCalendarDays, getDayStart } from './calendarDate';
import type { DateRange } from './dateRange';
import { calculateProfit } from './profit';
import type { Totals } from './totals';

const MAX_BUCKET_COUNT = 12;

/**
 * Divides the elapsed days of `range` into consecutive buckets of nearly equal length. The last
 * bucket also contains the days after `today`, so the buckets sum to the total of `range`.
 */
export function listSparklineBuckets(range: DateRange, today: string): DateRange[] {
  const { startDate, endDate } = range;
  const lastElapsedDay = getDayStart(today < endDate ? today : endDate);
  const dayCount = differenceInCalendarDays(lastElapsedDay, getDayStart(startDate)) + 1;
  const bucketCount = Math.min(dayCount, MAX_BUCKET_COUNT);
  const getDayOffset = (index: number): number => Math.floor((index * dayCount) / bucketCount);

  return Array.from({ length: bucketCount }, (_, index) => ({
    startDate: addCalendarDays(startDate, getDayOffset(index)),
    endDate:
      index === bucketCount - 1 ? endDate : addCalendarDays(startDate, getDayOffset(index + 1) - 1),
  }));
}

/** Returns the cumulative profit in minor units: 0, then the sum after each bucket. */
export function listSparklineValues(bucketTotals: Totals[]): number[] {
  let profitMinor = 0;
  const valuesMinor = [profitMinor];
  for (const totals of bucketTotals) {
    profitMinor += calculateProfit(totals);
    valuesMinor.push(profitMinor);
  }
  return valuesMinor;
}
