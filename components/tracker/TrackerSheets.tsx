import type { ReactNode } from 'react';

import { useTrackerSheets } from '@/contexts/TrackerSheetsContext';

import { StopAtSheet } from './StopAtSheet';
import { TimerSheet } from './TimerSheet';
import { TrackerSetupSheet } from './TrackerSetupSheet';

/** Separate from `TrackerProvider`, because a sheet must be inside the bottom sheet provider. */
export function TrackerSheets(): ReactNode {
  const { setupRequest, timerRequest, stopAtRequest, runStartFlow } = useTrackerSheets();
  return (
    <>
      {setupRequest && (
        <TrackerSetupSheet
          key={`setup-${setupRequest.id}`}
          request={setupRequest}
          runStartFlow={runStartFlow}
        />
      )}
      {timerRequest && <TimerSheet key={`timer-${timerRequest.id}`} request={timerRequest} />}
      {stopAtRequest && <StopAtSheet key={`stopAt-${stopAtRequest.id}`} request={stopAtRequest} />}
    </>
  );
}
