import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import type * as Preview from './preview/startPreview';

async function loadPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // Skia reads CanvasKit when it is imported, so the app is evaluated only now.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startPreview } = require('./preview/startPreview') as typeof Preview;
  await startPreview();
}

void loadPreview();
