import type { Blocker } from '@/types/blocker';

export const PREVIEW_SELECTION_TOKEN = 'preview-selection';

/** Logs each call. `mode` is the `blocker` URL parameter: granted, denied, failing or unsupported. */
export function createPreviewBlocker(mode: string | null): Blocker {
  async function logCall<Result>(description: string, result: Result): Promise<Result> {
    console.info(`Blocker: ${description}`);
    if (mode === 'failing') throw new Error('Injected failure: blocker=failing');
    return result;
  }

  return {
    isSupported: mode !== 'unsupported',
    requestAuthorization: () => logCall('requestAuthorization', mode !== 'denied'),
    pickSelection: () => logCall('pickSelection', PREVIEW_SELECTION_TOKEN),
    apply: () => logCall('apply', undefined),
    clear: () => logCall('clear', undefined),
    scheduleEnd: (atMs) => logCall(`scheduleEnd ${new Date(atMs).toISOString()}`, undefined),
  };
}
