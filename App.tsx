import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { DependenciesProvider } from '@/components/root/DependenciesProvider';
import type { Dependencies } from '@/types/dependencies';
import { logError } from '@/utils/logError';

const routes = require.context('./app', true, /\.tsx$/);

SplashScreen.preventAutoHideAsync().catch(logError);

export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <DependenciesProvider dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </DependenciesProvider>
  );
}
