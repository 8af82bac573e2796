import type { z } from 'zod';

/** Input that breaks a rule. Unlike other errors, its message is written for the user. */
export class ValidationError extends Error {
  override name = 'ValidationError';
}

/** Returns the parsed `value`, or throws a ValidationError with the first issue's message. */
export function validateInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ValidationError(result.error.issues[0]?.message, { cause: result.error });
  }
  return result.data;
}
