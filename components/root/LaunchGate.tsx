import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { openStorage } from '@/services/openStorage';
import type { ServiceContext } from '@/services/serviceContext';
import { logError } from '@/utils/logError';

import { StorageErrorScreen } from './StorageErrorScreen';
import { useAppFonts } from './useAppFonts';

type StorageState = { status: 'opening' | 'open' } | { status: 'failed'; error: unknown };

async function tryOpenStorage(services: ServiceContext): Promise<StorageState> {
  try {
    await openStorage(services);
    return { status: 'open' };
  } catch (error) {
    logError(error);
    return { status: 'failed', error };
  }
}

/** Keeps the splash screen until the fonts have loaded and the storage has opened or failed. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const areFontsSettled = useAppFonts();
  const [storage, setStorage] = useState<StorageState>({ status: 'opening' });
  const isLaunching = !areFontsSettled || storage.status === 'opening';

  useEffect(() => {
    void tryOpenStorage(services).then(setStorage);
  }, [services]);

  useEffect(() => {
    if (!isLaunching) SplashScreen.hide();
  }, [isLaunching]);

  async function reopenStorage(): Promise<boolean> {
    const nextStorage = await tryOpenStorage(services);
    setStorage(nextStorage);
    return nextStorage.status === 'open';
  }

  if (isLaunching) return null;
  if (storage.status === 'failed') {
    return <StorageErrorScreen error={storage.error} onRetry={reopenStorage} />;
  }
  return children;
}
