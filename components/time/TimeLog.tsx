import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchableHeader } from '@/components/common/SearchableHeader';
import type { EntryChoices } from '@/domain/timeEntryForm';

import type { EntryTarget } from './entryRoute';
import { NoMatchingEntries } from './TimeEmptyStates';
import { TimeFilterChips } from './TimeFilterChips';
import { TimeLogList } from './TimeLogList';
import { WeekCard } from './WeekCard';

interface TimeLogProps {
  choices: EntryChoices;
  selectedEntryId: string | undefined;
  onOpenEntry: (target: EntryTarget) => void;
}

/** The log of all projects, with its search, filters and week chart. */
export function TimeLog({ choices, selectedEntryId, onOpenEntry }: TimeLogProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedProjectId, setSelectedProjectId] = useState<string | null>(null);
  const [selectedActivityId, setSelectedActivityId] = useState<string | null>(null);
  // A filter whose project or activity has been deleted no longer applies.
  const project = choices.projects.find(({ id }) => id === selectedProjectId);
  const activity = choices.activities.find(({ id }) => id === selectedActivityId);
  const filterIds = { projectId: project?.id ?? null, activityId: activity?.id ?? null };
  const isSearching = searchText.trim() !== '';

  function openNewEntry(): void {
    onOpenEntry(project?.status === 'active' ? { projectId: project.id } : {});
  }

  function clearFilters(): void {
    setSelectedProjectId(null);
    setSelectedActivityId(null);
  }

  return (
    <Screen
      header={
        <SearchableHeader
          title="Time"
          searchLabel="Search entries"
          searchText={searchText}
          onChangeSearchText={setSearchText}
        >
          <IconButton icon="add" label="Log time" onPress={openNewEntry} />
        </SearchableHeader>
      }
    >
      <TimeLogList
        filter={{ ...filterIds, range: null, searchText }}
        header={
          <>
            <TimeFilterChips
              choices={choices}
              project={project}
              activity={activity}
              onChangeProject={setSelectedProjectId}
              onChangeActivity={setSelectedActivityId}
            />
            {!isSearching && <WeekCard {...filterIds} />}
          </>
        }
        emptyState={
          <NoMatchingEntries
            searchText={searchText.trim()}
            onClearFilters={project || activity ? clearFilters : undefined}
          />
        }
        showsProjectNames
        selectedEntryId={selectedEntryId}
        onOpenEntry={onOpenEntry}
      />
    </Screen>
  );
}
