import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import type { DateRange } from '@/domain/dateRange';

import { openEntryModal } from './entryRoute';
import { TimeLogList } from './TimeLogList';

interface TimeEntryListProps {
  projectId: string;
  /** Null lists every entry. */
  range: DateRange | null;
  /** Scrolls with the list. */
  header: ReactNode;
}

/** One project's entries. A row opens the modal editor. */
export function TimeEntryList({ projectId, range, header }: TimeEntryListProps): ReactNode {
  return (
    <TimeLogList
      filter={{ projectId, activityId: null, range, searchText: '' }}
      header={header}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={range ? 'No time in this period' : 'No time logged yet'}
          message="The hours that go into this project appear here, day by day."
        />
      }
      showsProjectNames={false}
      onOpenEntry={openEntryModal}
    />
  );
}
