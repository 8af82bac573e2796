import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchableHeader } from '@/components/common/SearchableHeader';
import { NoMatches } from '@/components/list/NoMatches';
import type { MoneySummary } from '@/database/moneySummary';
import type { TransactionType } from '@/domain/transaction';

import { FilteredTransactionList } from './FilteredTransactionList';
import { MoneyListHeader } from './MoneyListHeader';
import type { TransactionTarget } from './transactionTarget';

interface MoneyListProps {
  summary: MoneySummary;
  /** The project filter, which is also a parameter of `summary`. */
  projectId: string | null;
  selectedTransactionId: string | undefined;
  onChangeProject: (projectId: string | null) => void;
  onAdd: (type: TransactionType) => void;
  onOpenTransaction: (target: TransactionTarget) => void;
}

/** The transactions of all projects, with their search, filters and month totals. */
export function MoneyList({
  summary,
  projectId,
  selectedTransactionId,
  onChangeProject,
  onAdd,
  onOpenTransaction,
}: MoneyListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<TransactionType | null>(null);
  const filter = { type, projectId, range: null, searchText };

  function clearFilters(): void {
    setType(null);
    onChangeProject(null);
  }

  return (
    <Screen
      header={
        <SearchableHeader
          title="Money"
          searchLabel="Search transactions"
          searchText={searchText}
          onChangeSearchText={setSearchText}
        >
          <IconButton icon="add" label="New transaction" onPress={() => onAdd(type ?? 'expense')} />
        </SearchableHeader>
      }
    >
      <FilteredTransactionList
        filter={filter}
        header={
          <MoneyListHeader
            summary={summary}
            filter={filter}
            onChangeType={setType}
            onChangeProject={onChangeProject}
          />
        }
        emptyState={
          <NoMatches
            searchText={searchText}
            searchFieldsText="note, project or category"
            onClearFilters={type || projectId ? clearFilters : undefined}
          />
        }
        showsProjectNames
        selectedTransactionId={selectedTransactionId}
        onOpenTransaction={onOpenTransaction}
      />
    </Screen>
  );
}
