import type { DurationUnit } from '../durationText';

const HEADER_UNITS: [RegExp, DurationUnit][] = [
  [/\b(h|hh|hrs?|decimal)\b|hours?\b|stunden|heures|horas/, 'hours'],
  [/\b(m|mm|mins?)\b|minute/, 'minutes'],
  [/\bms\b|millisecond/, 'milliseconds'],
  [/\b(s|secs?)\b|second/, 'seconds'],
];

/** Returns the unit that a header such as "Duration (min)" names. */
export function findHeaderUnit(header: string): DurationUnit | null {
  const text = header.normalize('NFKC').toLowerCase().replaceAll('_', ' ');
  return HEADER_UNITS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}
