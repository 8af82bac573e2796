import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { EMPTY_TRANSACTION_FILTER } from '@/database/transactionList';
import type { DateRange } from '@/domain/dateRange';

import { FilteredTransactionList } from './FilteredTransactionList';
import { openTransactionModal } from './transactionTarget';

interface TransactionListProps {
  projectId: string;
  /** Null lists every date. */
  range: DateRange | null;
  /** Scrolls with the list. */
  header: ReactNode;
}

/** One project's income and its part of each expense. */
export function TransactionList({ projectId, range, header }: TransactionListProps): ReactNode {
  return (
    <FilteredTransactionList
      filter={{ ...EMPTY_TRANSACTION_FILTER, projectId, range }}
      header={header}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={range ? 'No transactions in this period' : 'No transactions yet'}
          message="What this project earns and its share of each expense appear here."
        />
      }
      showsProjectNames={false}
      onOpenTransaction={openTransactionModal}
    />
  );
}
