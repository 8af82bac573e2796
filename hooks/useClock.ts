import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/constants/time';

function getLastTickMs(originMs: number, intervalMs: number): number {
  return originMs + Math.floor((Date.now() - originMs) / intervalMs) * intervalMs;
}

// One long timeout would miss a change of the device's clock and time spent suspended.
function subscribeToSeconds(originMs: number, listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    const delayMs = getLastTickMs(originMs, SECOND_MS) + SECOND_MS - Date.now();
    timeout = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  scheduleTick();
  return () => clearTimeout(timeout);
}

/**
 * Returns the current instant, rounded down to whole intervals from `originMs`. The caller
 * re-renders once per interval, so it should be a leaf component.
 */
export function useClock(originMs: number, intervalMs = SECOND_MS): number {
  return useSyncExternalStore(
    (listener) => subscribeToSeconds(originMs, listener),
    () => getLastTickMs(originMs, intervalMs),
  );
}

/** Returns true from `deadlineMs` on. The caller re-renders only when the result changes. */
export function useIsPastDeadline(deadlineMs: number): boolean {
  return useSyncExternalStore(
    (listener) => subscribeToSeconds(deadlineMs, listener),
    () => Date.now() >= deadlineMs,
  );
}
