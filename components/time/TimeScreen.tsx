import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SplitView } from '@/components/form/SplitView';
import { NoRecords } from '@/components/list/NoRecords';
import { NoSelection } from '@/components/list/NoSelection';
import { useTrackerActions } from '@/contexts/TrackerContext';
import { loadEntryChoices } from '@/database/entryChoices';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useQuery } from '@/hooks/useQuery';

import { openEntryModal } from './entryRoute';
import { TimeEntryEditor } from './form/TimeEntryEditor';
import { TimeLog } from './TimeLog';

export function TimeScreen(): ReactNode {
  const query = useQuery(loadEntryChoices);
  const pane = useEditorPane(openEntryModal);
  const { openTrackerSheet } = useTrackerActions();
  const isEmpty = query.data?.latestEntry === null;
  const logAction = { label: 'Log time', onPress: () => pane.openEditor({}) };
  const placeholder = (
    <NoSelection
      icon="time-outline"
      message="Choose an entry to edit it here."
      action={logAction}
    />
  );

  return (
    <SplitView
      pane={pane}
      renderEditor={(target) => <TimeEntryEditor target={target} />}
      placeholder={isEmpty || query.hasError ? null : placeholder}
    >
      {query.data && !isEmpty && !query.hasError ? (
        <TimeLog
          choices={query.data}
          selectedEntryId={pane.target?.id}
          onOpenEntry={pane.openEditor}
        />
      ) : (
        <ScrollScreen
          header={
            <ScreenHeader title="Time">
              <IconButton icon="add" label="New entry" onPress={logAction.onPress} />
            </ScreenHeader>
          }
        >
          <QueryView query={query} skeletonHeights={[190, 70, 70, 70]}>
            {({ projects }) => (
              <NoRecords
                projects={projects}
                icon="time-outline"
                title="No time logged yet"
                message="Your hours appear here day by day, with what they cost."
                noProjectMessage="Create a project, then track the hours that go into it."
                action={{
                  label: 'Start timer',
                  icon: 'play',
                  onPress: () => openTrackerSheet({ mode: 'timer' }),
                }}
                secondaryAction={logAction}
              />
            )}
          </QueryView>
        </ScrollScreen>
      )}
    </SplitView>
  );
}
