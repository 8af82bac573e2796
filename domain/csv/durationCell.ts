import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

const UNIT_MS = { hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS, milliseconds: 1 };

export type DurationUnit = keyof typeof UNIT_MS;

const HEADER_UNITS: [RegExp, DurationUnit][] = [
  [/\b(h|hh|hrs?|decimal)\b|hours?\b|stunden|heures|horas/, 'hours'],
  [/\b(m|mm|mins?)\b|minute/, 'minutes'],
  [/\bms\b|millisecond/, 'milliseconds'],
  [/\b(s|secs?)\b|second/, 'seconds'],
];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)`;
const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';
const SECONDS = '(?:s|secs?|seconds?)';

const PLAIN_NUMBER = new RegExp(`^${NUMBER}(?:e[+-]?\\d{1,2})?$`);
const CLOCK_DURATION = new RegExp(
  `^(\\d+):([0-5]\\d)(?::([0-5]\\d(?:[.,]\\d+)?))? ?(?:${HOURS}|(${MINUTES}))?$`,
);
const HOURS_WITH_MINUTES = /^(\d+) ?h ?([0-5]\d)$/;
const NUMBERS_WITH_UNITS = new RegExp(
  `^(?:pt)?(?=.)(?:${NUMBER} ?${HOURS} ?)?(?:${NUMBER} ?${MINUTES} ?)?(?:${NUMBER} ?${SECONDS})?$`,
);

function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').toLowerCase();
}

function convertToMs(numberText: string, unit: DurationUnit): number {
  return Math.round(Number(numberText.replace(',', '.')) * UNIT_MS[unit]);
}

function sumParts(hours = '0', minutes = '0', seconds = '0'): number {
  return (
    convertToMs(hours, 'hours') + convertToMs(minutes, 'minutes') + convertToMs(seconds, 'seconds')
  );
}

/** Returns the unit that a header such as "Duration (min)" names. */
export function findHeaderUnit(header: string): DurationUnit | null {
  const text = normalizeCell(header).replaceAll('_', ' ');
  return HEADER_UNITS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

export function isPlainNumber(cell: string): boolean {
  return PLAIN_NUMBER.test(normalizeCell(cell));
}

/** Returns milliseconds, or null for other text. `defaultUnit` applies when `cell` names none. */
export function parseDuration(cell: string, defaultUnit: DurationUnit): number | null {
  const text = normalizeCell(cell);
  if (PLAIN_NUMBER.test(text)) return convertToMs(text, defaultUnit);

  const clock = CLOCK_DURATION.exec(text);
  if (clock) {
    const [, first, second, third, minuteSuffix] = clock;
    const isInMinutes = minuteSuffix || (defaultUnit === 'minutes' && !text.includes('h'));
    return isInMinutes && !third ? sumParts('0', first, second) : sumParts(first, second, third);
  }
  const parts = HOURS_WITH_MINUTES.exec(text) ?? NUMBERS_WITH_UNITS.exec(text);
  return parts && sumParts(parts[1], parts[2], parts[3]);
}
