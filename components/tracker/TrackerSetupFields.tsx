import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ActivityChips } from '@/components/activities/ActivityChips';
import type { ActivityDraft } from '@/components/activities/useActivityDraft';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FormTextField } from '@/components/form/FormTextField';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { TrackableProject, TrackerChoices } from '@/database/trackerChoices';
import type { TrackerSetup } from '@/domain/liveTracker';
import { useIsLargeText } from '@/hooks/useLayout';

import { BlockingRow } from './BlockingRow';
import { ChipSection } from './ChipSection';
import { DurationStepper } from './DurationStepper';

const MODE_OPTIONS = [
  { value: 'timer', label: 'Timer' },
  { value: 'deepWork', label: 'Deep Work' },
] as const;

interface TrackerSetupFieldsProps extends TrackerChoices {
  control: Control<TrackerSetup>;
  activityDraft: ActivityDraft;
  activityError: string | undefined;
}

/** Selects the first of `projects` if the form has no project yet. */
export function TrackerSetupFields({
  projects,
  activities,
  control,
  activityDraft,
  activityError,
}: TrackerSetupFieldsProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: projectId } = useController({ control, name: 'projectId' });
  const { field: activityId, fieldState: activityState } = useController({
    control,
    name: 'activityId',
  });
  const { field: plannedMinutes } = useController({ control, name: 'plannedMinutes' });
  const { field: blockingRequested } = useController({ control, name: 'blockingRequested' });

  function selectProject({ id, lastActivityId }: TrackableProject): void {
    projectId.onChange(id);
    if (lastActivityId && !activityState.isTouched) activityId.onChange(lastActivityId);
  }

  function selectActivity(id: string): void {
    activityId.onChange(id);
    // Marks the field as touched, so that it no longer follows the project.
    activityId.onBlur();
  }

  const selectInitialProject = useEffectEvent(() => {
    if (projectId.value === '' && projects[0]) selectProject(projects[0]);
  });
  useLayoutEffect(() => selectInitialProject(), []);

  return (
    <>
      <SegmentedControl
        label="Kind of tracking"
        options={MODE_OPTIONS}
        value={mode.value}
        onChange={mode.onChange}
      />
      <ChipSection title="Project">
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
      </ChipSection>
      <ChipSection title="Activity" error={activityError}>
        <ActivityChips
          draft={activityDraft}
          activities={activities}
          value={activityId.value}
          onChange={selectActivity}
        />
      </ChipSection>
      {mode.value === 'timer' ? (
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What are you working on?"
          maxLength={MAX_NOTE_LENGTH}
          multiline={isLargeText}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      ) : (
        <>
          <DurationStepper minutes={plannedMinutes.value} onChange={plannedMinutes.onChange} />
          <BlockingRow isOn={blockingRequested.value} onChange={blockingRequested.onChange} />
        </>
      )}
    </>
  );
}
