import { HOUR_MS } from '@/constants/time';

import {
  calculateAmountToBreakEven,
  calculateCashProfit,
  calculateCost,
  calculateEarnedPerHour,
  calculateProfit,
  calculateRoiPercent,
} from './profit';
import { sumTotals, ZERO_TOTALS } from './totals';

const TOTALS = {
  incomeMinor: 50_000,
  expenseMinor: 10_000,
  durationMs: 3 * HOUR_MS,
  timeCostMinor: 15_000,
};

test('cost is expenses plus time cost', () => {
  expect(calculateCost(TOTALS)).toBe(25_000);
});

test('profit is income minus cost', () => {
  expect(calculateProfit({ ...TOTALS, incomeMinor: 20_000 })).toBe(-5000);
});

test('ROI is profit as a percentage of cost', () => {
  expect(calculateRoiPercent(TOTALS)).toBe(100);
});

test('ROI is null at zero cost', () => {
  expect(calculateRoiPercent({ ...ZERO_TOTALS, incomeMinor: 100 })).toBeNull();
});

test('overall ROI comes from the sums, not from the mean of the projects', () => {
  const lossTotals = { ...ZERO_TOTALS, expenseMinor: 75_000 };

  expect(calculateRoiPercent(sumTotals([TOTALS, lossTotals]))).toBe(-50);
});

test('cash profit ignores time cost', () => {
  expect(calculateCashProfit(TOTALS)).toBe(40_000);
});

test('earned per hour is cash profit divided by hours', () => {
  expect(calculateEarnedPerHour(TOTALS)).toBe(13_333);
});

test('earned per hour is negative for a cash loss', () => {
  expect(calculateEarnedPerHour({ ...TOTALS, incomeMinor: 0 })).toBe(-3333);
});

test('earned per hour is null without hours', () => {
  expect(calculateEarnedPerHour({ ...TOTALS, durationMs: 0 })).toBeNull();
});

test('the amount to break even is cost minus income', () => {
  expect(calculateAmountToBreakEven({ ...TOTALS, incomeMinor: 4000 })).toBe(21_000);
});

test('the amount to break even is 0 once income covers cost', () => {
  expect(calculateAmountToBreakEven(TOTALS)).toBe(0);
});
