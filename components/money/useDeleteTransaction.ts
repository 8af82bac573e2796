import { useUndoableDelete } from '@/components/common/useUndoableDelete';
import type { TransactionType } from '@/domain/transaction';
import type { Action } from '@/hooks/useAction';
import { deleteTransaction, restoreTransaction } from '@/services/transactions';

import { TYPE_LABELS } from './moneyLabels';

export function useDeleteTransaction(
  type: TransactionType,
  onDeleted?: () => void,
): Action<[id: string]> {
  return useUndoableDelete({
    noun: TYPE_LABELS[type],
    deleteRecord: deleteTransaction,
    restoreRecord: restoreTransaction,
    onDeleted,
  });
}
