import { compareNames, normalizeSearchText } from './text';

test.each([
  ['ÉCRITURE', 'écriture'],
  ['STRASSE', 'Straße'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ПРИВЕТ', 'привет'],
  ['e\u0301', 'É'],
])('normalizeSearchText gives "%s" and "%s" the same key', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test('compareNames orders the numbers in names by value', () => {
  expect(['Task 10', 'Task 3'].sort(compareNames)).toEqual(['Task 3', 'Task 10']);
});

test('compareNames orders an accented letter with its base letter', () => {
  expect(['Support', 'Écriture'].sort(compareNames)).toEqual(['Écriture', 'Support']);
});
