import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActivityChips } from '@/components/activities/ActivityChips';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { FieldError } from '@/components/common/FieldError';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormTextField } from '@/components/form/FormTextField';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { TrackableProject, TrackerChoices } from '@/database/trackerChoices';
import { DEFAULT_PLANNED_MINUTES } from '@/domain/deepWork';
import { type TrackerSetup, trackerSetupSchema } from '@/domain/liveTracker';
import { useAction } from '@/hooks/useAction';

import { BlockingRow } from './BlockingRow';
import { DurationStepper } from './DurationStepper';

const MODE_OPTIONS = [
  { value: 'timer', label: 'Timer' },
  { value: 'deepWork', label: 'Deep Work' },
] as const;

interface TrackerSetupFormProps extends TrackerChoices {
  /** The first of `projects` is always the initial project. */
  initialSetup: Partial<TrackerSetup>;
  onStart: (setup: TrackerSetup) => Promise<void>;
  onOpenPicker: (setup: TrackerSetup) => void;
}

export function TrackerSetupForm({
  projects,
  activities,
  initialSetup,
  onStart,
  onOpenPicker,
}: TrackerSetupFormProps): ReactNode {
  const { control, getValues, handleSubmit } = useForm<TrackerSetup>({
    resolver: zodResolver(trackerSetupSchema),
    defaultValues: {
      activityId: projects[0]?.lastActivityId ?? '',
      note: '',
      plannedMinutes: DEFAULT_PLANNED_MINUTES,
      blockingRequested: true,
      ...initialSetup,
      projectId: projects[0]?.id,
    },
  });
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: projectId } = useController({ control, name: 'projectId' });
  const { field: activityId, fieldState: activityState } = useController({
    control,
    name: 'activityId',
  });
  const { field: plannedMinutes } = useController({ control, name: 'plannedMinutes' });
  const { field: blockingRequested } = useController({ control, name: 'blockingRequested' });
  const isTimer = mode.value === 'timer';
  const startAction = useAction(`Couldn’t start ${isTimer ? 'the timer' : 'Deep Work'}`, onStart);

  function selectProject({ id, lastActivityId }: TrackableProject): void {
    projectId.onChange(id);
    if (lastActivityId && !activityState.isTouched) activityId.onChange(lastActivityId);
  }

  function selectActivity(id: string): void {
    activityId.onChange(id);
    // Marks the field as touched, so that it no longer follows the project.
    activityId.onBlur();
  }

  return (
    <>
      <SegmentedControl
        label="Kind of tracking"
        options={MODE_OPTIONS}
        value={mode.value}
        onChange={mode.onChange}
      />
      <SectionHeader title="Project" />
      <ChipRow>
        {projects.map((project) => (
          <Chip
            key={project.id}
            label={project.name}
            projectColor={project.color}
            isSelected={project.id === projectId.value}
            onPress={() => selectProject(project)}
          />
        ))}
      </ChipRow>
      <SectionHeader title="Activity" />
      <ActivityChips activities={activities} value={activityId.value} onChange={selectActivity} />
      <FieldError message={activityState.error?.message} />
      {isTimer ? (
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What are you working on?"
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
        />
      ) : (
        <>
          <DurationStepper minutes={plannedMinutes.value} onChange={plannedMinutes.onChange} />
          <BlockingRow
            isOn={blockingRequested.value}
            onChange={blockingRequested.onChange}
            onOpenPicker={() => onOpenPicker(getValues())}
          />
        </>
      )}
      <Button
        label={isTimer ? 'Start timer' : 'Start Deep Work'}
        icon={isTimer ? 'play' : 'flash'}
        isBusy={!isTimer && startAction.isPending}
        onPress={() => handleSubmit((setup) => startAction.run(setup))()}
      />
    </>
  );
}
