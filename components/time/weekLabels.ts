import tinycolor from 'tinycolor2';

import { formatDateRange } from '@/components/period/periodLabels';
import type { Theme } from '@/constants/theme';
import { addCalendarDays } from '@/domain/calendarDate';
import type { DateRange } from '@/domain/dateRange';
import { WEEK_DAY_COUNT, type WeekSeries, type WeekSummary } from '@/domain/weekSummary';
import { formatDate } from '@/utils/dateFormat';
import { formatDuration } from '@/utils/durationFormat';
import { getProjectColors } from '@/utils/projectColors';

export function formatWeekTitle(range: DateRange, today: string): string {
  const includesDate = (date: string): boolean => date >= range.startDate && date <= range.endDate;
  if (includesDate(today)) return 'This week';
  return includesDate(addCalendarDays(today, -WEEK_DAY_COUNT))
    ? 'Last week'
    : formatDateRange(range);
}

export function getSeriesName({ project, projectCount }: WeekSeries): string {
  return project?.name ?? `${projectCount} others`;
}

export function getSeriesColor({ project }: WeekSeries, theme: Theme): string {
  if (project) return getProjectColors(project.color, theme).solid;
  // At full opacity, this grey looks like the slate of the project palette.
  return tinycolor(theme.colors.textMuted).setAlpha(0.45).toRgbString();
}

/** The chart's text alternative: the time of each day, then of each project. */
export function describeWeek({ days, series }: WeekSummary): string {
  if (series.length === 0) return 'Week chart. No time logged.';
  const dayTexts = days
    .filter(({ durationMs }) => durationMs > 0)
    .map(({ date, durationMs }) => `${formatDate(date, 'EEEE')} ${formatDuration(durationMs)}`);
  const projectTexts = series.map(
    (item) => `${getSeriesName(item)} ${formatDuration(item.durationMs)}`,
  );
  return `Week chart. ${dayTexts.join(', ')}. ${projectTexts.join(', ')}.`;
}
