import { useUndoableDelete } from '@/components/common/useUndoableDelete';
import type { Action } from '@/hooks/useAction';
import { deleteRelease, restoreRelease } from '@/services/releases';

export function useDeleteRelease(onDeleted?: () => void): Action<[id: string]> {
  return useUndoableDelete({
    noun: 'Release',
    deleteRecord: deleteRelease,
    restoreRecord: restoreRelease,
    onDeleted,
  });
}
