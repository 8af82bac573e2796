import { createNumberFormatter } from './numberFormat';

const dollars = createNumberFormatter('en-US', 'USD');
const yen = createNumberFormatter('en-US', 'JPY');
const euros = createNumberFormatter('de-DE', 'EUR');

test('formatMoney follows the device number format', () => {
  expect(euros.formatMoney(123_456)).toBe('1.234,56\u00a0€');
});

test.each([
  [10_000, '¥100'],
  [1234, '¥12.34'],
])(
  'formatMoney shows the decimals of a zero-decimal currency only when needed: %i',
  (amountMinor, expected) => {
    expect(yen.formatMoney(amountMinor)).toBe(expected);
  },
);

test.each([
  [100, '+$1.00'],
  [0, '$0.00'],
  [-100, '−$1.00'],
])('a signed amount of %i reads %s', (amountMinor, expected) => {
  expect(dollars.formatMoney(amountMinor, { signed: true })).toBe(expected);
});

test.each([
  [216_900, '$2,169'],
  [999_999, '$9,999.99'],
  [1_000_060, '$10,001'],
  [null, '—'],
])('formatShortMoney formats %s as %s', (amountMinor, expected) => {
  expect(dollars.formatShortMoney(amountMinor)).toBe(expected);
});

test.each([
  [50, '$0.50'],
  [-200_000, '−$2k'],
  [150_000_000, '$1.5M'],
])('formatCompactMoney formats %i as %s', (amountMinor, expected) => {
  expect(dollars.formatCompactMoney(amountMinor)).toBe(expected);
});

test('formatCompactMoney puts the suffix before a trailing symbol', () => {
  expect(euros.formatCompactMoney(250_000)).toBe('2,5k\u00a0€');
});

test.each([
  [50_000, '50,000\u00a0%'],
  [-64.2, '−64\u00a0%'],
  [-0.2, '0\u00a0%'],
  [null, '—'],
])('formatPercent formats %s as %s', (percent, expected) => {
  expect(dollars.formatPercent(percent)).toBe(expected);
});
