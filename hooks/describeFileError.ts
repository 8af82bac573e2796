import { ValidationError } from '@/domain/validation';
import { logError } from '@/utils/logError';

/** Returns the text that tells the user why a picked file was refused. */
export function describeFileError(error: unknown): string {
  if (error instanceof ValidationError) return error.message;
  logError(error);
  return 'This file couldn’t be read. If it’s in cloud storage, download it first.';
}
