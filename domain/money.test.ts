import { createAmountInputSchema, createRateInputSchema } from './money';

describe('createAmountInputSchema', () => {
  const schema = createAmountInputSchema('.');

  test.each([
    ['0.01', 1],
    ['10,000,000', 1_000_000_000],
  ])('accepts the limit "%s"', (text, expectedMinor) => {
    expect(schema.parse(text)).toBe(expectedMinor);
  });

  test.each([
    [' ', 'Enter an amount'],
    ['0', 'Enter an amount above 0'],
    ['10000000.01', 'Enter at most 10,000,000'],
    ['99999999999999999999', 'Enter at most 10,000,000'],
    ['1.234', 'Use at most 2 decimal places'],
  ])('rejects "%s" with "%s"', (text, expectedMessage) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('createRateInputSchema', () => {
  const schema = createRateInputSchema('.');

  test('accepts a rate of 0', () => {
    expect(schema.parse('0')).toBe(0);
  });

  test('converts blank text to null', () => {
    expect(schema.parse('')).toBeNull();
  });
});
