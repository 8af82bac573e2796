import { logError } from '@/utils/logError';

import { reconcileTracker } from './reconcileTracker';
import type { ServiceContext } from './serviceContext';

/** A failing `Blocker` is the outcome `unreachable`. Only a failed settings write rejects. */
export type AccessOutcome = 'granted' | 'denied' | 'unreachable';

export async function requestBlockingAccess({
  blocker,
  settingsStore,
}: ServiceContext): Promise<AccessOutcome> {
  let isGranted: boolean;
  try {
    isGranted = await blocker.requestAuthorization();
  } catch (error) {
    logError(error);
    return 'unreachable';
  }

  if (!isGranted) {
    await settingsStore.updateSettings({ blockingAuthorized: false });
    return 'denied';
  }
  if (!settingsStore.getSettings().blockingAuthorized) {
    // Revocation invalidates every token, and an invalid one blocks nothing without an error.
    await settingsStore.updateSettings({ blockingAuthorized: true, distractionSelection: null });
  }
  return 'granted';
}

/** Opens the system picker, stores its selection and updates the shield of a live session. */
export async function pickDistractions(context: ServiceContext): Promise<AccessOutcome> {
  const { blocker, settingsStore } = context;
  // The stored flag can be stale, and without access the picker lists no apps.
  const outcome = await requestBlockingAccess(context);
  if (outcome !== 'granted') return outcome;

  const currentToken = settingsStore.getSettings().distractionSelection;
  let pickedToken: string | null;
  try {
    pickedToken = await blocker.pickSelection(currentToken);
  } catch (error) {
    logError(error);
    return 'unreachable';
  }

  if (pickedToken !== currentToken) {
    await settingsStore.updateSettings({ distractionSelection: pickedToken });
    await reconcileTracker(context);
  }
  return 'granted';
}
