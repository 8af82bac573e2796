import type { DateRange, Period, PeriodPreset } from '@/domain/dateRange';
import { formatDate } from '@/utils/dateFormat';

const PRESET_LABELS: Record<PeriodPreset, string> = {
  '7days': '7 days',
  '30days': '30 days',
  '90days': '90 days',
  '12months': '12 months',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  lastYear: 'Last year',
  allTime: 'All time',
};

/** "8–14 Jun 2026", "28 May – 3 Jun 2026" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate);
  const hasEqualPart = (pattern: string): boolean =>
    formatDate(startDate, pattern) === formatDate(endDate, pattern);
  if (startDate === endDate) return endText;
  if (hasEqualPart('yyyy-MM')) return `${formatDate(startDate, 'd')}–${endText}`;
  return `${formatDate(startDate, hasEqualPart('yyyy') ? 'd MMM' : undefined)} – ${endText}`;
}

export function formatPeriod(period: Period): string {
  return typeof period === 'string' ? PRESET_LABELS[period] : formatDateRange(period);
}
