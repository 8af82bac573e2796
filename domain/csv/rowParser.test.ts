import { detectMapping } from './columnMapping';
import { createRowParser } from './rowParser';

function parseDurationCell(headerLine, rowLine) {
  const headers = headerLine.split(',');
  const parseRow = createRowParser(headers, detectMapping(headers));
  return parseRow({ line: 2, cells: rowLine.split(',') }).durationCell;
}

test.each([
  ['1,30', '1:30:00'],
  [',5', '0:05:00'],
])('separate Hours and Minutes cells "%s" are added', (cells, expected) => {
  expect(parseDurationCell('Date,Hours,Minutes', `2024-03-04,${cells}`)).toBe(expected);
});

test.each([
  ['0.5,30', '0.5'],
  ['2,120', '2'],
])(
  'Hours and Minutes cells "%s" that state one duration twice are not added',
  (cells, expected) => {
    expect(parseDurationCell('Date,Hours,Minutes', `2024-03-04,${cells}`)).toBe(expected);
  },
);

test('an unquoted decimal comma that spills into an unnamed column is rejected', () => {
  expect(() => parseDurationCell('Date,Hours,', '2024-03-04,1,5')).toThrow('Put it in quotes');
});
