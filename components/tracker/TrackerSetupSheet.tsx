import { zodResolver } from '@hookform/resolvers/zod';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';

import { type ActivityDraft, useActivityDraft } from '@/components/activities/useActivityDraft';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FieldError } from '@/components/common/FieldError';
import { Sheet } from '@/components/common/overlay/Sheet';
import { QueryView } from '@/components/common/QueryView';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { openDeepWork } from '@/components/deepWork/openDeepWork';
import { useServices } from '@/contexts/ServicesContext';
import type { RunStartFlow, SheetRequest } from '@/contexts/TrackerSheetsContext';
import { loadTrackerChoices } from '@/database/trackerChoices';
import { DEFAULT_PLANNED_MINUTES } from '@/domain/deepWork';
import { type TrackerSetup, trackerSetupSchema } from '@/domain/liveTracker';
import { useAction } from '@/hooks/useAction';
import { useCloseConfirmation } from '@/hooks/useCloseConfirmation';
import { useIsLargeText, useIsShortWindow } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';
import { startSession } from '@/services/deepWork';
import { startTimer } from '@/services/timer';

import { TrackerSetupFields } from './TrackerSetupFields';

const DEFAULT_SETUP: TrackerSetup = {
  mode: 'timer',
  projectId: '',
  activityId: '',
  note: '',
  plannedMinutes: DEFAULT_PLANNED_MINUTES,
  blockingRequested: true,
};

interface SetupContentProps {
  control: Control<TrackerSetup>;
  activityDraft: ActivityDraft;
  activityError: string | undefined;
  firstProjectId: string | null;
}

interface TrackerSetupSheetProps {
  request: SheetRequest<Partial<TrackerSetup>>;
  runStartFlow: RunStartFlow;
}

/** A child of the sheet, so that its query runs only while the sheet is open. */
function SetupContent({ firstProjectId, ...formProps }: SetupContentProps): ReactNode {
  const query = useQuery(loadTrackerChoices, firstProjectId);
  return (
    <QueryView query={query} skeletonHeights={[80, 80, 124, 80]}>
      {(choices) =>
        choices.projects.length > 0 ? (
          <TrackerSetupFields {...choices} {...formProps} />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title="Create a project first"
            message="Time is tracked per project."
            action={NEW_PROJECT_ACTION}
          />
        )
      }
    </QueryView>
  );
}

export function TrackerSetupSheet({ request, runStartFlow }: TrackerSetupSheetProps): ReactNode {
  const { projectId: requestedProjectId, ...initialSetup } = request.input;
  const services = useServices();
  const pathname = usePathname();
  const [originPathname] = useState(pathname);
  const { control, handleSubmit, setValue } = useForm<TrackerSetup>({
    resolver: zodResolver(trackerSetupSchema),
    defaultValues: { ...DEFAULT_SETUP, ...initialSetup },
  });
  const [mode, projectId, note] = useWatch({ control, name: ['mode', 'projectId', 'note'] });
  const activityError = useFormState({ control }).errors.activityId?.message;
  const isShortWindow = useIsShortWindow();
  // In these layouts the activity field can be outside the viewport when Start is pressed.
  const isErrorInFooter = useIsLargeText() || isShortWindow;
  const isTimer = mode === 'timer';
  const activityDraft = useActivityDraft((id) =>
    setValue('activityId', id, { shouldTouch: true, shouldValidate: true }),
  );
  const hasTypedText = (isTimer && note !== '') || activityDraft.hasName;
  const { isOpen, cancelSheet } = useCloseConfirmation(request, hasTypedText);

  async function startTracker(setup: TrackerSetup): Promise<void> {
    if (setup.mode === 'timer') await startTimer(services, setup);
    else openDeepWork(await startSession(services, setup));
    request.close();
  }

  const startAction = useAction(
    `Couldn’t start ${isTimer ? 'the timer' : 'Deep Work'}`,
    (setup: TrackerSetup) => runStartFlow(() => startTracker(setup)),
  );

  const footer = (
    <>
      {isErrorInFooter && <FieldError message={activityError} />}
      <Button
        label={isTimer ? 'Start timer' : 'Start Deep Work'}
        icon={isTimer ? 'play' : 'flash'}
        isBusy={!isTimer && startAction.isPending}
        onPress={() =>
          activityDraft.submitWithDraft(handleSubmit((setup) => startAction.run(setup)))
        }
      />
    </>
  );

  return (
    <Sheet
      // A sheet is drawn above modal routes, so it is hidden while a route that it opened is shown.
      isOpen={isOpen && pathname === originPathname}
      title="Track time"
      footer={projectId === '' ? undefined : footer}
      onClose={cancelSheet}
    >
      <SetupContent
        control={control}
        activityDraft={activityDraft}
        activityError={isErrorInFooter ? undefined : activityError}
        firstProjectId={requestedProjectId ?? null}
      />
    </Sheet>
  );
}
