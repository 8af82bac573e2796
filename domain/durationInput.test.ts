import * as fc from 'fast-check';

import { MINUTE_MS } from '@/constants/time';
import { formatDuration } from '@/utils/durationFormat';

import { parseDurationInput } from './durationInput';

test.each([
  ['1h30', 90],
  ['90m', 90],
  ['1:30', 90],
  ['1,5h', 90],
  ['1.5h', 90],
  [' 1H  30M ', 90],
  ['1 hour 30 mins', 90],
  ['90', 90],
  ['1,5', 90],
  ['.25', 15],
  ['2h', 120],
  ['0:01:30', 1.5],
  ['30s', 0.5],
  ['', 0],
])('parseDurationInput reads "%s" as %d minutes', (text, expectedMinutes) => {
  expect(parseDurationInput(text)).toBe(expectedMinutes * MINUTE_MS);
});

test.each([
  'soon',
  'h',
  '-1h',
  '1:60',
  '1h75',
  '1,5h30',
  '30m 1h',
  '1.2.3',
  '1e3',
  '1 30',
  '99999999999h',
])('parseDurationInput refuses "%s"', (text) => {
  expect(parseDurationInput(text)).toBeNull();
});

test('parseDurationInput reads every whole-minute duration that the app displays', async () => {
  await fc.assert(
    fc.property(fc.nat(24 * 60), (minutes) => {
      expect(parseDurationInput(formatDuration(minutes * MINUTE_MS))).toBe(minutes * MINUTE_MS);
    }),
  );
});
