import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { getCalendarDate } from '@/domain/calendarDate';

import { useForegroundListener } from './useForegroundListener';

/** Tracks the local calendar date. Components read it through `useToday`. */
export function useCurrentDate(): string {
  const [currentDate, setCurrentDate] = useState(() => getCalendarDate(Date.now()));
  useForegroundListener(() => setCurrentDate(getCalendarDate(Date.now())));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    // A check on each full minute detects midnight and also a change of the device's clock.
    function scheduleCheck(): void {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timeout = setTimeout(() => {
        setCurrentDate(getCalendarDate(Date.now()));
        scheduleCheck();
      }, delayMs);
    }
    scheduleCheck();
    return () => clearTimeout(timeout);
  }, []);

  return currentDate;
}
