import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { TextButton } from '@/components/common/TextButton';
import { NEW_PROJECT_ACTION } from '@/components/dashboard/newProjectAction';
import { useTrackerActions } from '@/contexts/TrackerContext';

interface NoEntriesProps {
  hasActiveProject: boolean;
  onLogTime: () => void;
}

export function NoEntries({ hasActiveProject, onLogTime }: NoEntriesProps): ReactNode {
  const { openTrackerSheet } = useTrackerActions();

  if (!hasActiveProject) {
    return (
      <EmptyState
        icon="time-outline"
        title="No time logged yet"
        message="Create a project, then track the hours that go into it."
        action={NEW_PROJECT_ACTION}
      />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title="No time logged yet"
      message="Your hours appear here day by day, with what they cost."
      action={{
        label: 'Start timer',
        icon: 'play',
        onPress: () => openTrackerSheet({ mode: 'timer' }),
      }}
    >
      <TextButton label="Add work you have already done" onPress={onLogTime} />
    </EmptyState>
  );
}

interface NoMatchingEntriesProps {
  searchText: string;
  /** Omitted when no filter is active. */
  onClearFilters?: () => void;
}

export function NoMatchingEntries({
  searchText,
  onClearFilters,
}: NoMatchingEntriesProps): ReactNode {
  const isSearching = searchText !== '';
  return (
    <EmptyState
      icon={isSearching ? 'search-outline' : 'funnel-outline'}
      tone="neutral"
      title={isSearching ? 'No results' : 'No matching entries'}
      message={
        isSearching
          ? `No note, project or activity matches “${searchText}”.`
          : 'Nothing you have logged matches these filters.'
      }
      action={
        onClearFilters && { label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }
      }
    />
  );
}

export function NoEntrySelected({ onLogTime }: { onLogTime: () => void }): ReactNode {
  const { openTrackerSheet } = useTrackerActions();
  return (
    <EmptyState
      icon="time-outline"
      tone="neutral"
      title="Nothing selected"
      message="Choose an entry to edit it here."
      action={{ label: 'Add entry', onPress: onLogTime }}
    >
      <Button
        label="Track time"
        variant="secondary"
        onPress={() => openTrackerSheet({ mode: 'timer' })}
      />
    </EmptyState>
  );
}
