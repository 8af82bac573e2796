import { indexById } from '@/utils/collections';

import type { ProjectResult } from '../insights';
import { calculateAmountToBreakEven, calculateProfit, calculateRoiPercent } from '../profit';
import { ZERO_TOTALS } from '../totals';

/** A bar is truncated at this multiple of the median ROI magnitude, or of 100 % if that is more. */
const OUTLIER_FACTOR = 4;
const FULL_ROI_PERCENT = 100;

export interface RankedProject extends ProjectResult {
  roiPercent: number | null;
  /** Over all time, whatever the range. */
  breakEvenMinor: number;
}

export interface RoiScale {
  minPercent: number;
  maxPercent: number;
}

function compareByRoi(first: RankedProject, second: RankedProject): number {
  return (
    Number(first.roiPercent === null) - Number(second.roiPercent === null) ||
    (second.roiPercent ?? 0) - (first.roiPercent ?? 0) ||
    calculateProfit(second) - calculateProfit(first)
  );
}

/** Sorts by ROI and then by profit, highest first. Projects without an ROI come last. */
export function rankProjects(
  rangeResults: ProjectResult[],
  allTimeResults: ProjectResult[],
): RankedProject[] {
  const allTimeResultsById = indexById(allTimeResults);
  return rangeResults
    .map((result) => ({
      ...result,
      roiPercent: calculateRoiPercent(result),
      breakEvenMinor: calculateAmountToBreakEven(allTimeResultsById.get(result.id) ?? ZERO_TOTALS),
    }))
    .sort(compareByRoi);
}

/** Returns a scale that contains zero and every ROI, except outliers that would flatten the rest. */
export function createRoiScale(projects: Pick<RankedProject, 'roiPercent'>[]): RoiScale {
  const percents = projects.flatMap(({ roiPercent }) => (roiPercent ? [roiPercent] : []));
  const magnitudes = percents.map(Math.abs).sort((first, second) => first - second);
  const medianPercent = magnitudes[Math.floor((magnitudes.length - 1) / 2)];
  if (medianPercent === undefined) return { minPercent: 0, maxPercent: FULL_ROI_PERCENT };
  const limitPercent = OUTLIER_FACTOR * Math.max(medianPercent, FULL_ROI_PERCENT);
  return {
    minPercent: Math.min(0, ...percents),
    maxPercent: Math.min(limitPercent, Math.max(0, ...percents)),
  };
}
