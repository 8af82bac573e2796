import type { ReactNode } from 'react';

import { DayGroupedList } from '@/components/list/DayGroupedList';
import { useFormatter } from '@/contexts/LocaleContext';
import { loadTransactionPage, type TransactionFilter } from '@/database/transactionList';
import type { EditorPane } from '@/hooks/useEditorPane';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { TransactionRow } from './TransactionRow';
import { openTransactionModal, type TransactionTarget } from './transactionTarget';

interface FilteredTransactionListProps {
  filter: TransactionFilter;
  /** Scrolls with the list. */
  header: ReactNode;
  emptyState: ReactNode;
  /** Without a pane, a row opens the modal editor. */
  pane?: EditorPane<TransactionTarget>;
}

export function FilteredTransactionList({
  filter,
  header,
  emptyState,
  pane,
}: FilteredTransactionListProps): ReactNode {
  const { formatMoney } = useFormatter();
  const query = usePagedQuery(loadTransactionPage, filter);
  const openEditor = pane?.openEditor ?? openTransactionModal;
  const selectedId = pane?.target?.id;

  return (
    <DayGroupedList
      query={query}
      header={header}
      emptyState={emptyState}
      formatDayTotal={(item) => formatMoney(item.dayTotalMinor, { signed: true })}
      renderRow={(item) => (
        <TransactionRow
          item={item}
          isSelected={item.id === selectedId}
          onPress={() => openEditor({ id: item.id })}
          onDeleted={item.id === selectedId ? pane?.formHost.closeForm : undefined}
        />
      )}
    />
  );
}
