import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { findLastExportMs } from '@/services/exportBackup';
import { logError } from '@/utils/logError';

/**
 * Returns the instant of the last export: null for none, undefined until it has been read. It is
 * read again when `isExporting` becomes false and when the screen regains focus.
 */
export function useLastExportMs(isExporting: boolean): number | null | undefined {
  const services = useServices();
  const shouldLoad = useIsFocused() && !isExporting;
  const [lastExportMs, setLastExportMs] = useState<number | null>();

  useEffect(() => {
    if (shouldLoad) findLastExportMs(services).then(setLastExportMs, logError);
  }, [services, shouldLoad]);

  return lastExportMs;
}
