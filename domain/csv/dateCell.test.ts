import { parseDate } from './dateCell';

test.each([
  ...['2024-03-04', '2024/3/4', '2024. 03. 04.', '2024-mar-04', '20240304'],
  ...['4 mar 2024', '04-mar-24', '4th march, 2024', 'mar 4, 2024', 'monday, march 4th 2024'],
  '45355',
])('parseDate reads "%s" as 4 March 2024 in every order', (text) => {
  expect(parseDate(text)).toEqual({
    dayFirst: '2024-03-04',
    monthFirst: '2024-03-04',
    yearFirst: '2024-03-04',
  });
});

test.each(['03/04/2025', '3.4.25', '03-04-2025'])('parseDate gives "%s" two dates', (text) => {
  expect(parseDate(text)).toEqual({
    dayFirst: '2025-04-03',
    monthFirst: '2025-03-04',
    yearFirst: null,
  });
});

test('parseDate gives null for the order in which the date does not exist', () => {
  expect(parseDate('29/04/2025')).toMatchObject({ dayFirst: '2025-04-29', monthFirst: null });
});

test('parseDate also reads three two-digit numbers with hyphens year first', () => {
  expect(parseDate('24-03-04')?.yearFirst).toBe('2024-03-04');
});

test('parseDate puts a two-digit year from 70 in the twentieth century', () => {
  expect(parseDate('31/12/99')?.dayFirst).toBe('1999-12-31');
});

test.each([
  ...['13/15/2024', '2023-02-29', '2024-00-10', '1969-12-31', '2100-01-01'],
  ...['4 marathon 2024', '4 march', 'mar-24', '12345', 'yesterday', ''],
])('parseDate returns null for "%s"', (text) => {
  expect(parseDate(text)).toBeNull();
});
