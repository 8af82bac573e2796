import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SplitView } from '@/components/form/SplitView';
import { NoRecords } from '@/components/list/NoRecords';
import { NoSelection } from '@/components/list/NoSelection';
import { useToday } from '@/contexts/LocaleContext';
import { loadMoneySummary } from '@/database/moneySummary';
import type { TransactionType } from '@/domain/transaction';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useQuery } from '@/hooks/useQuery';

import { TransactionEditor } from './form/TransactionEditor';
import { MoneyList } from './MoneyList';
import { openTransactionModal } from './transactionTarget';

export function MoneyScreen(): ReactNode {
  const today = useToday();
  const pane = useEditorPane(openTransactionModal);
  const [projectId, setProjectId] = useState<string | null>(null);
  const query = useQuery(loadMoneySummary, today, projectId);
  const isEmpty = query.data?.hasRecords === false;

  // A filter whose project has been deleted no longer applies.
  if (projectId && query.data?.projects.every(({ id }) => id !== projectId)) setProjectId(null);

  function openNewTransaction(type: TransactionType): void {
    pane.openEditor(projectId === null ? { type } : { type, projectId });
  }

  const emptyStateProps = {
    icon: 'wallet-outline',
    action: { label: 'Add expense', onPress: () => openNewTransaction('expense') },
    secondaryAction: { label: 'Add income', onPress: () => openNewTransaction('income') },
  } as const;
  const placeholder = (
    <NoSelection {...emptyStateProps} message="Choose a transaction to edit it here." />
  );

  return (
    <SplitView
      pane={pane}
      renderEditor={(target) => <TransactionEditor target={target} />}
      placeholder={isEmpty || query.hasError ? null : placeholder}
    >
      {query.data && !isEmpty && !query.hasError ? (
        <MoneyList
          summary={query.data}
          projectId={projectId}
          selectedTransactionId={pane.target?.id}
          onChangeProject={setProjectId}
          onAdd={openNewTransaction}
          onOpenTransaction={pane.openEditor}
        />
      ) : (
        <ScrollScreen
          header={
            <ScreenHeader title="Money">
              <IconButton
                icon="add"
                label="New transaction"
                onPress={() => openNewTransaction('expense')}
              />
            </ScreenHeader>
          }
        >
          <QueryView query={query} skeletonHeights={[160, 70, 70, 70]}>
            {({ projects }) => (
              <NoRecords
                {...emptyStateProps}
                projects={projects}
                title="No transactions yet"
                message="Log what your projects earn and cost to see which ones pay."
                noProjectMessage="Create a project, then log its income and its expenses here."
              />
            )}
          </QueryView>
        </ScrollScreen>
      )}
    </SplitView>
  );
}
