import { sumNumbers } from '@/utils/collections';

import { addCalendarDays } from './calendarDate';
import type { DateRange } from './dateRange';
import type { Project } from './project';
import type { TimeTotals } from './totals';

export const WEEK_DAY_COUNT = 7;

/** More series than this are too thin to tell apart in one bar. */
const MAX_SERIES_COUNT = 5;

export interface WeekSeries {
  /** Null for the series that combines the projects with the least time. */
  project: Project | null;
  projectCount: number;
  durationMs: number;
  dayDurationsMs: number[];
}

export interface WeekSummary extends TimeTotals {
  range: DateRange;
  days: { date: string; durationMs: number }[];
  /** The projects that have time in the week, most time first. */
  series: WeekSeries[];
}

function sumDayDurations(series: WeekSeries[]): number[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, dayIndex) =>
    sumNumbers(series.map(({ dayDurationsMs }) => dayDurationsMs[dayIndex] ?? 0)),
  );
}

function limitSeries(series: WeekSeries[]): WeekSeries[] {
  if (series.length <= MAX_SERIES_COUNT) return series;
  const otherSeries = series.slice(MAX_SERIES_COUNT - 1);
  const dayDurationsMs = sumDayDurations(otherSeries);
  const durationMs = sumNumbers(dayDurationsMs);
  return [
    ...series.slice(0, MAX_SERIES_COUNT - 1),
    { project: null, projectCount: otherSeries.length, durationMs, dayDurationsMs },
  ];
}

/** `dayTotalsByProjectId` has one value for each day of `range`. */
export function summarizeWeek(
  range: DateRange,
  projects: Project[],
  dayTotalsByProjectId: Map<string, TimeTotals[]>,
): WeekSummary {
  const series = projects
    .map((project): WeekSeries => {
      const dayTotals = dayTotalsByProjectId.get(project.id) ?? [];
      const dayDurationsMs = dayTotals.map(({ durationMs }) => durationMs);
      return { project, projectCount: 1, durationMs: sumNumbers(dayDurationsMs), dayDurationsMs };
    })
    .filter(({ durationMs }) => durationMs > 0)
    .sort((first, second) => second.durationMs - first.durationMs);
  const allDayTotals = [...dayTotalsByProjectId.values()].flat();
  return {
    range,
    durationMs: sumNumbers(series.map(({ durationMs }) => durationMs)),
    timeCostMinor: sumNumbers(allDayTotals.map(({ timeCostMinor }) => timeCostMinor)),
    days: sumDayDurations(series).map((durationMs, dayIndex) => ({
      date: addCalendarDays(range.startDate, dayIndex),
      durationMs,
    })),
    series: limitSeries(series),
  };
}
