import * as fc from 'fast-check';

import { MAX_AMOUNT_MINOR, MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { sumNumbers } from '@/utils/collections';

import { type CostedSpan, prorateEntryAfter } from './proration';
import { getEntryCostMinor, getEntryDurationMs } from './timeEntry';

const entryArbitrary = fc
  .record({
    spanMs: fc.integer({ min: 1, max: MAX_ENTRY_SPAN_MS }),
    pauseSeed: fc.nat(),
    rateSnapshotMinor: fc.nat(MAX_AMOUNT_MINOR),
  })
  .map(({ spanMs, pauseSeed, rateSnapshotMinor }) => {
    const span = { startMs: 0, endMs: spanMs, pausedMs: pauseSeed % spanMs };
    return { ...span, costMinor: getEntryCostMinor({ ...span, rateSnapshotMinor }) };
  });

const boundariesArbitrary = fc.array(fc.integer({ min: -HOUR_MS, max: 25 * HOUR_MS }));

function splitEntry(entry: CostedSpan, boundariesMs: number[]) {
  const remainders = [entry.startMs, entry.endMs, ...boundariesMs]
    .sort((first, second) => first - second)
    .map((boundaryMs) => prorateEntryAfter(entry, boundaryMs));
  return remainders.slice(1).map((remainder, index) => ({
    durationMs: remainders[index]!.durationMs - remainder.durationMs,
    costMinor: remainders[index]!.timeCostMinor - remainder.timeCostMinor,
  }));
}

test('the parts of an entry sum to its duration and cost', async () => {
  await fc.assert(
    fc.property(entryArbitrary, boundariesArbitrary, (entry, boundariesMs) => {
      const parts = splitEntry(entry, boundariesMs);

      expect(sumNumbers(parts.map((part) => part.durationMs))).toBe(getEntryDurationMs(entry));
      expect(sumNumbers(parts.map((part) => part.costMinor))).toBe(entry.costMinor);
    }),
  );
});

test('no part of an entry is negative', async () => {
  await fc.assert(
    fc.property(entryArbitrary, boundariesArbitrary, (entry, boundariesMs) => {
      const parts = splitEntry(entry, boundariesMs);

      expect(parts.filter((part) => part.durationMs < 0 || part.costMinor < 0)).toEqual([]);
    }),
  );
});

test('prorateEntryAfter divides duration and cost in proportion to the span', () => {
  const entry = { startMs: 0, endMs: 150 * MINUTE_MS, pausedMs: 0, costMinor: 12_500 };

  expect(prorateEntryAfter(entry, HOUR_MS)).toEqual({
    durationMs: 90 * MINUTE_MS,
    timeCostMinor: 7500,
  });
});

test('prorateEntryAfter spreads paused time over the span', () => {
  const entry = { startMs: 0, endMs: HOUR_MS, pausedMs: 20 * MINUTE_MS, costMinor: 4000 };

  expect(prorateEntryAfter(entry, 45 * MINUTE_MS)).toEqual({
    durationMs: 10 * MINUTE_MS,
    timeCostMinor: 1000,
  });
});
