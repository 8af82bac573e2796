import { insertRecords } from '@/database/records';
import type { Records } from '@/domain/records';
import { openStorage } from '@/services/openStorage';
import { createServiceContext } from '@/services/serviceContext';
import type { Dependencies } from '@/types/dependencies';

import { createExtremeRecords } from '../data/extremeRecords';
import { createSampleRecords, SAMPLE_RATE_MINOR } from '../data/sampleRecords';
import { createSyntheticRecords } from '../data/syntheticRecords';
import { PREVIEW_SELECTION_TOKEN } from './standIns/previewBlocker';

const SCENARIOS: Record<string, (nowMs: number) => Records> = {
  sample: createSampleRecords,
  extreme: createExtremeRecords,
  typical: (nowMs) => createSyntheticRecords('typical', 1, nowMs),
  large: (nowMs) => createSyntheticRecords('large', 1, nowMs),
};

interface StorageOptions {
  scenario: string | null;
  blockerMode: string | null;
}

/** Replaces the stored data with a scenario's, and saves a selection for a blocker mode. */
export async function prepareStorage(
  dependencies: Dependencies,
  { scenario, blockerMode }: StorageOptions,
): Promise<void> {
  if (scenario === null && blockerMode === null) return;
  const context = createServiceContext(dependencies);
  const { database, keyValueStore, settingsStore } = context;
  await openStorage(context);

  if (scenario !== null) {
    const createRecords = SCENARIOS[scenario];
    if (!createRecords) {
      throw new Error(`scenario "${scenario}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
    }
    await database.recreate();
    await database.write((writer) => insertRecords(writer, createRecords(Date.now())));
    await keyValueStore.clear();
    await settingsStore.loadSettings();
    await settingsStore.updateSettings({ defaultHourlyRateMinor: SAMPLE_RATE_MINOR });
  }
  if (blockerMode !== null) {
    await settingsStore.updateSettings({
      distractionSelection: PREVIEW_SELECTION_TOKEN,
      blockingAuthorized: true,
    });
  }
  await database.close();
}
