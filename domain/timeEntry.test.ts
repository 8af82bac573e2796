import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { buildActivity, buildProject, buildTimeEntry } from '@/test/builders';
import { parseLocalTime, setTimeZone } from '@/test/clock';

import { copySpanToDate, findSpanError, getEntryDurationMs, timeEntrySchema } from './timeEntry';

function parseSpan(start: string, end: string, pausedMs = 0) {
  return { startMs: parseLocalTime(start), endMs: parseLocalTime(end), pausedMs };
}

describe('getEntryDurationMs', () => {
  test('is elapsed time when the clocks go forward', () => {
    setTimeZone('Europe/London');

    expect(getEntryDurationMs(parseSpan('2026-03-29T00:30', '2026-03-29T02:30'))).toBe(HOUR_MS);
  });

  test('excludes paused time', () => {
    const span = parseSpan('2027-01-21T09:00', '2027-01-21T09:30', 5 * MINUTE_MS);

    expect(getEntryDurationMs(span)).toBe(25 * MINUTE_MS);
  });
});

describe('findSpanError', () => {
  test('accepts exactly 24 hours', () => {
    expect(findSpanError(parseSpan('2027-01-20T09:00', '2027-01-21T09:00'))).toBeNull();
  });

  test('refuses a calendar day that lasts 25 hours', () => {
    setTimeZone('Europe/Berlin');

    expect(findSpanError(parseSpan('2026-10-25T00:00', '2026-10-26T00:00'))).toEqual({
      field: 'endMs',
      message: 'An entry can last at most 24 hours',
    });
  });

  test.each(['09:00', '08:59'])('refuses a span from 09:00 to %s', (endTime) => {
    expect(findSpanError(parseSpan('2027-01-21T09:00', `2027-01-21T${endTime}`))).toEqual({
      field: 'endMs',
      message: 'The end must be after the start',
    });
  });

  test.each([30, 40])('refuses %i paused minutes in a span of 30', (pausedMinutes) => {
    const span = parseSpan('2027-01-21T09:00', '2027-01-21T09:30', pausedMinutes * MINUTE_MS);

    expect(findSpanError(span)?.field).toBe('pausedMs');
  });
});

test('timeEntrySchema reports a span error at its field', () => {
  const entry = buildTimeEntry(buildProject(), buildActivity(), { pausedMs: 2 * HOUR_MS });

  expect(timeEntrySchema.safeParse(entry).error?.issues).toMatchObject([{ path: ['pausedMs'] }]);
});

describe('copySpanToDate', () => {
  test('keeps the clock time when the UTC offset differs', () => {
    setTimeZone('Europe/Berlin');
    const span = parseSpan('2026-07-01T23:00', '2026-07-02T01:30');

    expect(copySpanToDate(span, '2027-01-21')).toEqual(
      parseSpan('2027-01-21T23:00', '2027-01-22T01:30'),
    );
  });

  test('keeps the duration and drops the paused time', () => {
    const span = parseSpan('2027-01-04T09:00', '2027-01-04T09:30', 5 * MINUTE_MS);

    expect(copySpanToDate(span, '2027-01-21')).toEqual(
      parseSpan('2027-01-21T09:00', '2027-01-21T09:25'),
    );
  });
});
