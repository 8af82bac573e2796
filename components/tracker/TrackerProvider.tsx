import { type ReactNode, useState } from 'react';

import { openDeepWork } from '@/components/deepWork/openDeepWork';
import { useSummaryRequest } from '@/components/deepWork/useSummaryRequest';
import { useServices } from '@/contexts/ServicesContext';
import {
  LiveTrackerContext,
  type StartTimerOptions,
  type TrackerActions,
  TrackerActionsContext,
} from '@/contexts/TrackerContext';
import { TrackerSheetsContext } from '@/contexts/TrackerSheetsContext';
import { findLiveTracker } from '@/database/liveTracker';
import { loadTrackerChoices } from '@/database/trackerChoices';
import type { LiveTimer, LiveTracker, TrackerSetup } from '@/domain/liveTracker';
import { useAction } from '@/hooks/useAction';
import { startTimer } from '@/services/timer';
import { logError } from '@/utils/logError';

import { LiveTrackerLoader } from './LiveTrackerLoader';
import { TrackerMonitor } from './TrackerMonitor';
import { useSheetRequest } from './useSheetRequest';
import { useStartFlow } from './useStartFlow';
import { useStopFlow } from './useStopFlow';

/** Provides the live tracker and its actions. `TrackerSheets` renders the sheets that they open. */
export function TrackerProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [liveTracker, setLiveTracker] = useState<LiveTracker | null>(null);
  const [setupRequest, showSetupSheet] = useSheetRequest<Partial<TrackerSetup>>();
  const [timerRequest, showTimerSheet] = useSheetRequest<LiveTimer>();
  const [stopAtRequest, showStopAtSheet] = useSheetRequest<LiveTimer>();
  const runStopFlow = useStopFlow(showTimerSheet, showStopAtSheet);
  const runStartFlow = useStartFlow(runStopFlow);
  const requestSummary = useSummaryRequest();

  async function quickStartTimer(options: StartTimerOptions): Promise<void> {
    const { projectId, note = '' } = options;
    const { projects, activities } = await services.database.read((reader) =>
      loadTrackerChoices(reader, projectId),
    );
    const requestedId =
      options.activityId ?? projects.find(({ id }) => id === projectId)?.lastActivityId;
    const activityId = activities.find(({ id, archived }) => id === requestedId && !archived)?.id;
    if (activityId) await runStartFlow(() => startTimer(services, { projectId, activityId, note }));
    else void showSetupSheet({ mode: 'timer', projectId, note });
  }

  const { run: runStartAction } = useAction('Couldn’t start the timer', quickStartTimer);
  const { run: runStopAction, isPending: isStopping } = useAction(
    'Couldn’t save your time',
    runStopFlow,
  );

  const actions: TrackerActions = {
    startTimer: runStartAction,
    stopTracker: async () => {
      await runStopAction();
      requestSummary();
      return (await services.database.read(findLiveTracker).catch(logError)) === null;
    },
    openTrackerSheet: (options) => void showSetupSheet(options),
    openLiveTracker: (tracker) => {
      if (tracker.kind === 'timer') void showTimerSheet(tracker);
      else openDeepWork(tracker.session.id);
    },
  };

  return (
    <LiveTrackerContext value={liveTracker}>
      <LiveTrackerLoader onLoad={setLiveTracker} />
      <TrackerActionsContext value={actions}>
        <TrackerSheetsContext value={{ setupRequest, timerRequest, stopAtRequest, runStartFlow }}>
          {children}
        </TrackerSheetsContext>
        <TrackerMonitor
          isReminderSuspended={timerRequest?.isOpen === true || isStopping}
          showStopAtSheet={showStopAtSheet}
          requestSummary={requestSummary}
        />
      </TrackerActionsContext>
    </LiveTrackerContext>
  );
}
