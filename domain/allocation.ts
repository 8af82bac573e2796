import { z } from 'zod';

import { TOTAL_SHARE_BP } from '@/constants/limits';
import { sumNumbers } from '@/utils/collections';

import { scaleHalfEven } from './rounding';

export const SHARE_TOTAL_MESSAGE = 'Shares must total 100 %';
export const ZERO_SHARE_MESSAGE = 'Give each project a share above 0 %';

export const projectShareSchema = z.object({
  projectId: z.uuid(),
  shareBp: z.int().min(1, ZERO_SHARE_MESSAGE).max(TOTAL_SHARE_BP, SHARE_TOTAL_MESSAGE),
});

export type ProjectShare = z.infer<typeof projectShareSchema>;

/** Converts weights to basis points: each is rounded down and the first takes the remainder. */
function convertWeightsToShares(weights: number[]): number[] {
  const totalWeight = sumNumbers(weights);
  const sharesBp = weights.map((weight) => Math.floor((weight * TOTAL_SHARE_BP) / totalWeight));
  const remainderBp = TOTAL_SHARE_BP - sumNumbers(sharesBp);
  return sharesBp.map((shareBp, index) => (index === 0 ? shareBp + remainderBp : shareBp));
}

export function splitSharesEqually(projectCount: number): number[] {
  return convertWeightsToShares(Array.from({ length: projectCount }, () => 1));
}

/** Removes a project's share and scales the others to 100 %. Returns [] when none remains. */
export function removeProjectShare<Share extends ProjectShare>(
  shares: Share[],
  projectId: string,
): Share[] {
  const remainingShares = shares.filter((share) => share.projectId !== projectId);
  const sharesBp = convertWeightsToShares(remainingShares.map((share) => share.shareBp));
  return remainingShares.map((share, index) => ({ ...share, shareBp: sharesBp[index] ?? 0 }));
}

/**
 * Returns each share's amount, rounded half-even and then corrected to sum to `amountMinor`.
 * A positive remainder goes to amounts that were rounded down, from the first. A negative
 * remainder comes off amounts that were rounded up, from the last. `sharesBp` must total 10000.
 */
export function allocateAmount(amountMinor: number, sharesBp: number[]): number[] {
  const parts = sharesBp.map((shareBp) => {
    const partMinor = scaleHalfEven(amountMinor, shareBp, TOTAL_SHARE_BP);
    const roundingSign = Math.sign(partMinor * TOTAL_SHARE_BP - amountMinor * shareBp);
    return { partMinor, roundingSign };
  });
  const remainderMinor = amountMinor - sumNumbers(parts.map((part) => part.partMinor));
  const candidates =
    remainderMinor > 0
      ? parts.filter((part) => part.roundingSign < 0)
      : parts.filter((part) => part.roundingSign > 0).reverse();
  for (const part of candidates.slice(0, Math.abs(remainderMinor))) {
    part.partMinor += Math.sign(remainderMinor);
  }
  return parts.map((part) => part.partMinor);
}
