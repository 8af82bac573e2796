import type { ProgressListener } from '../batchRunner';

/** Returns the listener for a step that covers `startFraction` to `endFraction` of a task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
