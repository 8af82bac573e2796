import { getMonogram } from './monogram';

test.each([
  ['Inkwell', 'In'],
  ['icon kit', 'IK'],
  ['🚀 Écrin', 'Éc'],
  ['🚀', '🚀'],
])('getMonogram abbreviates "%s" as "%s"', (name, expected) => {
  expect(getMonogram(name)).toBe(expected);
});
