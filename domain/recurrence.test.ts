import { buildProject, buildRecurringRule } from '@/test/builders';
import { setTimeZone } from '@/test/clock';

import {
  calculateMonthlyTotals,
  changeSchedule,
  getNextOccurrenceDate,
  listDueDates,
  listOccurrenceDates,
} from './recurrence';
import type { Schedule } from './recurringRule';

const MONTH_END_SCHEDULE: Schedule = {
  startDate: '2027-01-31',
  frequency: 'monthly',
  lastOccurrenceDate: '2027-01-31',
};

describe('listOccurrenceDates', () => {
  test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'anchors monthly dates on the start date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const dates = listOccurrenceDates('2027-01-31', 'monthly', '2027-04-30');
      expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
    },
  );

  test('returns to 29 February in leap years', () => {
    const dates = listOccurrenceDates('2024-02-29', 'yearly', '2028-12-31');
    expect(dates).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
  });

  test('includes a day whose midnight is skipped by daylight saving time', () => {
    setTimeZone('America/Santiago');
    const dates = listOccurrenceDates('2026-08-06', 'monthly', '2026-10-06');
    expect(dates).toEqual(['2026-08-06', '2026-09-06', '2026-10-06']);
  });

  test('returns no date when the end is before the start', () => {
    expect(listOccurrenceDates('2027-01-31', 'monthly', '2027-01-30')).toEqual([]);
  });
});

test('listDueDates returns the dates after the last occurrence', () => {
  expect(listDueDates(MONTH_END_SCHEDULE, '2027-04-29')).toEqual(['2027-02-28', '2027-03-31']);
});

test.each([
  [null, '2027-01-31'],
  ['2027-01-03', '2027-01-31'],
  ['2027-01-31', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
])('getNextOccurrenceDate after %s is %s', (lastOccurrenceDate, expectedDate) => {
  expect(getNextOccurrenceDate({ ...MONTH_END_SCHEDULE, lastOccurrenceDate })).toBe(expectedDate);
});

describe('changeSchedule', () => {
  test('keeps the anchor when the next date is unchanged', () => {
    expect(changeSchedule(MONTH_END_SCHEDULE, '2027-02-28', 'monthly')).toEqual(MONTH_END_SCHEDULE);
  });

  test('anchors on a changed next date', () => {
    expect(changeSchedule(MONTH_END_SCHEDULE, '2027-02-15', 'monthly').startDate).toBe(
      '2027-02-15',
    );
  });

  test('keeps the next date when only the frequency changes', () => {
    const schedule = changeSchedule(MONTH_END_SCHEDULE, '2027-02-28', 'yearly');
    expect(listDueDates(schedule, '2028-12-31')).toEqual(['2027-02-28', '2028-02-28']);
  });
});

test('calculateMonthlyTotals counts a twelfth of a yearly amount', () => {
  const projects = [buildProject()];
  const totals = calculateMonthlyTotals([
    buildRecurringRule(projects, { amountMinor: 1000 }),
    buildRecurringRule(projects, { amountMinor: 9900, frequency: 'yearly' }),
    buildRecurringRule(projects, { amountMinor: 5000, type: 'income' }),
  ]);
  expect(totals).toEqual({ incomeMinor: 5000, expenseMinor: 1825 });
});
