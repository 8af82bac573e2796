import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SplitView } from '@/components/form/SplitView';
import { loadEntryChoices } from '@/database/entryChoices';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useQuery } from '@/hooks/useQuery';

import { openEntryModal } from './entryRoute';
import { TimeEntryEditor } from './form/TimeEntryEditor';
import { NoEntries, NoEntrySelected } from './TimeEmptyStates';
import { TimeLog } from './TimeLog';

export function TimeScreen(): ReactNode {
  const query = useQuery(loadEntryChoices);
  const pane = useEditorPane(openEntryModal);
  const isEmpty = query.data?.latestEntry === null;
  const openNewEntry = (): void => pane.openEditor({});

  return (
    <SplitView
      pane={pane}
      renderEditor={(target) => <TimeEntryEditor target={target} />}
      placeholder={isEmpty || query.hasError ? null : <NoEntrySelected onLogTime={openNewEntry} />}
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
              <IconButton icon="add" label="New entry" onPress={openNewEntry} />
            </ScreenHeader>
          }
        >
          <QueryView query={query} skeletonHeights={[190, 70, 70, 70]}>
            {({ projects }) => <NoEntries projects={projects} onLogTime={openNewEntry} />}
          </QueryView>
        </ScrollScreen>
      )}
    </SplitView>
  );
}
