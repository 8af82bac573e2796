import type { Settings } from './settings';

export type DistractionStatus = 'unsupported' | 'notRequested' | 'denied' | 'empty' | 'selected';

export function getDistractionStatus(
  { blockingAuthorized, distractionSelection }: Settings,
  isSupported: boolean,
): DistractionStatus {
  if (!isSupported) return 'unsupported';
  const hasSelection = distractionSelection !== null;
  // Making a selection requires access, so a selection without access means it was revoked.
  if (!blockingAuthorized) return hasSelection ? 'denied' : 'notRequested';
  return hasSelection ? 'selected' : 'empty';
}
