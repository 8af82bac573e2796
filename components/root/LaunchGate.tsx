import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { openStorage } from '@/services/openStorage';
import { logError } from '@/utils/logError';

import { StorageErrorScreen } from './StorageErrorScreen';
import { useAppFonts } from './useAppFonts';

type StorageState = { status: 'opening' | 'open' } | { status: 'failed'; error: unknown };

/** Keeps the splash screen until the fonts have loaded and the storage has opened or failed. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const areFontsSettled = useAppFonts();
  const [storage, setStorage] = useState<StorageState>({ status: 'opening' });
  const isLaunching = !areFontsSettled || storage.status === 'opening';

  useEffect(() => {
    if (storage.status !== 'opening') return;
    openStorage(services).then(
      () => setStorage({ status: 'open' }),
      (error: unknown) => {
        logError(error);
        setStorage({ status: 'failed', error });
      },
    );
  }, [services, storage.status]);

  useEffect(() => {
    if (!isLaunching) SplashScreen.hide();
  }, [isLaunching]);

  if (isLaunching) return null;
  if (storage.status === 'failed') {
    return (
      <StorageErrorScreen error={storage.error} onRetry={() => setStorage({ status: 'opening' })} />
    );
  }
  return children;
}
