import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';

/** Returns a schema for trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** Returns the key by which names are compared. SQLite's NOCASE folds ASCII only. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Orders names as the device's language does, and the numbers in them by value. */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

/** Folds case for substring search, including "ß", the dotted "İ" and the word-final "ς". */
export function normalizeSearchText(text: string): string {
  return normalizeName(text.toUpperCase()).replaceAll('ς', 'σ').replaceAll('i\u0307', 'i');
}
