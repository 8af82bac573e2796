import { z } from 'zod';

export type DecimalParseResult = { hundredths: number } | { error: string };

const NOT_A_NUMBER = { error: 'Enter a number, such as 19.99' };
const TOO_MANY_DECIMALS = { error: 'Use at most 2 decimal places' };
const NEGATIVE = { error: 'Enter a number without a minus sign' };

const OUTER_CURRENCY_SYMBOL = /^[A-Z]{0,2}[$¢-¥₠-₿]|[$¢-¥₠-₿]$/;
/** Accepts groups of two digits before the last group, as in the Indian 12,34,567. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])(\d{2,3}\1)*\d{3}$/;

/** The decimal pad types Arabic-Indic digits in Arabic and Persian regions. */
function convertToLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace('٫', '.');
}

function isGroupedInteger(text: string, decimalSeparator: string): boolean {
  const hasOneDecimalSeparator = text.split(decimalSeparator).length === 2;
  return GROUPED_INTEGER.test(text) && !hasOneDecimalSeparator;
}

function combineDigits(integerText: string, fractionText: string): DecimalParseResult {
  return { hundredths: Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0')) };
}

/**
 * Parses a typed non-negative number to integer hundredths without floating-point arithmetic.
 * The device's `decimalSeparator` only decides the ambiguous case: one separator and three digits.
 */
export function parseHundredths(input: string, decimalSeparator: string): DecimalParseResult {
  const text = convertToLatinDigits(input).trim().replace(OUTER_CURRENCY_SYMBOL, '').trim();
  if (/^[-−]/.test(text)) return NEGATIVE;
  if (/^\d+$/.test(text) || isGroupedInteger(text, convertToLatinDigits(decimalSeparator))) {
    return combineDigits(text, '');
  }

  const match = /^(.*)([.,])(\d*)$/.exec(text);
  if (!match || !/\d/.test(text)) return NOT_A_NUMBER;
  const [, integerText = '', separator = '', fractionText = ''] = match;
  const isValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isValidInteger || integerText.includes(separator)) return NOT_A_NUMBER;
  if (fractionText.length > 2) return TOO_MANY_DECIMALS;
  return combineDigits(integerText, fractionText);
}

/** Returns the text that prefills an input: 1250 is "12.50" and 1200 is "12". */
export function formatHundredths(hundredths: number, decimalSeparator: string): string {
  const integerText = String(Math.floor(hundredths / 100));
  const fractionText = String(hundredths % 100).padStart(2, '0');
  return fractionText === '00' ? integerText : integerText + decimalSeparator + fractionText;
}

/** Returns a form field schema that converts text to hundredths, and blank text to null. */
export function createDecimalInputSchema(
  decimalSeparator: string,
): z.ZodType<number | null, string> {
  return z.string().transform((input, context) => {
    if (input.trim() === '') return null;
    const result = parseHundredths(input, decimalSeparator);
    if ('hundredths' in result) return result.hundredths;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}
