import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToaster } from '@/components/common/overlay/AppToaster';
import { DialogProvider } from '@/components/common/overlay/DialogProvider';
import { SheetProvider } from '@/components/common/overlay/SheetProvider';
import { RootStack } from '@/components/navigation/RootStack';
import { TrackerProvider } from '@/components/tracker/TrackerProvider';
import { TrackerSheets } from '@/components/tracker/TrackerSheets';

import { AppThemeProvider } from './AppThemeProvider';
import { LaunchGate } from './LaunchGate';
import { LocaleProvider } from './LocaleProvider';

/** Overlays stack in the order of their providers: sheets, then dialogs, then toasts. */
export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppThemeProvider>
            <LocaleProvider>
              <DialogProvider>
                <LaunchGate>
                  <TrackerProvider>
                    <SheetProvider>
                      <RootStack />
                      <TrackerSheets />
                    </SheetProvider>
                  </TrackerProvider>
                </LaunchGate>
              </DialogProvider>
              <AppToaster />
            </LocaleProvider>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
