import * as fc from 'fast-check';

import { setTimeZone } from '@/test/clock';

import { addCalendarDays } from './calendarDate';
import { listSparklineBuckets, listSparklineValues } from './sparkline';
import { ZERO_TOTALS } from './totals';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test('listSparklineBuckets adds the days after today to the last bucket', () => {
  expect(listSparklineBuckets(JANUARY, '2027-01-03')).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-01' },
    { startDate: '2027-01-02', endDate: '2027-01-02' },
    { startDate: '2027-01-03', endDate: '2027-01-31' },
  ]);
});

test('listSparklineBuckets returns 12 buckets for ten years', () => {
  const range = { startDate: '2017-01-01', endDate: '2027-01-21' };

  expect(listSparklineBuckets(range, '2027-01-21')).toHaveLength(12);
});

test('listSparklineBuckets covers each day of the range exactly once', async () => {
  setTimeZone('America/Santiago');
  const dayOffset = fc.nat(800);

  await fc.assert(
    fc.property(dayOffset, dayOffset, dayOffset, (startOffset, endOffset, todayOffset) => {
      const startDate = addCalendarDays('2025-01-01', startOffset);
      const endDate = addCalendarDays(startDate, endOffset);

      const buckets = listSparklineBuckets(
        { startDate, endDate },
        addCalendarDays(startDate, todayOffset),
      );

      const followingDates = buckets.map((bucket) => addCalendarDays(bucket.endDate, 1));
      const startDates = buckets.map((bucket) => bucket.startDate);
      expect([...startDates, addCalendarDays(endDate, 1)]).toEqual([startDate, ...followingDates]);
      expect(buckets.filter((bucket) => bucket.startDate > bucket.endDate)).toEqual([]);
    }),
  );
});

test('listSparklineValues accumulates the profit from zero', () => {
  const bucketTotals = [
    { ...ZERO_TOTALS, expenseMinor: 100, timeCostMinor: 50 },
    ZERO_TOTALS,
    { ...ZERO_TOTALS, incomeMinor: 500 },
  ];

  expect(listSparklineValues(bucketTotals)).toEqual([0, -150, -150, 350]);
});
