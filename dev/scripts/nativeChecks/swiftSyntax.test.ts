import { findSwiftErrorLines } from './swiftSyntax';

test('findSwiftErrorLines accepts valid source', () => {
  expect(findSwiftErrorLines('func clearShield() {\n  store.clear()\n}\n')).toEqual([]);
});

test.each([
  ['a missing brace', 'func clearShield() {\n  store.clear()\n'],
  ['a missing parenthesis', 'func clearShield() {\n  store.clear(1\n}\n'],
  ['an unterminated string', 'let name = "deepWork\n'],
  ['a missing name', 'let = 5\n'],
])('findSwiftErrorLines reports %s', (_description, source) => {
  expect(findSwiftErrorLines(source)).not.toEqual([]);
});
