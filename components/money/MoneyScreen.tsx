import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { LoadError } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SearchableHeader } from '@/components/common/SearchableHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { SplitView } from '@/components/form/SplitView';
import { useToday } from '@/contexts/LocaleContext';
import { loadMoneySummary } from '@/database/moneySummary';
import type { TransactionFilter } from '@/database/transactionList';
import type { TransactionType } from '@/domain/transaction';
import { useEditorPane } from '@/hooks/useEditorPane';
import { useContentPadding } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';

import { FilteredTransactionList } from './FilteredTransactionList';
import { TransactionEditor } from './form/TransactionEditor';
import { MoneyEmptyState } from './MoneyEmptyState';
import { MoneyListHeader } from './MoneyListHeader';
import { openTransactionModal } from './transactionTarget';

const EMPTY_FILTER: TransactionFilter = {
  type: null,
  projectId: null,
  range: null,
  searchText: '',
};

export function MoneyScreen(): ReactNode {
  const contentPadding = useContentPadding();
  const pane = useEditorPane(openTransactionModal);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { projectId } = filter;
  const { data: summary, hasError, retry } = useQuery(loadMoneySummary, useToday(), projectId);

  const isProjectDeleted = summary?.projects.every(({ id }) => id !== projectId);
  if (projectId !== null && isProjectDeleted) setFilter({ ...filter, projectId: null });

  function addTransaction(type: TransactionType | null): void {
    pane.openEditor({ type: type ?? 'expense', ...(projectId !== null && { projectId }) });
  }

  const header = (
    <SearchableHeader
      title="Money"
      searchLabel="Search transactions"
      searchText={filter.searchText}
      onChangeSearchText={(searchText) => setFilter({ ...filter, searchText })}
    >
      <IconButton icon="add" label="New transaction" onPress={() => addTransaction(filter.type)} />
    </SearchableHeader>
  );
  const placeholder = (
    <EmptyState
      icon="receipt-outline"
      tone="neutral"
      title="Nothing selected"
      message="Choose a transaction to edit it here, or add a new one."
      action={{ label: 'Add expense', onPress: () => addTransaction('expense') }}
    >
      <Button label="Add income" variant="secondary" onPress={() => addTransaction('income')} />
    </EmptyState>
  );

  return (
    <SplitView
      pane={pane}
      renderEditor={(target) => <TransactionEditor target={target} />}
      placeholder={placeholder}
    >
      <Screen header={header}>
        {summary && !hasError ? (
          <FilteredTransactionList
            filter={filter}
            pane={pane}
            header={
              <MoneyListHeader summary={summary} filter={filter} onChangeFilter={setFilter} />
            }
            emptyState={
              <MoneyEmptyState
                filter={filter}
                onClearFilters={() => setFilter({ ...filter, type: null, projectId: null })}
                onAdd={() => addTransaction(filter.type)}
              />
            }
          />
        ) : (
          <View style={[styles.loadState, contentPadding]}>
            {hasError ? <LoadError onRetry={retry} /> : <Skeleton cardHeights={[160, 70, 70]} />}
          </View>
        )}
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  loadState: { flex: 1 },
});
