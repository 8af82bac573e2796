import { listBuckets, selectBucketUnit } from '@/domain/dateRange';

import { formatBucket, listTimeTicks } from './bucketLabels';

const PHONE_AXIS_WIDTH = 290;

test.each([
  ['one day', '2027-01-21', '2027-01-21', ['21 Jan']],
  ['30 days', '2026-12-23', '2027-01-21', ['28 Dec', '3 Jan', '9 Jan', '15 Jan', '21 Jan']],
  ['12 months', '2026-02-01', '2027-01-31', ['Mar', 'May', 'Jul', 'Sep', 'Nov', 'Jan']],
  ['18 months', '2025-08-01', '2027-01-31', ['Oct 2025', 'Mar 2026', 'Aug 2026', 'Jan 2027']],
  ['10 years', '2017-01-15', '2027-01-21', ['2018', '2020', '2022', '2024', '2026']],
  ['130 years', '1970-01-01', '2099-12-31', ['1980', '2000', '2020', '2040', '2060', '2080']],
])('listTimeTicks fits the labels of %s on a phone', (_, startDate, endDate, expectedLabels) => {
  const unit = selectBucketUnit({ startDate, endDate });

  const ticks = listTimeTicks(listBuckets({ startDate, endDate }, unit, 1), unit, PHONE_AXIS_WIDTH);

  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  ['2026-09-01', '2026-09-01', '1 Sep 2026'],
  ['2026-06-08', '2026-06-14', '8–14 Jun 2026'],
  ['2026-05-28', '2026-06-03', '28 May – 3 Jun 2026'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ['2026-09-01', '2026-09-30', 'Sep 2026'],
  ['2026-07-01', '2026-09-30', 'Jul 2026 – Sep 2026'],
  ['2026-01-01', '2026-12-31', '2026'],
  ['2020-01-01', '2029-12-31', '2020 – 2029'],
])('formatBucket formats %s – %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatBucket({ startDate, endDate })).toBe(expectedText);
});
