import { findHeaderUnit } from './headerUnit';

test.each([
  ['Hours', 'hours'],
  ['Duration (hh:mm)', 'hours'],
  ['Duration (decimal)', 'hours'],
  ['duration_min', 'minutes'],
  ['Paused (seconds)', 'seconds'],
  ['Duration [milliseconds]', 'milliseconds'],
  ['Duration', null],
])('findHeaderUnit gives "%s" the unit %s', (header, unit) => {
  expect(findHeaderUnit(header)).toBe(unit);
});
