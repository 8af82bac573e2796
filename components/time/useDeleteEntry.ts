import { useUndoableDelete } from '@/components/common/useUndoableDelete';
import type { Action } from '@/hooks/useAction';
import { deleteTimeEntry, restoreTimeEntry } from '@/services/timeEntries';

export function useDeleteEntry(onDeleted?: () => void): Action<[id: string]> {
  return useUndoableDelete({
    noun: 'Entry',
    deleteRecord: deleteTimeEntry,
    restoreRecord: restoreTimeEntry,
    onDeleted,
  });
}
