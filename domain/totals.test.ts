import { isZeroTotals, sumTotals, ZERO_TOTALS } from './totals';

const TOTALS = { durationMs: 1, timeCostMinor: 20, incomeMinor: 300, expenseMinor: 4000 };

test('sumTotals adds each sum separately', () => {
  expect(sumTotals([TOTALS, TOTALS])).toEqual({
    durationMs: 2,
    timeCostMinor: 40,
    incomeMinor: 600,
    expenseMinor: 8000,
  });
});

test('sumTotals counts an omitted sum as 0', () => {
  expect(sumTotals([TOTALS, { incomeMinor: 5 }])).toEqual({ ...TOTALS, incomeMinor: 305 });
});

test('isZeroTotals is true for the sum of no totals', () => {
  expect(isZeroTotals(sumTotals([]))).toBe(true);
});

test.each(['durationMs', 'incomeMinor', 'expenseMinor'])(
  'isZeroTotals is false with only %s',
  (measure) => {
    expect(isZeroTotals({ ...ZERO_TOTALS, [measure]: 1 })).toBe(false);
  },
);
