import { normalizeSearchText } from './text';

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
