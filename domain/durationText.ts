import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

const UNIT_MS = { hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS, milliseconds: 1 };

export type DurationUnit = keyof typeof UNIT_MS;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:m|mins?|minutes?)';
const SECONDS = '(?:s|secs?|seconds?)';

const PLAIN_NUMBER = new RegExp(`^${NUMBER}(?:e[+-]?\\d{1,2})?$`);
const CLOCK_DURATION = new RegExp(
  `^(\\d+):([0-5]\\d)(?::([0-5]\\d(?:[.,]\\d+)?))? ?(?:${HOURS}|(${MINUTES}))?$`,
);
const HOURS_WITH_MINUTES = new RegExp(`^(\\d+) ?${HOURS} ?([0-5]?\\d)$`);
const NUMBERS_WITH_UNITS = new RegExp(
  `^(?:pt)?(?=.)(?:${NUMBER} ?${HOURS} ?)?(?:${NUMBER} ?${MINUTES} ?)?(?:${NUMBER} ?${SECONDS})?$`,
);

function normalizeInput(input: string): string {
  return input.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
}

function convertToMs(numberText: string, unit: DurationUnit): number {
  return Math.round(Number(numberText.replace(',', '.')) * UNIT_MS[unit]);
}

function sumParts(hours = '0', minutes = '0', seconds = '0'): number {
  return (
    convertToMs(hours, 'hours') + convertToMs(minutes, 'minutes') + convertToMs(seconds, 'seconds')
  );
}

export function isPlainNumber(input: string): boolean {
  return PLAIN_NUMBER.test(normalizeInput(input));
}

/** Returns milliseconds, or null for other text. `defaultUnit` applies when `input` names none. */
export function parseDuration(input: string, defaultUnit: DurationUnit): number | null {
  const text = normalizeInput(input);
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
