import { Platform } from 'react-native';

import { type BlockerModule, findBlockerModule } from '@/modules/blocker';
import type { Blocker } from '@/types/blocker';

function requireBlockerModule(): BlockerModule {
  const blockerModule = findBlockerModule();
  if (!blockerModule) throw new Error(`Native module "Blocker" is not linked on ${Platform.OS}`);
  return blockerModule;
}

/** An iOS build without the native module counts as supported, and its calls reject. */
export const blocker: Blocker = {
  isSupported: Platform.OS === 'ios',
  requestAuthorization: async () => requireBlockerModule().requestAuthorization(),
  pickSelection: async (currentToken) => requireBlockerModule().pickSelection(currentToken),
  scheduleEnd: async (atMs) => requireBlockerModule().scheduleEnd(atMs),
  apply: async (token) => requireBlockerModule().apply(token),
  async clear() {
    // Every end path clears, also on a platform that never has a shield.
    if (blocker.isSupported) await requireBlockerModule().clear();
  },
};
