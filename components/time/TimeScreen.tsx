import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { Screen, ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchableHeader } from '@/components/common/SearchableHeader';
import { SplitView } from '@/components/form/SplitView';
import { loadEntryChoices } from '@/database/entryChoices';
import type { EntryChoices } from '@/domain/timeEntryForm';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useQuery } from '@/hooks/useQuery';

import { type EntryTarget, openEntryModal } from './entryRoute';
import { TimeEntryEditor } from './form/TimeEntryEditor';
import { NoEntries, NoEntrySelected, NoMatchingEntries } from './TimeEmptyStates';
import { TimeFilterChips } from './TimeFilterChips';
import { TimeLogList } from './TimeLogList';
import { WeekCard } from './WeekCard';

interface FilteredLogProps {
  choices: EntryChoices;
  headerAction: ReactNode;
  selectedEntryId: string | undefined;
  onOpenEntry: (target: EntryTarget) => void;
}

function FilteredLog({ choices, headerAction, ...listProps }: FilteredLogProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [selectedProjectId, setSelectedProjectId] = useState<string | null>(null);
  const [selectedActivityId, setSelectedActivityId] = useState<string | null>(null);
  // A filter whose project or activity has been deleted no longer applies.
  const project = choices.projects.find(({ id }) => id === selectedProjectId);
  const activity = choices.activities.find(({ id }) => id === selectedActivityId);
  const filterIds = { projectId: project?.id ?? null, activityId: activity?.id ?? null };
  const isSearching = searchText.trim() !== '';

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
          {headerAction}
        </SearchableHeader>
      }
    >
      <TimeLogList
        {...listProps}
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
      />
    </Screen>
  );
}

export function TimeScreen(): ReactNode {
  const query = useQuery(loadEntryChoices);
  const pane = useEditorPane(openEntryModal);
  const hasEntries = Boolean(query.data?.latestEntry);
  const openNewEntry = (): void => pane.openEditor({});
  const addButton = <IconButton icon="add" label="Log time" onPress={openNewEntry} />;

  return (
    <SplitView
      pane={pane}
      renderEditor={(target) => <TimeEntryEditor {...target} />}
      placeholder={hasEntries ? <NoEntrySelected onLogTime={openNewEntry} /> : null}
    >
      {query.data && hasEntries ? (
        <FilteredLog
          choices={query.data}
          headerAction={addButton}
          selectedEntryId={pane.target?.id}
          onOpenEntry={pane.openEditor}
        />
      ) : (
        <ScrollScreen header={<ScreenHeader title="Time">{addButton}</ScreenHeader>}>
          <QueryView query={query} skeletonHeights={[190, 70, 70, 70]}>
            {({ projects }) => (
              <NoEntries
                hasActiveProject={projects.some(({ status }) => status === 'active')}
                onLogTime={openNewEntry}
              />
            )}
          </QueryView>
        </ScrollScreen>
      )}
    </SplitView>
  );
}
