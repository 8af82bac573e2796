import { getAxisFraction, type ValueAxis } from '@/domain/charts/valueAxis';
import type { Size } from '@/hooks/useMeasuredSize';

/** Space above and below the axis, for the stroke of a line at either end of it. */
export const PLOT_INSET = 6;

/** The plot of a time series, in which every bucket has the same width. */
export interface Plot extends Size {
  axis: ValueAxis;
  bucketCount: number;
}

export function getBucketWidth(plot: Plot): number {
  return plot.width / plot.bucketCount;
}

export function getBucketCenterX(plot: Plot, bucketIndex: number): number {
  return (bucketIndex + 0.5) * getBucketWidth(plot);
}

/** Returns the bucket nearest to `x`, which may be outside the plot. */
export function findBucketIndex(plot: Plot, x: number): number {
  return Math.min(plot.bucketCount - 1, Math.max(0, Math.floor(x / getBucketWidth(plot))));
}

export function getValueY(plot: Plot, valueMinor: number): number {
  const axisHeight = plot.height - 2 * PLOT_INSET;
  return PLOT_INSET + (1 - getAxisFraction(plot.axis, valueMinor)) * axisHeight;
}
