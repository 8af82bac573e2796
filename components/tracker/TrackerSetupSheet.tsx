import { router, usePathname } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Sheet } from '@/components/common/overlay/Sheet';
import { QueryView } from '@/components/common/QueryView';
import { openDeepWork } from '@/components/deepWork/openDeepWork';
import { useServices } from '@/contexts/ServicesContext';
import type { RunStartFlow, SheetRequest } from '@/contexts/TrackerSheetsContext';
import { loadTrackerChoices, type TrackerChoices } from '@/database/trackerChoices';
import type { TrackerSetup } from '@/domain/liveTracker';
import { useQuery } from '@/hooks/useQuery';
import { startSession } from '@/services/deepWork';
import { startTimer } from '@/services/timer';

import { TrackerSetupForm } from './TrackerSetupForm';

type SetupContentProps = Omit<ComponentProps<typeof TrackerSetupForm>, keyof TrackerChoices>;

interface TrackerSetupSheetProps {
  request: SheetRequest<Partial<TrackerSetup>>;
  runStartFlow: RunStartFlow;
}

function SetupContent(props: SetupContentProps): ReactNode {
  const query = useQuery(loadTrackerChoices, props.initialSetup.projectId ?? null);
  return (
    <QueryView query={query} skeletonHeights={[44, 148, 66, 52]}>
      {(choices) =>
        choices.projects.length > 0 ? (
          <TrackerSetupForm {...choices} {...props} />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title="No active projects"
            message="Time is tracked per project, so you need one first."
            action={{
              label: 'Create a project',
              icon: 'add',
              onPress: () => router.navigate('/project'),
            }}
          />
        )
      }
    </QueryView>
  );
}

export function TrackerSetupSheet({ request, runStartFlow }: TrackerSetupSheetProps): ReactNode {
  const services = useServices();
  const pathname = usePathname();
  const [originPathname] = useState(pathname);
  const [savedSetup, setSavedSetup] = useState(request.input);
  // A sheet is drawn above modal routes, so it is hidden while a route that it opened is shown.
  const isOpen = request.isOpen && pathname === originPathname;

  function openPicker(setup: TrackerSetup): void {
    setSavedSetup(setup);
    router.navigate('/distractions');
  }

  async function startTracker(setup: TrackerSetup): Promise<void> {
    if (setup.mode === 'timer') await startTimer(services, setup);
    else openDeepWork(await startSession(services, setup));
    request.close();
  }

  return (
    <Sheet isOpen={isOpen} title="Track time" onClose={request.close}>
      <SetupContent
        initialSetup={savedSetup}
        onStart={(setup) => runStartFlow(() => startTracker(setup))}
        onOpenPicker={openPicker}
      />
    </Sheet>
  );
}
