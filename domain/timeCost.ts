import { HOUR_MS } from '@/constants/time';

import { scaleHalfEven } from './rounding';

/** Returns the cost in minor units, rounded half-even. */
export function calculateTimeCost(durationMs: number, hourlyRateMinor: number): number {
  return scaleHalfEven(hourlyRateMinor, durationMs, HOUR_MS);
}
