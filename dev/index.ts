import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import type * as Preview from './preview/startPreview';

/** Without the parameter, a reload keeps the changes made to the scenario's data. */
function removeScenarioParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
}

async function loadPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  removeScenarioParameter();
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // Skia reads CanvasKit when it is imported, so the app is evaluated only now.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startPreview } = require('./preview/startPreview') as typeof Preview;
  await startPreview(parameters);
}

void loadPreview();
