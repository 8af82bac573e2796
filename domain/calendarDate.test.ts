import { setTimeZone } from '@/test/clock';

import { addCalendarDays, calendarDateSchema, getCalendarDate, getDayStart } from './calendarDate';

test('getCalendarDate returns the local date when UTC is already a day ahead', () => {
  setTimeZone('America/Los_Angeles');

  expect(getCalendarDate(Date.parse('2026-08-01T17:31:00-07:00'))).toBe('2026-08-01');
});

test('getDayStart returns 01:00 on a day whose midnight is skipped', () => {
  setTimeZone('America/Santiago');

  expect(getDayStart('2026-09-06').getTime()).toBe(Date.parse('2026-09-06T01:00:00-03:00'));
});

test('addCalendarDays counts a 25-hour day as one day', () => {
  setTimeZone('Europe/Berlin');

  expect(addCalendarDays('2026-10-25', 1)).toBe('2026-10-26');
});

test.each(['2027-02-29', '2027-1-5', '1969-12-31', '2100-01-01'])(
  'calendarDateSchema rejects %s',
  (date) => {
    expect(calendarDateSchema.safeParse(date).success).toBe(false);
  },
);
