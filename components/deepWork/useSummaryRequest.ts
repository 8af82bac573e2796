import { useEffect, useState } from 'react';

import { useIsModalOpen } from '@/components/navigation/useIsModalOpen';
import { useServices } from '@/contexts/ServicesContext';
import { isSessionLive } from '@/domain/deepWork';
import { findSessionToReopen } from '@/services/trackerPointer';

import { openDeepWork } from './openDeepWork';

/**
 * Returns a function that opens the summary of a session that has ended, if it has not been
 * dismissed. The summary waits until no modal is open, so that it does not interrupt a form.
 */
export function useSummaryRequest(): () => void {
  const services = useServices();
  const isModalOpen = useIsModalOpen();
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested || isModalOpen) return;
    void findSessionToReopen(services).then((session) => {
      setIsRequested(false);
      if (session && !isSessionLive(session)) openDeepWork(session.id);
    });
  }, [services, isRequested, isModalOpen]);

  return () => setIsRequested(true);
}
