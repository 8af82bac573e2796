import { AccessibilityInfo } from 'react-native';

import { ValidationError } from '@/domain/validation';
import { logError } from '@/utils/logError';

const READ_ERROR_MESSAGE =
  'This file couldn’t be read. If it’s in cloud storage, download it first.';

export interface FileError {
  fileName: string;
  /** Shown to the user. */
  message: string;
}

/** Announces why a picked file was rejected, logs an unexpected `error`, and returns the text. */
export function reportFileError(fileName: string, error: unknown): FileError {
  const isExpected = error instanceof ValidationError;
  if (!isExpected) logError(error);
  const message = isExpected ? error.message : READ_ERROR_MESSAGE;
  AccessibilityInfo.announceForAccessibility(message);
  return { fileName, message };
}
