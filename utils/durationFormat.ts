import { MINUTE_MS, SECOND_MS } from '@/constants/time';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1h 05m", "45m", or "30s" under a minute. Rounds to the nearest minute. */
export function formatDuration(durationMs: number): string {
  if (durationMs > 0 && durationMs < MINUTE_MS) {
    return `${Math.max(1, Math.floor(durationMs / SECOND_MS))}s`;
  }
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  return hours === 0 ? `${totalMinutes}m` : `${hours}h ${padTwoDigits(totalMinutes % 60)}m`;
}

/** Like `formatDuration`, without zero minutes: "40h". */
export function formatShortDuration(durationMs: number): string {
  return formatDuration(durationMs).replace(' 00m', '');
}

/** Formats sums, whose hours can need digit grouping: "12,345h 30m". */
export interface DurationFormatter {
  formatTotalDuration: (durationMs: number) => string;
  formatShortTotalDuration: (durationMs: number) => string;
}

export function createDurationFormatter(
  formatNumber: (value: number) => string,
): DurationFormatter {
  const groupHours = (text: string): string =>
    text.replace(/^\d{4,}/, (hours) => formatNumber(Number(hours)));
  return {
    formatTotalDuration: (durationMs) => groupHours(formatDuration(durationMs)),
    formatShortTotalDuration: (durationMs) => groupHours(formatShortDuration(durationMs)),
  };
}

/** A running clock: "0:42:18". A negative duration shows as zero. */
export function formatClock(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${padTwoDigits(totalSeconds % 60)}`;
}

/** A countdown: "32:08", or "1:30:00" from one hour. Rounds up, so "0:00" means that it is over. */
export function formatCountdown(remainingMs: number): string {
  return formatClock(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS).replace(/^0:0?/, '');
}
