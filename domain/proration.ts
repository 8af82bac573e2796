import { scaleHalfEven } from './rounding';
import { type EntrySpan, getEntryDurationMs } from './timeEntry';
import type { TimeTotals } from './totals';

export interface CostedSpan extends EntrySpan {
  costMinor: number;
}

/**
 * Returns the part of an entry's duration and cost that falls after `instantMs`. Paused time is
 * spread evenly over the span. The part between two instants is the difference of two results,
 * so the parts of an entry always sum exactly to its duration and cost.
 */
export function prorateEntryAfter(entry: CostedSpan, instantMs: number): TimeTotals {
  const spanMs = entry.endMs - entry.startMs;
  const elapsedMs = Math.min(Math.max(instantMs - entry.startMs, 0), spanMs);
  const durationMs = getEntryDurationMs(entry);
  return {
    durationMs: durationMs - scaleHalfEven(durationMs, elapsedMs, spanMs),
    timeCostMinor: entry.costMinor - scaleHalfEven(entry.costMinor, elapsedMs, spanMs),
  };
}
