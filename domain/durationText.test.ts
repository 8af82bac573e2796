import { SECOND_MS } from '@/constants/time';

import { parseDuration } from './durationText';

test.each([
  ['0:47:06', 2826],
  ['47:06 min', 2826],
  ['45 sec', 45],
  ['0.79 h', 2844],
  ['0:00:01.250', 1.25],
  ['.5', 1800],
  ...['1.5', '1,5', '1.5E+00', '1:30', '1h 30m', '1h30', '90 Minutes', 'PT1H30M', '１.５'].map(
    (text) => [text, 5400] as const,
  ),
])('parseDuration reads "%s" as %d seconds', (text, secondCount) => {
  expect(parseDuration(text, 'hours')).toBe(secondCount * SECOND_MS);
});

test.each([
  ['90', 5400],
  ['47:06', 2826],
  ['1:30 h', 5400],
  ['1:30:00', 5400],
])('in a column of minutes, parseDuration reads "%s" as %d seconds', (text, secondCount) => {
  expect(parseDuration(text, 'minutes')).toBe(secondCount * SECOND_MS);
});

test.each(['', 'pt', '-1', '1:75', 'NaN', 'Infinity', '#VALUE!', 'about 2', '2 days'])(
  'parseDuration returns null for "%s"',
  (text) => {
    expect(parseDuration(text, 'hours')).toBeNull();
  },
);
