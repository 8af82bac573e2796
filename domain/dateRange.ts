import { addCalendarDays, getCalendarDate, getDayStart } from './calendarDate';

/** Calendar dates. Both are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export type RelativePeriod =
  '7days' | '30days' | '90days' | '12months' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';

export type PeriodPreset = RelativePeriod | 'allTime';

/** What the user selects: a preset or a custom range. */
export type Period = PeriodPreset | DateRange;

export type BucketUnit = 'day' | 'week' | 'month';

const MAX_DAY_BUCKET_COUNT = 31;
const MAX_WEEK_BUCKET_COUNT = 26;

/** Returns the instants that bound the local days of `range`. `endMs` is exclusive. */
export function getRangeBounds(range: DateRange): { startMs: number; endMs: number } {
  return {
    startMs: getDayStart(range.startDate).getTime(),
    endMs: getDayStart(range.endDate, 1).getTime(),
  };
}

export function getDayRange(date: string): DateRange {
  return { startDate: date, endDate: date };
}

function getMonthRange(date: string, monthsAgo: number): DateRange {
  const day = getDayStart(date);
  const monthIndex = day.getMonth() - monthsAgo;
  return {
    startDate: getCalendarDate(new Date(day.getFullYear(), monthIndex, 1)),
    // Day 0 is the last day of the previous month.
    endDate: getCalendarDate(new Date(day.getFullYear(), monthIndex + 1, 0)),
  };
}

function getYearRange(today: string, yearsAgo: number): DateRange {
  const year = getDayStart(today).getFullYear() - yearsAgo;
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

function getTrailingDayRange(today: string, dayCount: number): DateRange {
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
}

export function getRelativeRange(period: RelativePeriod, today: string): DateRange {
  switch (period) {
    case '7days':
      return getTrailingDayRange(today, 7);
    case '30days':
      return getTrailingDayRange(today, 30);
    case '90days':
      return getTrailingDayRange(today, 90);
    case '12months':
      return { ...getMonthRange(today, 0), startDate: getMonthRange(today, 11).startDate };
    case 'thisMonth':
      return getMonthRange(today, 0);
    case 'lastMonth':
      return getMonthRange(today, 1);
    case 'thisYear':
      return getYearRange(today, 0);
    case 'lastYear':
      return getYearRange(today, 1);
  }
}

/** Returns the week that contains `date`. A `weekStart` of 0 is Sunday. */
export function getWeekRange(date: string, weekStart: number): DateRange {
  const dayIndex = (getDayStart(date).getDay() - weekStart + 7) % 7;
  return {
    startDate: addCalendarDays(date, -dayIndex),
    endDate: addCalendarDays(date, 6 - dayIndex),
  };
}

export function selectBucketUnit({ startDate, endDate }: DateRange): BucketUnit {
  if (endDate < addCalendarDays(startDate, MAX_DAY_BUCKET_COUNT)) return 'day';
  return endDate < addCalendarDays(startDate, MAX_WEEK_BUCKET_COUNT * 7) ? 'week' : 'month';
}

function getUnitEndDate(date: string, unit: BucketUnit, weekStart: number): string {
  switch (unit) {
    case 'day':
      return date;
    case 'week':
      return getWeekRange(date, weekStart).endDate;
    case 'month':
      return getMonthRange(date, 0).endDate;
  }
}

/** Divides `range` into consecutive buckets. The first and the last are clipped to the range. */
export function listBuckets(range: DateRange, unit: BucketUnit, weekStart: number): DateRange[] {
  const buckets: DateRange[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const unitEndDate = getUnitEndDate(startDate, unit, weekStart);
    buckets.push({ startDate, endDate: unitEndDate < range.endDate ? unitEndDate : range.endDate });
    startDate = addCalendarDays(unitEndDate, 1);
  }
  return buckets;
}
