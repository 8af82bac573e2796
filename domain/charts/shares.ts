import { sumNumbers } from '@/utils/collections';

/** A positive part of a total. */
export interface Share {
  label: string;
  value: number;
  /** Of the total, from 0 to 1. */
  fraction: number;
}

/** Returns each part with its fraction of their total, largest first. */
export function listShares(parts: Omit<Share, 'fraction'>[]): Share[] {
  const total = sumNumbers(parts.map((part) => part.value));
  return parts
    .map((part) => ({ ...part, fraction: part.value / total }))
    .sort((first, second) => second.value - first.value);
}

/** Returns at most `maxCount` shares, by merging the last ones. */
export function limitShares(
  shares: Share[],
  maxCount: number,
  getMergedLabel: (mergedCount: number) => string,
): Share[] {
  if (shares.length <= maxCount) return shares;
  const mergedShares = shares.slice(maxCount - 1);
  return [
    ...shares.slice(0, maxCount - 1),
    {
      label: getMergedLabel(mergedShares.length),
      value: sumNumbers(mergedShares.map((share) => share.value)),
      fraction: sumNumbers(mergedShares.map((share) => share.fraction)),
    },
  ];
}

/**
 * Returns the index of the pie slice in the direction of an offset from the centre. Slices run
 * clockwise from the top, and `offsetY` increases downwards.
 */
export function findSliceIndex(shares: Share[], offsetX: number, offsetY: number): number {
  const turnFraction = (Math.atan2(offsetX, -offsetY) / (2 * Math.PI) + 1) % 1;
  let endFraction = 0;
  for (const [index, share] of shares.entries()) {
    endFraction += share.fraction;
    if (turnFraction < endFraction) return index;
  }
  return shares.length - 1;
}
