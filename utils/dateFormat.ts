import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { NO_BREAK_SPACE } from './noBreakText';

// Labels come from Date, as day boundaries do. After a time zone change, Hermes's Intl and Date
// can disagree until the next launch.

/** A `YYYY-MM-DD` calendar date, or an instant in milliseconds. */
type DateValue = string | number;

export interface DateFormatter {
  /** "9:05 AM", with a no-break space, or "09:05". */
  formatTime: (instantMs: number) => string;
  /** "Today", "Yesterday", "Tomorrow", "12 Jan", or "12 Jan 2026" in another year. */
  formatRelativeDate: (date: DateValue) => string;
  /** Like `formatRelativeDate`, for a day heading: "Tuesday 19 January". */
  formatDayHeading: (date: DateValue) => string;
  /** "Today, 9:05 AM". */
  formatDateTime: (instantMs: number) => string;
}

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function convertToDate(date: DateValue): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

/** Formats `date` with a date-fns `pattern`. The default gives "18 Jan 2027". */
export function formatDate(date: DateValue, pattern = 'd MMM yyyy'): string {
  return format(convertToDate(date), pattern);
}

export function createDateFormatter(today: string, uses24HourClock: boolean): DateFormatter {
  const todayDate = parseISO(today);

  function formatRelativeToToday(value: DateValue, pattern: string): string {
    const date = convertToDate(value);
    const isThisYear = date.getFullYear() === todayDate.getFullYear();
    return (
      NEARBY_DAY_NAMES[differenceInCalendarDays(date, todayDate)] ??
      format(date, isThisYear ? pattern : `${pattern} yyyy`)
    );
  }

  const formatTime = (instantMs: number): string =>
    format(instantMs, uses24HourClock ? 'HH:mm' : `h:mm${NO_BREAK_SPACE}a`);
  const formatRelativeDate = (date: DateValue): string => formatRelativeToToday(date, 'd MMM');

  return {
    formatTime,
    formatRelativeDate,
    formatDayHeading: (date) => formatRelativeToToday(date, 'EEEE d MMMM'),
    formatDateTime: (instantMs) => `${formatRelativeDate(instantMs)}, ${formatTime(instantMs)}`,
  };
}
