import { sumNumbers } from '@/utils/collections';

import { type BucketUnit, listBuckets } from '../dateRange';
import { fitBuckets, listTrendPoints } from './timeSeries';

/** Every bucket has a profit of 70. */
function buildSeries(startDate: string, endDate: string, bucketUnit: BucketUnit = 'month') {
  const buckets = listBuckets({ startDate, endDate }, bucketUnit, 1);
  const bucketTotals = buckets.map(() => ({
    incomeMinor: 100,
    expenseMinor: 10,
    timeCostMinor: 20,
  }));
  return { bucketUnit, buckets, bucketTotals, releases: [] };
}

test.each([
  ['perPeriod', [70, 70, 70]],
  ['cumulative', [70, 140, 210]],
] as const)('listTrendPoints in mode %s returns the profits %j', (mode, expectedProfitsMinor) => {
  const points = listTrendPoints(buildSeries('2026-01-01', '2026-03-31'), mode);

  expect(points.map(({ profitMinor }) => profitMinor)).toEqual(expectedProfitsMinor);
});

test('listTrendPoints assigns each release to the bucket of its ship date', () => {
  const releases = ['2026-01-01', '2026-01-31', '2026-03-01'].map((shippedOn) => ({
    projectId: 'a',
    version: '',
    shippedOn,
  }));

  const points = listTrendPoints(
    { ...buildSeries('2026-01-01', '2026-03-31'), releases },
    'perPeriod',
  );

  expect(points.map((point) => point.releases)).toEqual([releases.slice(0, 2), [], [releases[2]]]);
});

test.each([
  ['2024-01-01', '2026-12-31', 'month', 36],
  ['2022-01-01', '2026-12-31', 'quarter', 20],
  ['2017-01-01', '2026-12-31', 'year', 10],
  ['1970-01-01', '2099-12-31', 'decade', 13],
])(
  'fitBuckets groups %s – %s by %s and keeps the total',
  (startDate, endDate, expectedUnit, expectedCount) => {
    const series = buildSeries(startDate, endDate);

    const { unit, buckets } = fitBuckets(series, 36);

    expect([unit, buckets.length]).toEqual([expectedUnit, expectedCount]);
    expect(sumNumbers(buckets.map(({ totals }) => totals.incomeMinor))).toBe(
      100 * series.buckets.length,
    );
  },
);

test('fitBuckets aligns quarters with the calendar', () => {
  expect(fitBuckets(buildSeries('2026-02-15', '2026-05-10'), 2).buckets).toMatchObject([
    { startDate: '2026-02-15', endDate: '2026-03-31' },
    { startDate: '2026-04-01', endDate: '2026-05-10' },
  ]);
});

test('fitBuckets never merges days', () => {
  expect(fitBuckets(buildSeries('2026-01-01', '2026-01-31', 'day'), 2).buckets).toHaveLength(31);
});
