import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import {
  createDurationFormatter,
  formatClock,
  formatCountdown,
  formatDuration,
  formatShortDuration,
} from './durationFormat';

test.each([
  [0, '0m'],
  [1, '1s'],
  [59_999, '59s'],
  [45 * MINUTE_MS, '45m'],
  [HOUR_MS - 30 * SECOND_MS, '1h 00m'],
  [65 * MINUTE_MS, '1h 05m'],
  [63 * HOUR_MS, '63h 00m'],
])('formatDuration formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [40 * HOUR_MS, '40h'],
  [90 * MINUTE_MS, '1h 30m'],
  [0, '0m'],
])('formatShortDuration formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatShortDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-HOUR_MS, '0:00:00'],
  [999, '0:00:00'],
  [42 * MINUTE_MS + 18 * SECOND_MS, '0:42:18'],
  [63 * HOUR_MS, '63:00:00'],
])('formatClock formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatClock(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [5 * MINUTE_MS, '5:00'],
  [32 * MINUTE_MS + 8 * SECOND_MS, '32:08'],
  [90 * MINUTE_MS, '1:30:00'],
])('formatCountdown formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test('formatTotalDuration groups the digits of the hours', () => {
  const { formatTotalDuration } = createDurationFormatter(new Intl.NumberFormat('de-DE').format);

  expect(formatTotalDuration(12_345 * HOUR_MS + 30 * MINUTE_MS)).toBe('12.345h 30m');
});
