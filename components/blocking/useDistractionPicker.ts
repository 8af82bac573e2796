import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { getDistractionStatus } from '@/domain/distractionStatus';
import type { Settings } from '@/domain/settings';
import { type Action, useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import {
  type AccessOutcome,
  pickDistractions,
  requestBlockingAccess,
} from '@/services/distractions';

import { DISTRACTION_CONTENT, type DistractionsScreenState } from './distractionContent';

export interface DistractionPicker {
  state: DistractionsScreenState;
  /** Requests access if it is missing, and otherwise opens the system picker. */
  primaryAction: Action<[]>;
}

export function useDistractionPicker(): DistractionPicker {
  const services = useServices();
  const currentSettings = useSettings();
  const [lastOutcome, setLastOutcome] = useState<AccessOutcome | null>(null);

  function getState(settings: Settings, outcome: AccessOutcome | null): DistractionsScreenState {
    if (outcome === 'denied' || outcome === 'unreachable') return outcome;
    return getDistractionStatus(settings, services.blocker.isSupported);
  }

  const primaryAction = useAction('Couldn’t save your distractions', async () => {
    // The picker needs its own tap: iOS cannot present it while the access prompt is closing.
    const runStep = currentSettings.blockingAuthorized ? pickDistractions : requestBlockingAccess;
    const outcome = await runStep(services);
    setLastOutcome(outcome);
    const { title } = DISTRACTION_CONTENT[getState(services.settingsStore.getSettings(), outcome)];
    AccessibilityInfo.announceForAccessibility(title);
  });

  return { state: getState(currentSettings, lastOutcome), primaryAction };
}
