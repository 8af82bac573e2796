import type { ReactNode } from 'react';

import { DayGroupedList } from '@/components/list/DayGroupedList';
import { useTrackerActions } from '@/contexts/TrackerContext';
import { loadTimeLogPage, type TimeLogItem } from '@/database/timeLog';
import type { TimeLogFilter } from '@/database/timeLogConditions';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatDuration } from '@/utils/durationFormat';

import type { EntryTarget } from './entryRoute';
import { TimeEntryRow } from './TimeEntryRow';
import { useDeleteEntry } from './useDeleteEntry';

interface TimeLogListProps {
  filter: TimeLogFilter;
  header: ReactNode;
  emptyState: ReactNode;
  showsProjectNames: boolean;
  /** The entry that is open in the editor pane. */
  selectedEntryId?: string;
  onOpenEntry: (target: EntryTarget) => void;
}

function formatDayTotal({ dayDurationMs }: TimeLogItem): string {
  return dayDurationMs === null ? '' : formatDuration(dayDurationMs);
}

/** The entries that `filter` selects, by day, with restart and swipe to delete. */
export function TimeLogList({
  filter,
  showsProjectNames,
  selectedEntryId,
  onOpenEntry,
  ...listProps
}: TimeLogListProps): ReactNode {
  const query = usePagedQuery(loadTimeLogPage, filter);
  const { startTimer } = useTrackerActions();
  const deleteAction = useDeleteEntry();

  function renderRow(entry: TimeLogItem): ReactNode {
    const { id, projectId, activityId, note } = entry;
    return (
      <TimeEntryRow
        entry={entry}
        showsProjectName={showsProjectNames}
        isSelected={id === selectedEntryId}
        onPress={() => onOpenEntry({ id })}
        onRestart={() => startTimer({ projectId, activityId, note })}
        onDelete={() => deleteAction.run(id)}
      />
    );
  }

  return (
    <DayGroupedList
      {...listProps}
      query={query}
      formatDayTotal={formatDayTotal}
      renderRow={renderRow}
    />
  );
}
