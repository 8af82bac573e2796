import * as fc from 'fast-check';

import { HOUR_MS } from '@/constants/time';

import { findSpanError, getEntryDurationMs } from './timeEntry';
import { splitIntoEntrySpans } from './timer';

test('splitIntoEntrySpans returns valid spans that sum to the duration', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 * HOUR_MS }), (durationMs) => {
      const spans = splitIntoEntrySpans(Date.now(), Date.now() + durationMs);

      expect(spans.filter(findSpanError)).toEqual([]);
      expect(spans.reduce((sumMs, span) => sumMs + getEntryDurationMs(span), 0)).toBe(durationMs);
    }),
  );
});

test('splitIntoEntrySpans adds no empty span for a multiple of 24 hours', () => {
  expect(splitIntoEntrySpans(0, 48 * HOUR_MS)).toHaveLength(2);
});
