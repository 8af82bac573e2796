import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

// Four digits keep the end of any typed duration within the range of a Date.
const NUMBER = String.raw`(\d{1,4}(?:\.\d*)?|\.\d+)`;
const HOUR_UNIT = '(?:h|hrs?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?)';
const SECOND_UNIT = '(?:s|secs?|seconds?)';

/** The first matching format applies. `unitsMs` has the unit of each capture group. */
const FORMATS = [
  { source: String.raw`(\d{1,4})`, unitsMs: [MINUTE_MS] },
  { source: NUMBER, unitsMs: [HOUR_MS] },
  { source: String.raw`(\d{1,2}) ?${HOUR_UNIT} ?([0-5]?\d)`, unitsMs: [HOUR_MS, MINUTE_MS] },
  {
    source: String.raw`(\d{1,2}):([0-5]?\d)(?::([0-5]?\d))?`,
    unitsMs: [HOUR_MS, MINUTE_MS, SECOND_MS],
  },
  {
    source: [HOUR_UNIT, MINUTE_UNIT, SECOND_UNIT]
      .map((unit) => `(?:${NUMBER} ?${unit} ?)?`)
      .join(''),
    unitsMs: [HOUR_MS, MINUTE_MS, SECOND_MS],
  },
].map(({ source, unitsMs }) => ({ pattern: new RegExp(`^${source}$`), unitsMs }));

/**
 * Parses "1h30", "1h 30m", "90m", "1:30" or "1,5h" to milliseconds. Without a unit, an integer is
 * minutes and a decimal is hours. Blank text is 0. Returns null for any other text.
 */
export function parseDurationInput(text: string): number | null {
  const normalizedText = text.trim().toLowerCase().replaceAll(',', '.').replace(/\s+/g, ' ');
  for (const { pattern, unitsMs } of FORMATS) {
    const match = pattern.exec(normalizedText);
    if (!match) continue;
    return Math.round(
      unitsMs.reduce((sumMs, unitMs, index) => sumMs + Number(match[index + 1] ?? 0) * unitMs, 0),
    );
  }
  return null;
}
