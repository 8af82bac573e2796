import { assignColumn, detectMapping } from './columnMapping';

test('detectMapping ignores case, spacing, punctuation and a bracketed suffix', () => {
  expect(detectMapping([' PROJECT ', 'start_date', 'Start-Time', 'Hours (decimal)'])).toEqual({
    project: 0,
    startDate: 1,
    startTime: 2,
    duration: 3,
  });
});

test('detectMapping prefers Activity to Task', () => {
  expect(detectMapping(['Task', 'Activity'])).toEqual({ activity: 1 });
});

test('detectMapping prefers the exact duration to the rounded decimal one', () => {
  expect(detectMapping(['Duration (decimal)', 'Duration (h)'])).toEqual({ duration: 1 });
});

test('detectMapping takes Start for the date when another column has the start time', () => {
  expect(detectMapping(['Start', 'Start time'])).toEqual({ startDate: 0, startTime: 1 });
});

test('assignColumn takes the column from the field that had it', () => {
  expect(assignColumn({ project: 0, startTime: 1 }, 'duration', 1)).toEqual({
    project: 0,
    duration: 1,
  });
});

test('assignColumn removes a field that is given no column', () => {
  expect(assignColumn({ project: 0, note: 1 }, 'note', null)).toStrictEqual({ project: 0 });
});
