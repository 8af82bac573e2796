import { ZERO_DECIMAL_CURRENCIES } from '@/constants/currencies';

import { NO_BREAK_SPACE } from './noBreakText';

/** Shown in place of a figure that has no value, such as the ROI at zero cost. */
export const NO_VALUE = '—';

interface MoneyFormatOptions {
  /** Adds "+" to a positive amount. A negative amount always has its sign. */
  signed?: boolean;
}

export interface NumberFormatter {
  /** The currency's symbol in the device's locale. */
  currencySymbol: string;
  /** Exact amount, for rows, forms and Project detail: "$1,240.00". */
  formatMoney: (amountMinor: number, options?: MoneyFormatOptions) => string;
  /** For cards and tiles: omits decimals that are zero, and all decimals from 10,000. */
  formatShortMoney: (amountMinor: number | null, options?: MoneyFormatOptions) => string;
  /** For chart axes: "$2k", "$1.5M". */
  formatCompactMoney: (amountMinor: number) => string;
  /** "65 %", with a no-break space and at most `maxDecimalCount` decimals (default 0). */
  formatPercent: (percent: number | null, maxDecimalCount?: 0 | 1 | 2) => string;
  /** "1 entry", "1,200 entries". `plural` defaults to `singular` with an "s". */
  formatCount: (count: number, singular: string, plural?: string) => string;
  /** Grouped digits with at most two decimals. */
  formatNumber: (value: number) => string;
}

const SHORT_MONEY_THRESHOLD_MINOR = 1_000_000;

const COMPACT_SCALES = [
  { factor: 1e9, suffix: 'B' },
  { factor: 1e6, suffix: 'M' },
  { factor: 1e3, suffix: 'k' },
];

const LAST_DIGIT = /[0-9٠-٩۰-۹](?!.*[0-9٠-٩۰-۹])/;

// Signs and compact suffixes are added here because Hermes on iOS ignores those Intl options.
function getSign(value: number, { signed = false }: MoneyFormatOptions = {}): string {
  if (value < 0) return '−';
  return signed && value > 0 ? '+' : '';
}

/** Creating an Intl formatter is slow in Hermes, so the app keeps one result of this function. */
export function createNumberFormatter(languageTag: string, currency: string): NumberFormatter {
  const createCurrencyFormat = (minDigits: number, maxDigits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });
  const twoDecimalFormat = createCurrencyFormat(2, 2);
  const optionalDecimalFormat = createCurrencyFormat(0, 2);
  const plainFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });

  function formatMagnitude(amountMinor: number, showsDecimals: boolean): string {
    const amount = Math.abs(amountMinor) / 100;
    return showsDecimals
      ? twoDecimalFormat.format(amount)
      : optionalDecimalFormat.format(Math.round(amount));
  }

  return {
    currencySymbol: optionalDecimalFormat.format(0).replace(plainFormat.format(0), '').trim(),
    formatMoney(amountMinor, options) {
      const showsDecimals = !ZERO_DECIMAL_CURRENCIES.has(currency) || amountMinor % 100 !== 0;
      return getSign(amountMinor, options) + formatMagnitude(amountMinor, showsDecimals);
    },
    formatShortMoney(amountMinor, options) {
      if (amountMinor === null) return NO_VALUE;
      const showsDecimals =
        amountMinor % 100 !== 0 && Math.abs(amountMinor) < SHORT_MONEY_THRESHOLD_MINOR;
      return getSign(amountMinor, options) + formatMagnitude(amountMinor, showsDecimals);
    },
    formatCompactMoney(amountMinor) {
      const amount = Math.abs(amountMinor) / 100;
      const scale = COMPACT_SCALES.find(({ factor }) => amount >= factor);
      const text = scale
        ? optionalDecimalFormat
            .format(amount / scale.factor)
            .replace(LAST_DIGIT, `$&${scale.suffix}`)
        : formatMagnitude(amountMinor, amountMinor % 100 !== 0);
      return getSign(amountMinor) + text;
    },
    formatPercent(percent, maxDecimalCount = 0) {
      if (percent === null) return NO_VALUE;
      const roundedPercent = Number(percent.toFixed(maxDecimalCount));
      return `${getSign(roundedPercent)}${plainFormat.format(Math.abs(roundedPercent))}${NO_BREAK_SPACE}%`;
    },
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${plainFormat.format(count)} ${count === 1 ? singular : plural}`,
    formatNumber: (value) => plainFormat.format(value),
  };
}
