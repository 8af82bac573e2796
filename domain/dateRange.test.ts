import { setTimeZone } from '@/test/clock';

import {
  getRangeBounds,
  getRelativeRange,
  getWeekRange,
  listBuckets,
  selectBucketUnit,
} from './dateRange';

test.each([
  ['7days', '2027-01-15', '2027-01-21'],
  ['30days', '2026-12-23', '2027-01-21'],
  ['90days', '2026-10-24', '2027-01-21'],
  ['12months', '2026-02-01', '2027-01-31'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)(
  'getRelativeRange resolves %s on 21 January 2027 to %s – %s',
  (period, startDate, endDate) => {
    expect(getRelativeRange(period, '2027-01-21')).toEqual({ startDate, endDate });
  },
);

test('getRelativeRange resolves last month on 31 March to the whole of February', () => {
  expect(getRelativeRange('lastMonth', '2028-03-31')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test.each([
  [1, '2026-06-08', '2026-06-14'],
  [0, '2026-06-14', '2026-06-20'],
])(
  'getWeekRange with weekStart %i puts Sunday 14 June in %s – %s',
  (weekStart, startDate, endDate) => {
    expect(getWeekRange('2026-06-14', weekStart)).toEqual({ startDate, endDate });
  },
);

test.each([
  ['1 day', 'day', '2026-01-01'],
  ['31 days', 'day', '2026-01-31'],
  ['32 days', 'week', '2026-02-01'],
  ['26 weeks', 'week', '2026-07-01'],
  ['26 weeks and a day', 'month', '2026-07-02'],
])('selectBucketUnit divides %s by %s', (_, unit, endDate) => {
  expect(selectBucketUnit({ startDate: '2026-01-01', endDate })).toBe(unit);
});

test('listBuckets clips the first and the last week to the range', () => {
  expect(listBuckets({ startDate: '2026-06-10', endDate: '2026-06-23' }, 'week', 1)).toEqual([
    { startDate: '2026-06-10', endDate: '2026-06-14' },
    { startDate: '2026-06-15', endDate: '2026-06-21' },
    { startDate: '2026-06-22', endDate: '2026-06-23' },
  ]);
});

test('listBuckets clips the first and the last month to the range', () => {
  expect(listBuckets({ startDate: '2026-01-31', endDate: '2026-03-01' }, 'month', 1)).toEqual([
    { startDate: '2026-01-31', endDate: '2026-01-31' },
    { startDate: '2026-02-01', endDate: '2026-02-28' },
    { startDate: '2026-03-01', endDate: '2026-03-01' },
  ]);
});

test('listBuckets includes a day that has no midnight', () => {
  setTimeZone('America/Santiago');

  const buckets = listBuckets({ startDate: '2026-09-05', endDate: '2026-09-07' }, 'day', 1);

  expect(buckets.map(({ startDate }) => startDate)).toEqual([
    '2026-09-05',
    '2026-09-06',
    '2026-09-07',
  ]);
});

test('getRangeBounds spans 25 hours on the day the clocks go back', () => {
  setTimeZone('Europe/Berlin');

  expect(getRangeBounds({ startDate: '2026-10-25', endDate: '2026-10-25' })).toEqual({
    startMs: Date.parse('2026-10-25T00:00+02:00'),
    endMs: Date.parse('2026-10-26T00:00+01:00'),
  });
});
