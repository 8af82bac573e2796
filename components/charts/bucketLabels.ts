import { formatDateRange } from '@/components/period/periodLabels';
import { addCalendarDays } from '@/domain/calendarDate';
import type { ChartUnit } from '@/domain/charts/timeSeries';
import { selectTickStep } from '@/domain/charts/valueAxis';
import type { DateRange } from '@/domain/dateRange';
import { formatDate } from '@/utils/dateFormat';

// Each `width` is the space in points that a label needs at the default text size.
const DAY_LABEL = { pattern: 'd MMM', width: 54 };
const MONTH_LABEL = { pattern: 'MMM', width: 34 };
const MONTH_AND_YEAR_LABEL = { pattern: 'MMM yyyy', width: 76 };
const YEAR_LABEL_WIDTH = 40;

const MONTHS_PER_YEAR = 12;
/** An axis that touches more calendar years than this is labelled with years. */
const MAX_MONTH_AXIS_YEAR_COUNT = 3;

export interface TimeTick {
  bucketIndex: number;
  label: string;
}

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

function listYearTicks(buckets: DateRange[], yearStep: number): TimeTick[] {
  return buckets.flatMap(({ startDate }, bucketIndex) =>
    startDate.endsWith('-01-01') && getYear(startDate) % yearStep === 0
      ? [{ bucketIndex, label: String(getYear(startDate)) }]
      : [],
  );
}

/** Returns as many evenly spaced labels as fit in `axisWidth`. */
export function listTimeTicks(
  buckets: DateRange[],
  unit: ChartUnit,
  axisWidth: number,
): TimeTick[] {
  const first = buckets[0];
  const last = buckets.at(-1);
  if (!first || !last) return [];
  const yearCount = getYear(last.endDate) - getYear(first.startDate) + 1;
  if (yearCount > MAX_MONTH_AXIS_YEAR_COUNT) {
    return listYearTicks(buckets, selectTickStep((yearCount * YEAR_LABEL_WIDTH) / axisWidth));
  }
  const monthLabel = buckets.length > MONTHS_PER_YEAR ? MONTH_AND_YEAR_LABEL : MONTH_LABEL;
  const { pattern, width } = unit === 'day' || unit === 'week' ? DAY_LABEL : monthLabel;
  const bucketStep = Math.ceil((buckets.length * width) / axisWidth);
  return buckets.flatMap(({ startDate }, bucketIndex) =>
    (buckets.length - 1 - bucketIndex) % bucketStep === 0
      ? [{ bucketIndex, label: formatDate(startDate, pattern) }]
      : [],
  );
}

/** "Sep 2026", "Jul 2026 – Sep 2026" or "2026" for whole months and years; otherwise the days. */
export function formatBucket(bucket: DateRange): string {
  const boundaries = [bucket.startDate, addCalendarDays(bucket.endDate, 1)];
  if (!boundaries.every((date) => date.endsWith('-01'))) return formatDateRange(bucket);
  const pattern = boundaries.every((date) => date.endsWith('-01-01')) ? 'yyyy' : 'MMM yyyy';
  const startText = formatDate(bucket.startDate, pattern);
  const endText = formatDate(bucket.endDate, pattern);
  return startText === endText ? endText : `${startText} – ${endText}`;
}
