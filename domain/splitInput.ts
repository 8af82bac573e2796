import { z } from 'zod';

import { TOTAL_SHARE_BP } from '@/constants/limits';
import { sumNumbers } from '@/utils/collections';

import {
  allocateAmount,
  type ProjectShare,
  splitSharesEqually,
  ZERO_SHARE_MESSAGE,
} from './allocation';
import { type DecimalParseResult, formatHundredths, parseHundredths } from './decimalInput';
import { scaleHalfEven } from './rounding';
import { findSplitError } from './transaction';

export const splitInputSchema = z.object({
  mode: z.enum(['equal', 'percent']),
  /** The selected projects, in the order shown. `percentText` applies in percent mode only. */
  rows: z.array(z.object({ projectId: z.string(), percentText: z.string() })),
});

/** An expense's split as the form holds it, which can be incomplete. */
export type SplitInput = z.infer<typeof splitInputSchema>;

export interface ParsedSplit {
  /** One per row. A percentage that is blank or not a number counts as 0. */
  shares: ProjectShare[];
  /** Negative when the shares exceed 100 %. */
  remainingBp: number;
  error: string | null;
}

function parsePercent(percentText: string, decimalSeparator: string): DecimalParseResult {
  return parseHundredths(percentText.replace('%', '').trim() || '0', decimalSeparator);
}

export function parseSplit({ mode, rows }: SplitInput, decimalSeparator: string): ParsedSplit {
  const results: DecimalParseResult[] =
    mode === 'equal'
      ? splitSharesEqually(rows.length).map((hundredths) => ({ hundredths }))
      : rows.map((row) => parsePercent(row.percentText, decimalSeparator));
  const sharesBp = results.map((result) => ('hundredths' in result ? result.hundredths : 0));
  const shares = rows.map(({ projectId }, index) => ({ projectId, shareBp: sharesBp[index] ?? 0 }));
  const error =
    results.find((result) => 'error' in result)?.error ??
    findSplitError('expense', shares) ??
    (sharesBp.includes(0) ? ZERO_SHARE_MESSAGE : null);
  return { shares, remainingBp: TOTAL_SHARE_BP - sumNumbers(sharesBp), error };
}

/** Returns the input that shows `shares`, in equal mode when they are an equal split. */
export function createSplitInput(shares: ProjectShare[], decimalSeparator: string): SplitInput {
  const equalSharesBp = splitSharesEqually(shares.length);
  const isEqual = shares.every(({ shareBp }, index) => shareBp === equalSharesBp[index]);
  return {
    mode: isEqual ? 'equal' : 'percent',
    rows: shares.map(({ projectId, shareBp }) => ({
      projectId,
      percentText: formatHundredths(shareBp, decimalSeparator),
    })),
  };
}

/** Percent mode starts from the shares that were in effect. */
export function changeSplitMode(
  split: SplitInput,
  mode: SplitInput['mode'],
  decimalSeparator: string,
): SplitInput {
  const { shares } = parseSplit(split, decimalSeparator);
  return { ...createSplitInput(shares, decimalSeparator), mode };
}

/**
 * Selects exactly `projectIds`, in that order. A sole project takes 100 %, and an added project
 * starts with the unallocated share.
 */
export function selectSplitProjects(
  split: SplitInput,
  projectIds: string[],
  decimalSeparator: string,
): SplitInput {
  if (projectIds.length === 1) {
    return { ...split, rows: projectIds.map((projectId) => ({ projectId, percentText: '100' })) };
  }
  const { remainingBp } = parseSplit(split, decimalSeparator);
  const percentText = remainingBp > 0 ? formatHundredths(remainingBp, decimalSeparator) : '';
  const rows = projectIds.map(
    (projectId) =>
      split.rows.find((row) => row.projectId === projectId) ?? { projectId, percentText },
  );
  return { ...split, rows };
}

/** Like `allocateAmount`, but also for shares that do not total 100 % yet. */
export function previewSplitAmounts(amountMinor: number, split: ParsedSplit): number[] {
  const sharesBp = split.shares.map((share) => share.shareBp);
  if (split.remainingBp === 0) return allocateAmount(amountMinor, sharesBp);
  return sharesBp.map((shareBp) => scaleHalfEven(amountMinor, shareBp, TOTAL_SHARE_BP));
}
