import { selectFigureLayout } from './figureLayout';

/** The content width of a card in a 393 pt window. */
const CARD_WIDTH = 329;

function buildFigures(costText: string, incomeText: string) {
  return [
    { label: 'Time', value: '24h 00m' },
    { label: 'Cost', value: costText },
    { label: 'Income', value: incomeText },
  ];
}

describe('selectFigureLayout at the default text size', () => {
  const constraints = { width: CARD_WIDTH, fontScale: 1, isLargeText: false };

  test.each([
    ['equalColumns', '$933.18', '$2,927'],
    ['contentColumns', '$1,200', '$10,000,000'],
    ['lines', '$240,000,000', '$10,000,000'],
  ])('returns %s for %s and %s', (expectedLayout, costText, incomeText) => {
    expect(selectFigureLayout(buildFigures(costText, incomeText), constraints)).toBe(
      expectedLayout,
    );
  });
});

test('selectFigureLayout scales the column widths by fontScale', () => {
  const constraints = { width: CARD_WIDTH, fontScale: 1.3, isLargeText: false };

  expect(selectFigureLayout(buildFigures('$1,200', '$10,000,000'), constraints)).toBe('lines');
});

describe('selectFigureLayout with large text', () => {
  const constraints = { width: CARD_WIDTH, fontScale: 2, isLargeText: true };

  test('returns lines even when columns fit', () => {
    expect(selectFigureLayout(buildFigures('$0', '$0'), { ...constraints, width: 900 })).toBe(
      'lines',
    );
  });

  test('returns stack when one value does not fit beside its label', () => {
    expect(selectFigureLayout(buildFigures('$0', '$240,000,000.00'), constraints)).toBe('stack');
  });
});
