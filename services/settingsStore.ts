import {
  createDefaultSettings,
  parseStoredSettings,
  type Settings,
  settingsSchema,
} from '@/domain/settings';
import { validateInput } from '@/domain/validation';
import type { ServiceDependencies } from '@/types/dependencies';
import { createObservable } from '@/utils/observable';
import { createTaskQueue } from '@/utils/taskQueue';

const SETTINGS_KEY = 'settings';

export interface SettingsStore {
  /** Reads and validates the stored settings. With none stored, stores the device's defaults. */
  loadSettings(): Promise<void>;
  /** Validates and stores `changes`. On failure it rejects and the settings are unchanged. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  getSettings: () => Settings;
  subscribe: (listener: () => void) => () => void;
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createSettingsStore({
  keyValueStore,
  getDeviceLocale,
}: ServiceDependencies): SettingsStore {
  const queue = createTaskQueue();
  const settings = createObservable(createDefaultSettings(getDeviceLocale()));

  async function loadSettings(): Promise<void> {
    const defaults = createDefaultSettings(getDeviceLocale());
    const storedText = await keyValueStore.getItem(SETTINGS_KEY);
    if (storedText !== null) {
      settings.setValue(parseStoredSettings(parseJsonOrNull(storedText), defaults));
      return;
    }
    settings.setValue(defaults);
    // Stored defaults keep a later change of region from relabelling the currency. A failed
    // write must not prevent the launch, and the next launch repeats it.
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(defaults)).catch(() => undefined);
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const nextSettings = validateInput(settingsSchema, { ...settings.getValue(), ...changes });
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
    settings.setValue(nextSettings);
  }

  return {
    loadSettings: () => queue.enqueue(loadSettings),
    updateSettings: (changes) => queue.enqueue(() => updateSettings(changes)),
    getSettings: settings.getValue,
    subscribe: settings.subscribe,
  };
}
