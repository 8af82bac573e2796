import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { TransactionType } from '@/domain/transaction';

interface AddPromptProps {
  onAdd: (type: TransactionType) => void;
}

export function NoTransactions({ onAdd }: AddPromptProps): ReactNode {
  return (
    <EmptyState
      icon="wallet-outline"
      title="No transactions yet"
      message="Log what your projects earn and cost to see which ones pay."
      action={{ label: 'Add expense', onPress: () => onAdd('expense') }}
    >
      <Button label="Add income" variant="secondary" onPress={() => onAdd('income')} />
    </EmptyState>
  );
}

export function NoTransactionSelected({ onAdd }: AddPromptProps): ReactNode {
  return (
    <EmptyState
      icon="receipt-outline"
      tone="neutral"
      title="Nothing selected"
      message="Choose a transaction to edit it here, or add a new one."
      action={{ label: 'Add expense', onPress: () => onAdd('expense') }}
    >
      <Button label="Add income" variant="secondary" onPress={() => onAdd('income')} />
    </EmptyState>
  );
}

interface NoMatchingTransactionsProps {
  searchText: string;
  /** Omitted when no filter is active. */
  onClearFilters?: () => void;
}

export function NoMatchingTransactions({
  searchText,
  onClearFilters,
}: NoMatchingTransactionsProps): ReactNode {
  const isSearching = searchText !== '';
  return (
    <EmptyState
      icon={isSearching ? 'search-outline' : 'funnel-outline'}
      tone="neutral"
      title={isSearching ? 'No results' : 'No matching transactions'}
      message={
        isSearching
          ? `No note, project or category matches “${searchText}”.`
          : 'Nothing you have logged matches these filters.'
      }
      action={
        onClearFilters && { label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }
      }
    />
  );
}
