import { z } from 'zod';

import { MAX_AMOUNT_MINOR } from '@/constants/limits';

import { createDecimalInputSchema } from './decimalInput';

// A minor unit is a hundredth of the major unit in every currency, so that changing the currency
// rewrites no record.

const TOO_LARGE_MESSAGE = 'Enter at most 10,000,000';

export const amountMinorSchema = z
  .number('Enter an amount')
  .max(MAX_AMOUNT_MINOR, TOO_LARGE_MESSAGE)
  .positive('Enter an amount above 0')
  .int();

export const hourlyRateMinorSchema = z
  .number()
  .max(MAX_AMOUNT_MINOR, TOO_LARGE_MESSAGE)
  .nonnegative()
  .int();

/** Returns a form field schema that converts a typed amount to minor units. */
export function createAmountInputSchema(decimalSeparator: string): z.ZodType<number, string> {
  return createDecimalInputSchema(decimalSeparator).pipe(amountMinorSchema);
}

/** Returns a form field schema that converts a typed rate to minor units, and blank to null. */
export function createRateInputSchema(decimalSeparator: string): z.ZodType<number | null, string> {
  return createDecimalInputSchema(decimalSeparator).pipe(hourlyRateMinorSchema.nullable());
}
