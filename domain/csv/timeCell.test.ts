import { MINUTE_MS } from '@/constants/time';
import { setTimeZone } from '@/test/clock';

import { getInstant, parseClockTime, splitDateTime } from './timeCell';

test.each([
  ['2024-03-04T10:23:00.500+01:00', '2024-03-04', '10:23:00.500+01:00'],
  ['04.03.2024 10:23', '04.03.2024', '10:23'],
  ['Mar 4, 2024 at 9 AM', 'mar 4, 2024', '9 am'],
  ['3/4/24, 9:05\u202FPM', '3/4/24', '9:05 pm'],
  ['4 Apr 2024', '4 apr 2024', ''],
  ['１０:２３', '', '10:23'],
  ['45355.4375', '45355', '10:30:00'],
])('splitDateTime separates the parts of "%s"', (cell, dateText, timeText) => {
  expect(splitDateTime(cell)).toEqual({ dateText, timeText });
});

test.each([
  ['9:05', '09:05:00.000'],
  ['10:23:45,5', '10:23:45.500'],
  ['12:08 am', '00:08:00.000'],
  ['12:08:30 pm', '12:08:30.000'],
  ['2.30 p.m.', '14:30:00.000'],
  ['9pm', '21:00:00.000'],
  ['9h30', '09:30:00.000'],
])('parseClockTime reads "%s" as %s', (text, expectedTime) => {
  expect(parseClockTime(text)).toEqual({
    timeOfDayMs: Date.parse(`1970-01-01T${expectedTime}Z`),
    utcOffsetMs: null,
  });
});

test.each([
  ['10:00z', 0],
  ['10:00 utc', 0],
  ['10:00:00+05:30', 330],
  ['10:00:00 +0100', 60],
  ['10:00 am gmt-4', -240],
])('parseClockTime reads the offset of "%s"', (text, offsetMinutes) => {
  expect(parseClockTime(text)?.utcOffsetMs).toBe(offsetMinutes * MINUTE_MS);
});

test.each(['24:01', '10:60', '13:00 pm', '9.50', '5', '10:00 pst', '10:00+15:00'])(
  'parseClockTime returns null for "%s"',
  (text) => {
    expect(parseClockTime(text)).toBeNull();
  },
);

test('getInstant reads a clock time, not elapsed time, on the day the clocks go forward', () => {
  setTimeZone('Europe/London');
  expect(getInstant('2026-03-29', parseClockTime('09:00'))).toBe(Date.parse('2026-03-29T08:00Z'));
});
