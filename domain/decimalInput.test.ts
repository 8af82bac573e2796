import * as fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '@/constants/limits';

import { formatHundredths, parseHundredths } from './decimalInput';

describe.each(['.', ','])('parseHundredths with the device separator "%s"', (separator) => {
  test.each([
    ['19.99', 1999],
    ['1,23', 123],
    ['1.23', 123],
    ['1.5', 150],
    ['.5', 50],
    ['12.', 1200],
    [' 12 ', 1200],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1\u202f234,56 €', 123_456],
    ['$1,234.56', 123_456],
    ['1’234.56', 123_456],
    ['12,34,567.89', 123_456_789],
    ['1,234,567', 123_456_700],
    ['١٢٫٥', 1250],
  ])('reads "%s" as %i', (text, hundredths) => {
    expect(parseHundredths(text, separator)).toEqual({ hundredths });
  });

  test.each(['', '.', 'abc', '1e3', '12a', '1.2.3', '1,23,4', '1 2', 'Infinity'])(
    'rejects "%s" as not a number',
    (text) => {
      expect(parseHundredths(text, separator)).toEqual({ error: 'Enter a number, such as 19.99' });
    },
  );

  test('rejects a negative number', () => {
    expect(parseHundredths('-5', separator)).toEqual({
      error: 'Enter a number without a minus sign',
    });
  });

  test('inverts formatHundredths for every amount', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }), (hundredths) => {
        const text = formatHundredths(hundredths, separator);
        expect(parseHundredths(text, separator)).toEqual({ hundredths });
      }),
    );
  });
});

describe('one separator before three digits', () => {
  test.each([
    ['1,234', '.'],
    ['1.234', ','],
  ])('groups "%s" when the device separator is "%s"', (text, separator) => {
    expect(parseHundredths(text, separator)).toEqual({ hundredths: 123_400 });
  });

  test.each([
    ['1.234', '.'],
    ['1,234', ','],
    ['0,123', '.'],
  ])('has too many decimals in "%s" when the device separator is "%s"', (text, separator) => {
    expect(parseHundredths(text, separator)).toEqual({ error: 'Use at most 2 decimal places' });
  });
});
