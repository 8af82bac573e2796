import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import type { Option } from '@/components/common/OptionList';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import { ALL_PROJECTS_LABEL, ProjectFilterSheet } from '@/components/common/overlay/ProjectSheet';
import { SPACING } from '@/constants/theme';
import type { Activity } from '@/domain/activity';
import type { Project } from '@/domain/project';
import type { EntryChoices } from '@/domain/timeEntryForm';
import { useDisclosure } from '@/hooks/useDisclosure';

const ALL_ACTIVITIES_LABEL = 'All activities';

interface TimeFilterChipsProps {
  choices: EntryChoices;
  project: Project | undefined;
  activity: Activity | undefined;
  onChangeProject: (projectId: string | null) => void;
  onChangeActivity: (activityId: string | null) => void;
}

function listActivityOptions(activities: Activity[]): Option<string | null>[] {
  const options = [...activities]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: name,
      detail: archived ? 'Archived' : undefined,
    }));
  return [{ value: null, label: ALL_ACTIVITIES_LABEL }, ...options];
}

export function TimeFilterChips({
  choices,
  project,
  activity,
  onChangeProject,
  onChangeActivity,
}: TimeFilterChipsProps): ReactNode {
  const projectSheet = useDisclosure();
  const activitySheet = useDisclosure();
  const projectLabel = project?.name ?? ALL_PROJECTS_LABEL;
  const activityLabel = activity?.name ?? ALL_ACTIVITIES_LABEL;

  return (
    <View style={styles.chips}>
      <Chip
        kind="dropdown"
        label={projectLabel}
        accessibilityLabel={`Filter by project, ${projectLabel}`}
        isSelected={project !== undefined}
        onPress={projectSheet.open}
      />
      <Chip
        kind="dropdown"
        label={activityLabel}
        accessibilityLabel={`Filter by activity, ${activityLabel}`}
        isSelected={activity !== undefined}
        onPress={activitySheet.open}
      />
      <ProjectFilterSheet
        isOpen={projectSheet.isOpen}
        onClose={projectSheet.close}
        projects={choices.projects}
        value={project?.id ?? null}
        onChange={onChangeProject}
      />
      <OptionSheet
        isOpen={activitySheet.isOpen}
        onClose={activitySheet.close}
        title="Filter by activity"
        options={listActivityOptions(choices.activities)}
        value={activity?.id ?? null}
        onChange={onChangeActivity}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps each chip's hit slop inside its parent.
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
