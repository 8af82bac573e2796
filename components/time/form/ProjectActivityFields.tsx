import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ActivityChips } from '@/components/activities/ActivityChips';
import { useActivityDraft } from '@/components/activities/useActivityDraft';
import { ListRow } from '@/components/common/ListRow';
import { ProjectPickerSheet } from '@/components/common/overlay/ProjectSheet';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RowGroup } from '@/components/common/RowGroup';
import type { EntryChoices } from '@/domain/timeEntryForm';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { EntryFormControl } from './fieldProps';

interface ProjectActivityFieldsProps {
  control: EntryFormControl;
  choices: EntryChoices;
}

export function ProjectActivityFields({
  control,
  choices: { projects, activities },
}: ProjectActivityFieldsProps): ReactNode {
  const projectSheet = useDisclosure();
  const activitySheet = useDisclosure();
  const projectId = useController({ control, name: 'projectId' });
  const activityId = useController({ control, name: 'activityId' });
  const project = projects.find(({ id }) => id === projectId.field.value);
  const activity = activities.find(({ id }) => id === activityId.field.value);

  function selectActivity(id: string): void {
    activitySheet.close();
    activityId.field.onChange(id);
  }

  const activityDraft = useActivityDraft(selectActivity);

  return (
    <>
      <RowGroup>
        <ListRow
          label="Project"
          value={project?.name ?? 'Choose'}
          valueProjectColor={project?.color}
          onPress={projectSheet.open}
        />
        <ListRow
          label="Activity"
          value={activity?.name ?? 'Choose'}
          error={activityId.fieldState.error?.message}
          onPress={activitySheet.open}
        />
      </RowGroup>
      <ProjectPickerSheet
        isOpen={projectSheet.isOpen}
        onClose={projectSheet.close}
        projects={projects}
        value={projectId.field.value}
        onChange={projectId.field.onChange}
      />
      <Sheet isOpen={activitySheet.isOpen} title="Activity" onClose={activitySheet.close}>
        <ActivityChips
          activities={activities}
          draft={activityDraft}
          value={activityId.field.value}
          onChange={selectActivity}
        />
      </Sheet>
    </>
  );
}
