import { useRef, useState } from 'react';

import { ValidationError } from '@/domain/validation';
import { showErrorToast } from '@/utils/feedback/toasts';
import { logError } from '@/utils/logError';

/** A write can finish between the two taps of a double tap, so the lock outlasts a fast action. */
const DOUBLE_TAP_INTERVAL_MS = 300;

const STORAGE_HINT = 'Check your free storage, then try again.';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Does nothing while a previous call is pending. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
}

/** The one handler for a failed write. `errorTitle` says what failed: "Couldn’t save the entry". */
export function reportFailure(errorTitle: string, error: unknown, errorHint = STORAGE_HINT): void {
  if (error instanceof ValidationError) {
    showErrorToast(errorTitle, error.message);
    return;
  }
  logError(error);
  showErrorToast(errorTitle, errorHint);
}

/** Wraps a user's write: a repeated tap has one effect, and a failure shows the error toast. */
export function useAction<Arguments extends unknown[]>(
  errorTitle: string,
  action: (...actionArguments: Arguments) => Promise<unknown>,
  errorHint = STORAGE_HINT,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);
  const lastSuccessStartMsRef = useRef(0);

  async function run(...actionArguments: Arguments): Promise<void> {
    const startMs = Date.now();
    const isDoubleTap = Math.abs(startMs - lastSuccessStartMsRef.current) < DOUBLE_TAP_INTERVAL_MS;
    if (isRunningRef.current || isDoubleTap) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
      lastSuccessStartMsRef.current = startMs;
    } catch (error) {
      reportFailure(errorTitle, error, errorHint);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
