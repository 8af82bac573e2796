import { useEffect, useState, useSyncExternalStore } from 'react';

import { openSheetIds } from '@/components/common/overlay/openSheetIds';
import { useIsModalOpen } from '@/components/navigation/useIsModalOpen';
import { useServices } from '@/contexts/ServicesContext';
import { isSessionLive } from '@/domain/deepWork';
import { findSessionToReopen } from '@/services/trackerPointer';

import { openDeepWork } from './openDeepWork';

/**
 * Returns a function that opens the summary of a session that has ended, if it has not been
 * dismissed. The summary waits until no modal or sheet is open, so that it interrupts no form.
 */
export function useSummaryRequest(): () => void {
  const services = useServices();
  const isModalOpen = useIsModalOpen();
  const [isRequested, setIsRequested] = useState(false);
  const shouldOpen = useSyncExternalStore(
    openSheetIds.subscribe,
    () => isRequested && !isModalOpen && openSheetIds.getValue().length === 0,
  );

  useEffect(() => {
    if (!shouldOpen) return;
    let isCancelled = false;
    void findSessionToReopen(services).then((session) => {
      if (isCancelled) return;
      setIsRequested(false);
      if (session && !isSessionLive(session)) openDeepWork(session.id);
    });
    return () => {
      isCancelled = true;
    };
  }, [services, shouldOpen]);

  return () => setIsRequested(true);
}
