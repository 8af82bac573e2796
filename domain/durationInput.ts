import { HOUR_MS } from '@/constants/time';

import { parseDuration } from './durationText';

/** Keeps the end of any typed duration within the range of a Date. */
const MAX_INPUT_MS = 999 * HOUR_MS;
const INTEGER = /^\s*\d+\s*$/;

/**
 * Parses "1h30", "1h 30m", "90m", "1:30" or "1,5h" to milliseconds. Without a unit, an integer is
 * minutes and a decimal is hours. Blank text is 0. Returns null for any other text.
 */
export function parseDurationInput(text: string): number | null {
  if (text.trim() === '') return 0;
  const durationMs = parseDuration(
    text,
    INTEGER.test(text.normalize('NFKC')) ? 'minutes' : 'hours',
  );
  return durationMs !== null && durationMs <= MAX_INPUT_MS ? durationMs : null;
}
