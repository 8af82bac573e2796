import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SearchableHeader } from '@/components/common/SearchableHeader';
import { SplitView } from '@/components/form/SplitView';
import { useToday } from '@/contexts/LocaleContext';
import { loadMoneySummary } from '@/database/moneySummary';
import { EMPTY_TRANSACTION_FILTER } from '@/database/transactionList';
import type { TransactionType } from '@/domain/transaction';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useContentPadding } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';

import { FilteredTransactionList } from './FilteredTransactionList';
import { TransactionEditor } from './form/TransactionEditor';
import { NoMatchingTransactions, NoTransactions, NoTransactionSelected } from './MoneyEmptyStates';
import { MoneyListHeader } from './MoneyListHeader';
import { openTransactionModal } from './transactionTarget';

export function MoneyScreen(): ReactNode {
  const today = useToday();
  const contentPadding = useContentPadding();
  const pane = useEditorPane(openTransactionModal);
  const [filter, setFilter] = useState(EMPTY_TRANSACTION_FILTER);
  const { projectId, searchText } = filter;
  const query = useQuery(loadMoneySummary, today, projectId);
  const summary = query.hasError ? undefined : query.data;
  const hasFilters = filter.type !== null || projectId !== null;

  const isFilteredProjectDeleted =
    projectId !== null && summary?.projects.every(({ id }) => id !== projectId);
  if (isFilteredProjectDeleted) setFilter({ ...filter, projectId: null });

  function addTransaction(type: TransactionType): void {
    pane.openEditor(projectId === null ? { type } : { type, projectId });
  }

  function clearFilters(): void {
    setFilter({ ...EMPTY_TRANSACTION_FILTER, searchText });
  }

  const header = (
    <SearchableHeader
      title="Money"
      searchLabel="Search transactions"
      searchText={searchText}
      onChangeSearchText={(text) => setFilter({ ...filter, searchText: text })}
    >
      <IconButton
        icon="add"
        label="New transaction"
        onPress={() => addTransaction(filter.type ?? 'expense')}
      />
    </SearchableHeader>
  );

  return (
    <SplitView
      pane={pane}
      renderEditor={(target) => <TransactionEditor target={target} />}
      placeholder={summary?.hasRecords ? <NoTransactionSelected onAdd={addTransaction} /> : null}
    >
      <Screen header={header}>
        {summary?.hasRecords ? (
          <FilteredTransactionList
            filter={filter}
            pane={pane}
            header={
              <MoneyListHeader summary={summary} filter={filter} onChangeFilter={setFilter} />
            }
            emptyState={
              <NoMatchingTransactions
                searchText={searchText.trim()}
                onClearFilters={hasFilters ? clearFilters : undefined}
              />
            }
          />
        ) : (
          <ScrollView contentContainerStyle={[styles.fill, contentPadding]}>
            <QueryView query={query} skeletonHeights={[160, 70, 70, 70]}>
              {() => <NoTransactions onAdd={addTransaction} />}
            </QueryView>
          </ScrollView>
        )}
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
