import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import type { RunStartFlow } from '@/contexts/TrackerSheetsContext';
import { findLiveTracker } from '@/database/liveTracker';
import { requestAlertPermission } from '@/services/alertPermission';
import { playHaptic } from '@/utils/feedback/haptics';

import { createSwitchDialog } from './trackerDialogs';
import type { RunStopFlow } from './useStopFlow';

export function useStartFlow(runStopFlow: RunStopFlow): RunStartFlow {
  const services = useServices();
  const showDialog = useDialog();

  return async (start) => {
    const liveTracker = await services.database.read(findLiveTracker);
    if (liveTracker) {
      const choice = await showDialog(createSwitchDialog(liveTracker));
      if (choice !== 'switch' || !(await runStopFlow())) return;
    }
    await start();
    playHaptic('impact');
    // Not awaited: tracking does not depend on the answer to the system's prompt.
    void requestAlertPermission(services);
  };
}
