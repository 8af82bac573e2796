import { MIN_YEAR } from '@/constants/limits';

import { addCalendarDays, calendarDateSchema } from '../calendarDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The calendar date that a text means in each order. Null where that date is not valid. */
export type DateCandidates = Record<DateOrder, string | null>;

const MONTH_NAMES = [
  ...['january', 'february', 'march', 'april', 'may', 'june'],
  ...['july', 'august', 'september', 'october', 'november', 'december'],
];

/** Day 0 of the serial numbers in which spreadsheets store dates. */
const SERIAL_EPOCH_DATE = '1899-12-30';

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const YEAR_FIRST = /^(\d{4})[-/.\s]+(\d{1,2}|[a-z]{3,})[-/.\s]+(\d{1,2})\.?$/;
const COMPACT_YEAR_FIRST = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.\s]+(\d{1,2})[-/.\s]+(\d{4}|\d{2})\.?$/;
const DAY_AND_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,})[-/.,\s]*(\d{4}|\d{2})$/;
const MONTH_NAME_AND_DAY = /^([a-z]{3,})[-/.\s]*(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d{2})$/;
const SHORT_YEAR_FIRST = /^\d\d-\d\d-\d\d$/;
const SERIAL_NUMBER = /^\d{5}$/;

function expandYear(year: string): string {
  if (year.length === 4) return year;
  return Number(`19${year}`) >= MIN_YEAR ? `19${year}` : `20${year}`;
}

/** `month` is a number or the beginning of an English month name. */
function buildDate(year = '', month = '', day = ''): string | null {
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  const date = `${expandYear(year)}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

function parseUnambiguousDate(text: string): string | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT_YEAR_FIRST.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DAY_AND_MONTH_NAME.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = MONTH_NAME_AND_DAY.exec(text);
  if (monthFirst) return buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
  if (!SERIAL_NUMBER.test(text)) return null;
  return parseUnambiguousDate(addCalendarDays(SERIAL_EPOCH_DATE, Number(text)));
}

/** Parses lower-case `text`. Returns null when it is a valid date in no order. */
export function parseDate(text: string): DateCandidates | null {
  const dateText = text.replace(WEEKDAY_PREFIX, '');
  const yearLast = YEAR_LAST.exec(dateText);
  if (!yearLast) {
    const date = parseUnambiguousDate(dateText);
    return date ? { dayFirst: date, monthFirst: date, yearFirst: date } : null;
  }
  const [, first, second, third] = yearLast;
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  const yearFirst = SHORT_YEAR_FIRST.test(dateText) ? buildDate(first, second, third) : null;
  return dayFirst || monthFirst || yearFirst ? { dayFirst, monthFirst, yearFirst } : null;
}
