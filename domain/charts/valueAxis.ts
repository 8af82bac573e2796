const MAX_INTERVAL_COUNT = 4;
/** The top of an axis whose values are all zero: 100 major units. */
const EMPTY_AXIS_MAX_MINOR = 10_000;

export interface ValueAxis {
  minMinor: number;
  maxMinor: number;
  /** Ascending. One of them is 0. */
  ticksMinor: number[];
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that is at least `minStep`. */
export function selectTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minStep)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Returns an axis with round ticks that contains zero and every value. */
export function createValueAxis(valuesMinor: number[]): ValueAxis {
  const isEmpty = valuesMinor.every((valueMinor) => valueMinor === 0);
  const lowestMinor = Math.min(0, ...valuesMinor);
  const highestMinor = isEmpty ? EMPTY_AXIS_MAX_MINOR : Math.max(0, ...valuesMinor);
  const stepMinor = selectTickStep((highestMinor - lowestMinor) / MAX_INTERVAL_COUNT);
  // Rounding to the nearest tick, not outwards, keeps a small loss from adding an empty interval.
  const negativeTickCount = Math.round(-lowestMinor / stepMinor);
  const positiveTickCount = Math.round(highestMinor / stepMinor);
  const ticksMinor = Array.from(
    { length: negativeTickCount + positiveTickCount + 1 },
    (_, index) => (index - negativeTickCount) * stepMinor,
  );
  return {
    minMinor: Math.min(lowestMinor, ...ticksMinor),
    maxMinor: Math.max(highestMinor, ...ticksMinor),
    ticksMinor,
  };
}

/** Returns 0 for the bottom of the axis and 1 for its top. */
export function getAxisFraction({ minMinor, maxMinor }: ValueAxis, valueMinor: number): number {
  return (valueMinor - minMinor) / (maxMinor - minMinor);
}
