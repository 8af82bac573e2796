import { getDeviceLocale } from '@/adapters/deviceLocale';
import { sqliteDriver } from '@/adapters/sqliteDriver';
import { App } from '@/App';
import type { Dependencies } from '@/types/dependencies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { applyBrowserPatches } from './browserPatches';
import { prepareStorage } from './prepareStorage';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFileTransfer } from './standIns/browserFileTransfer';
import { createPreviewBlocker } from './standIns/previewBlocker';
import { previewNotifier } from './standIns/previewNotifier';
import { injectStorageFault } from './storageFaults';
import { applyFontScale } from './textScaling';

/** Renders the app with stand-ins. docs/development.md lists the URL parameters. */
export async function startPreview(parameters: URLSearchParams): Promise<void> {
  const scenario = parameters.get('scenario');
  const blockerMode = parameters.get('blocker');
  const storageMode = parameters.get('storage');
  const fontScale = parameters.get('fontScale');

  const dependencies: Dependencies = {
    databaseDriver: sqliteDriver,
    keyValueStore: AsyncStorage,
    blocker: createPreviewBlocker(blockerMode),
    notifier: previewNotifier,
    fileTransfer: browserFileTransfer,
    // On the web, expo-localization reports the first weekday in another numbering.
    getDeviceLocale: () => ({ ...getDeviceLocale(), weekStart: 1 }),
    DatePicker: BrowserDatePicker,
  };

  applyBrowserPatches();
  if (fontScale !== null) applyFontScale(Number(fontScale));
  await prepareStorage(dependencies, { scenario, blockerMode });

  const databaseDriver = injectStorageFault(sqliteDriver, storageMode);
  const appDependencies = { ...dependencies, databaseDriver };
  registerRootComponent(() => <App dependencies={appDependencies} />);
}
