import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { calculateTimeCost } from './timeCost';

test('calculateTimeCost multiplies the duration in hours by the rate', () => {
  expect(calculateTimeCost(5 * MINUTE_MS, 6000)).toBe(500);
});

test('calculateTimeCost rounds to the nearest minor unit', () => {
  expect(calculateTimeCost(20 * MINUTE_MS, 5000)).toBe(1667);
});

test.each([
  [5, 2],
  [7, 4],
])('calculateTimeCost rounds half of %i minor units to the even %i', (rateMinor, expectedMinor) => {
  expect(calculateTimeCost(HOUR_MS / 2, rateMinor)).toBe(expectedMinor);
});

test('calculateTimeCost is exact when duration times rate exceeds 2^53', () => {
  expect(calculateTimeCost(78_900_311, 308_029_582)).toBe(6_751_008_283);
});
