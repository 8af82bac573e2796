import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { findProject } from '@/database/projects';
import type { DateRange } from '@/domain/dateRange';
import { useQuery } from '@/hooks/useQuery';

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
  const { data: project } = useQuery(findProject, projectId);
  const addAction = {
    label: 'Add income or expense',
    onPress: () => openTransactionModal({ projectId }),
  };

  return (
    <FilteredTransactionList
      filter={{ type: null, projectId, range, searchText: '' }}
      header={header}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={range ? 'No money in this period' : 'No income or expenses yet'}
          message="What this project earns and its share of each expense appear here."
          action={project?.status === 'active' ? addAction : undefined}
        />
      }
    />
  );
}
