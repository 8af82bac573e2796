import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchableHeader } from '@/components/common/SearchableHeader';
import { NoMatches } from '@/components/list/NoMatches';
import { ProjectFilter } from '@/components/list/ProjectFilter';
import { SPACING } from '@/constants/theme';
import type { EntryChoices } from '@/domain/timeEntryForm';

import { ActivityFilter } from './ActivityFilter';
import type { EntryTarget } from './entryRoute';
import { TimeLogList } from './TimeLogList';
import { WeekCard } from './WeekCard';

interface TimeLogProps {
  choices: EntryChoices;
  selectedEntryId: string | undefined;
  onOpenEntry: (target: EntryTarget) => void;
}

/** The log of all projects, with its search, filters and week chart. */
export function TimeLog({
  choices: { projects, activities },
  selectedEntryId,
  onOpenEntry,
}: TimeLogProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedProjectId, setSelectedProjectId] = useState<string | null>(null);
  const [selectedActivityId, setSelectedActivityId] = useState<string | null>(null);
  // A filter whose project or activity has been deleted no longer applies.
  const project = projects.find(({ id }) => id === selectedProjectId);
  const projectId = project?.id ?? null;
  const activityId = activities.find(({ id }) => id === selectedActivityId)?.id ?? null;

  function openNewEntry(): void {
    onOpenEntry(project?.status === 'active' ? { projectId: project.id } : {});
  }

  function clearFilters(): void {
    setSelectedProjectId(null);
    setSelectedActivityId(null);
  }

  const listHeader = (
    <>
      <View style={styles.filters}>
        <ProjectFilter projects={projects} value={projectId} onChange={setSelectedProjectId} />
        <ActivityFilter
          activities={activities}
          value={activityId}
          onChange={setSelectedActivityId}
        />
      </View>
      {searchText.trim() === '' && <WeekCard projectId={projectId} activityId={activityId} />}
    </>
  );

  return (
    <Screen
      header={
        <SearchableHeader
          title="Time"
          searchLabel="Search entries"
          searchText={searchText}
          onChangeSearchText={setSearchText}
        >
          <IconButton icon="add" label="New entry" onPress={openNewEntry} />
        </SearchableHeader>
      }
    >
      <TimeLogList
        filter={{ projectId, activityId, range: null, searchText }}
        header={listHeader}
        emptyState={
          <NoMatches
            searchText={searchText}
            searchFieldsText="note, project or activity"
            onClearFilters={projectId || activityId ? clearFilters : undefined}
          />
        }
        showsProjectNames
        selectedEntryId={selectedEntryId}
        onOpenEntry={onOpenEntry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The padding keeps each chip's hit slop inside its parent.
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
