import type { ReactNode } from 'react';

import { DayGroupedList } from '@/components/list/DayGroupedList';
import { useFormatter } from '@/contexts/LocaleContext';
import { loadTransactionPage, type TransactionFilter } from '@/database/transactionList';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { TransactionRow } from './TransactionRow';
import type { TransactionTarget } from './transactionTarget';

interface FilteredTransactionListProps {
  filter: TransactionFilter;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactNode;
  showsProjectNames: boolean;
  /** The transaction that is open in the editor pane. */
  selectedTransactionId?: string;
  onOpenTransaction: (target: TransactionTarget) => void;
}

export function FilteredTransactionList({
  filter,
  showsProjectNames,
  selectedTransactionId,
  onOpenTransaction,
  ...listProps
}: FilteredTransactionListProps): ReactNode {
  const { formatMoney } = useFormatter();
  const query = usePagedQuery(loadTransactionPage, filter);

  return (
    <DayGroupedList
      {...listProps}
      query={query}
      formatDayTotal={(item) => formatMoney(item.dayTotalMinor, { signed: true })}
      renderRow={(item) => (
        <TransactionRow
          item={item}
          showsProjectName={showsProjectNames}
          isSelected={item.id === selectedTransactionId}
          onPress={() => onOpenTransaction({ id: item.id })}
        />
      )}
    />
  );
}
