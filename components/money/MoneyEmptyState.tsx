import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import type { TransactionFilter } from '@/database/transactionList';

interface MoneyEmptyStateProps {
  filter: TransactionFilter;
  onClearFilters: () => void;
  onAdd: () => void;
}

export function MoneyEmptyState({
  filter,
  onClearFilters,
  onAdd,
}: MoneyEmptyStateProps): ReactNode {
  const hasFilters = filter.type !== null || filter.projectId !== null;
  const clearAction = {
    label: 'Clear filters',
    variant: 'secondary',
    onPress: onClearFilters,
  } as const;

  if (filter.searchText.trim() !== '') {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title="No results"
        message={`No note, project or category matches “${filter.searchText.trim()}”.`}
        action={hasFilters ? clearAction : undefined}
      />
    );
  }
  if (hasFilters) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title="No matching transactions"
        message="Nothing you have logged matches these filters."
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="wallet-outline"
      title="No transactions yet"
      message="Log what your projects earn and cost to see which ones pay."
      action={{ label: 'Add income or expense', onPress: onAdd }}
    />
  );
}
