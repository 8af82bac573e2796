import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import { getDayStart } from '../calendarDate';

export interface ClockTime {
  /** The clock reading. On the day of a clock change it is not the time elapsed since midnight. */
  timeOfDayMs: number;
  /** Null is the device's time zone. */
  utcOffsetMs: number | null;
}

const FULL_DAY_MS = 24 * HOUR_MS;

const TIME_START = /(^|[\s,]+(?:at )?|t)\d{1,2}(?:[:h]\d\d|\.\d\d\s?[ap]|\s?[ap]\.?m)/;
const SERIAL_DATE_TIME = /^(\d{5})[.,](\d+)$/;
const CLOCK_TIME =
  /^(\d{1,2})(?:[:h.]([0-5]\d)(?:[:.]([0-5]\d(?:[.,]\d+)?))?)?\s*(?:([ap])\.?\s?m\.?)?\s*(.*)$/;
/** "9.50" can mean 09:50 or nine and a half hours, and "5" can mean 05:00 or 17:00. */
const AMBIGUOUS_TIME = /^\d+(?:\.\d+)?$/;
const UTC_OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)$/;

/** Splits a cell into lower-case date and time texts. A part that the cell lacks is empty. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const text = cell.normalize('NFKC').toLowerCase();
  const timeStart = TIME_START.exec(text);
  if (timeStart) {
    const [, separator = ''] = timeStart;
    const timeText = text.slice(timeStart.index + separator.length);
    return { dateText: text.slice(0, timeStart.index), timeText };
  }
  const [, serialDay, dayFraction] = SERIAL_DATE_TIME.exec(text) ?? [];
  if (!serialDay) return { dateText: text, timeText: '' };
  const secondCount = Math.round((Number(`0.${dayFraction}`) * FULL_DAY_MS) / SECOND_MS);
  const timeOfDay = new Date(Math.min(secondCount * SECOND_MS, FULL_DAY_MS - SECOND_MS));
  return { dateText: serialDay, timeText: timeOfDay.toISOString().slice(11, 19) };
}

/** Parses lower-case text such as "z", "+05:30" or "gmt-4" to milliseconds. */
export function parseUtcOffset(text: string): number | null {
  const match = UTC_OFFSET.exec(text);
  if (!match) return null;
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

/** Parses lower-case `text`. Returns null when it is not a time of day. */
export function parseClockTime(text: string): ClockTime | null {
  const match = CLOCK_TIME.exec(text);
  if (!match || AMBIGUOUS_TIME.test(text)) return null;
  const [, hourText, minuteText = '0', secondText = '0', meridiem, offsetText] = match;
  const hour = Number(hourText);
  if (meridiem && hour > 12) return null;

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const timeOfDayMs =
    hourOfDay * HOUR_MS +
    Number(minuteText) * MINUTE_MS +
    Math.round(Number(secondText.replace(',', '.')) * SECOND_MS);
  if (timeOfDayMs > FULL_DAY_MS) return null;
  if (!offsetText) return { timeOfDayMs, utcOffsetMs: null };
  const utcOffsetMs = parseUtcOffset(offsetText);
  return utcOffsetMs === null ? null : { timeOfDayMs, utcOffsetMs };
}

/** Returns the instant of `time` on `date`. A local time that occurs twice is the earlier one. */
export function getInstant(date: string, { timeOfDayMs, utcOffsetMs }: ClockTime): number {
  if (utcOffsetMs === null) return getDayStart(date).setHours(0, 0, 0, timeOfDayMs);
  return Date.parse(`${date}T00:00:00Z`) + timeOfDayMs - utcOffsetMs;
}
