import { useEffect, useState } from 'react';

export const DOUBLE_TAP_LOCK_MS = 400;

/** True briefly after mounting, while a touch can be the second tap on the previous control. */
export function useDoubleTapLock(): boolean {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLocked(false), DOUBLE_TAP_LOCK_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isLocked;
}
