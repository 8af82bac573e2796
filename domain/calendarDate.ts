import { z } from 'zod';

import { MAX_YEAR, MIN_YEAR } from '@/constants/limits';

// A calendar date is a `YYYY-MM-DD` string in the device's time zone, so dates compare as strings.
// An instant is a number of milliseconds since the Unix epoch.

const YEAR_MESSAGE = `Use a date between ${MIN_YEAR} and ${MAX_YEAR}`;

export const calendarDateSchema = z.iso
  .date('Enter a valid date')
  .refine((date) => date >= `${MIN_YEAR}-01-01` && date <= `${MAX_YEAR}-12-31`, YEAR_MESSAGE);

export const instantSchema = z
  .int()
  .gte(Date.UTC(MIN_YEAR, 0), YEAR_MESSAGE)
  .lt(Date.UTC(MAX_YEAR + 1, 0), YEAR_MESSAGE);

/** Returns the local calendar date of `instant`. */
export function getCalendarDate(instant: number | Date): string {
  const date = new Date(instant);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns the first instant of the local day that is `dayOffset` days after `date`. */
export function getDayStart(date: string, dayOffset = 0): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8, 10)) + dayOffset);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getCalendarDate(getDayStart(date, dayCount));
}
