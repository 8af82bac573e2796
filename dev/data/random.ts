import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  nextFraction(): number;
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  nextUuid(): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator: the same `seed` gives the same data. */
export function createRandom(seed: number): Random {
  let state = ((Math.abs(seed) * 7919) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextUuid: () =>
      createUuid({ random: Uint8Array.from({ length: 16 }, () => nextInteger(0, 255)) }),
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
