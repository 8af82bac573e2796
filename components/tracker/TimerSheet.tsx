import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, type Resolver, useController, useForm, useFormState } from 'react-hook-form';

import { ActivityChips } from '@/components/activities/ActivityChips';
import { type ActivityDraft, useActivityDraft } from '@/components/activities/useActivityDraft';
import { Button } from '@/components/common/Button';
import { DateTimeRow } from '@/components/common/DateRow';
import { Grid } from '@/components/common/Grid';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RowGroup } from '@/components/common/RowGroup';
import { TextButton } from '@/components/common/TextButton';
import { FormTextField } from '@/components/form/FormTextField';
import { SPACING } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLiveTracker, useTrackerActions } from '@/contexts/TrackerContext';
import type { SheetRequest } from '@/contexts/TrackerSheetsContext';
import { listActivities } from '@/database/activities';
import type { LiveTimer } from '@/domain/liveTracker';
import type { RunningTimer } from '@/domain/timeEntry';
import { createTimerChangesSchema, type TimerChanges } from '@/domain/timer';
import { useAction } from '@/hooks/useAction';
import { useCloseConfirmation } from '@/hooks/useCloseConfirmation';
import { useQuery } from '@/hooks/useQuery';
import { discardTimer, editTimer } from '@/services/timer';

import { ChipSection } from './ChipSection';
import { TimerCard } from './TimerCard';
import { DISCARD_TIMER_DIALOG } from './trackerDialogs';

interface TimerFieldsProps {
  tracker: LiveTimer;
  control: Control<TimerChanges>;
  activityDraft: ActivityDraft;
}

/** Builds the schema for each validation, because it depends on the current time. */
function createResolver(timer: RunningTimer): Resolver<TimerChanges> {
  return (...resolverArguments) =>
    zodResolver(createTimerChangesSchema(timer, Date.now()))(...resolverArguments);
}

function TimerFields({ tracker, control, activityDraft }: TimerFieldsProps): ReactNode {
  const { data: activities } = useQuery(listActivities);
  const { field: startMs, fieldState: startState } = useController({ control, name: 'startMs' });
  const { field: activityId } = useController({ control, name: 'activityId' });
  return (
    <>
      <TimerCard tracker={{ ...tracker, timer: { ...tracker.timer, startMs: startMs.value } }} />
      <RowGroup>
        <DateTimeRow
          label="Start"
          value={startMs.value}
          error={startState.error?.message}
          onChange={startMs.onChange}
        />
      </RowGroup>
      <ChipSection title="Activity">
        <ActivityChips
          draft={activityDraft}
          activities={activities ?? [tracker.activity]}
          value={activityId.value}
          onChange={activityId.onChange}
        />
      </ChipSection>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What are you working on?"
        multiline
      />
    </>
  );
}

/** Edits, stops or discards the running timer. */
export function TimerSheet({ request }: { request: SheetRequest<LiveTimer> }): ReactNode {
  const { timer } = request.input;
  const services = useServices();
  const showDialog = useDialog();
  const liveTracker = useLiveTracker();
  const { stopTracker } = useTrackerActions();
  const { control, handleSubmit, setValue } = useForm<TimerChanges>({
    mode: 'onChange',
    resolver: createResolver(timer),
    defaultValues: { startMs: timer.startMs, activityId: timer.activityId, note: timer.note },
  });
  const activityDraft = useActivityDraft((id) => setValue('activityId', id, { shouldDirty: true }));
  const isDirty = useFormState({ control }).isDirty || activityDraft.hasName;
  const { isOpen, cancelSheet } = useCloseConfirmation(request, isDirty);
  const isRunning = liveTracker?.kind === 'timer' && liveTracker.timer.id === timer.id;

  const saveAction = useAction(
    'Couldn’t save the timer',
    async (changes: TimerChanges, onSaved?: () => Promise<unknown>) => {
      if (isDirty) await editTimer(services, timer.id, changes);
      request.close();
      await onSaved?.();
    },
  );

  const discardAction = useAction('Couldn’t discard the timer', async () => {
    if ((await showDialog(DISCARD_TIMER_DIALOG)) !== 'discard') return;
    await discardTimer(services, timer.id);
    request.close();
  });

  function submitForm(onSaved?: () => Promise<unknown>): Promise<void> {
    return activityDraft.submitWithDraft(
      handleSubmit((changes) => saveAction.run(changes, onSaved)),
    );
  }

  const footer = (
    <Grid columnCount={isDirty ? 2 : 1} gap={SPACING.sm}>
      <Button label="Stop" icon="stop" variant="tracker" onPress={() => submitForm(stopTracker)} />
      {isDirty && <Button label="Save" onPress={submitForm} />}
    </Grid>
  );

  return (
    <Sheet isOpen={isOpen && isRunning} title="Timer" footer={footer} onClose={cancelSheet}>
      <TimerFields tracker={request.input} control={control} activityDraft={activityDraft} />
      <TextButton label="Discard timer" color="negative" onPress={discardAction.run} />
    </Sheet>
  );
}
