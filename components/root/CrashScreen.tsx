import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ScrollScreen } from '@/components/common/Screen';

import { AppThemeProvider } from './AppThemeProvider';

/** Replaces the root layout after a rendering error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <AppThemeProvider>
      <ScrollScreen>
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title="Something went wrong"
          message="Everything you saved is safe, and a running timer keeps counting."
          action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
        />
      </ScrollScreen>
    </AppThemeProvider>
  );
}
