import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/domain/settings';

export function useSettings(): Settings {
  const { settingsStore } = useServices();
  return useSyncExternalStore(settingsStore.subscribe, settingsStore.getSettings);
}
