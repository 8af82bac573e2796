import * as fc from 'fast-check';

import { createValueAxis, getAxisFraction } from './valueAxis';

test.each([
  ['gains and losses', [-190_000, 260_000], [-200_000, 0, 200_000]],
  ['only losses', [-30_000, -12_000], [-30_000, -20_000, -10_000, 0]],
  ['one small loss', [-500, 600_000], [0, 200_000, 400_000, 600_000]],
  ['one minor unit', [1], [0, 1]],
  ['only zeros', [0, 0], [0, 5000, 10_000]],
])('createValueAxis selects round ticks for %s', (_, valuesMinor, expectedTicksMinor) => {
  expect(createValueAxis(valuesMinor).ticksMinor).toEqual(expectedTicksMinor);
});

const valuesArbitrary = fc.array(fc.integer({ min: -1e14, max: 1e14 }), { minLength: 1 });

test('every value and every tick lies on the axis', async () => {
  await fc.assert(
    fc.property(valuesArbitrary, (valuesMinor) => {
      const axis = createValueAxis(valuesMinor);
      const fractions = [...valuesMinor, ...axis.ticksMinor].map((value) =>
        getAxisFraction(axis, value),
      );

      expect(fractions.filter((fraction) => !(fraction >= 0 && fraction <= 1))).toEqual([]);
    }),
  );
});

test('an axis has two to six ticks, one of which is zero', async () => {
  await fc.assert(
    fc.property(valuesArbitrary, (valuesMinor) => {
      const { ticksMinor } = createValueAxis(valuesMinor);

      expect([2, 3, 4, 5, 6]).toContain(ticksMinor.length);
      expect(ticksMinor).toContain(0);
    }),
  );
});
