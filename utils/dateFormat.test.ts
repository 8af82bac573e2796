import { parseLocalTime, setTimeZone } from '@/test/clock';

import { createDateFormatter, formatDate } from './dateFormat';

test.each([
  ['2027-01-21', 'Today'],
  ['2027-01-20', 'Yesterday'],
  ['2027-01-19', 'Tuesday 19 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formatDayHeading formats %s as "%s"', (date, expected) => {
  expect(createDateFormatter('2027-01-21', false).formatDayHeading(date)).toBe(expected);
});

test.each([
  [true, '13:05'],
  [false, '1:05\u00a0PM'],
])('formatTime with uses24HourClock %s gives "%s"', (uses24HourClock, expected) => {
  const { formatTime } = createDateFormatter('2027-01-21', uses24HourClock);

  expect(formatTime(parseLocalTime('2027-01-21T13:05'))).toBe(expected);
});

test('formatDate does not pass a calendar date through UTC', () => {
  setTimeZone('America/Los_Angeles');

  expect(formatDate('2026-08-01')).toBe('1 Aug 2026');
});
