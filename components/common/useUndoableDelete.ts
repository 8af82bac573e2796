import { useServices } from '@/contexts/ServicesContext';
import { type Action, reportFailure, useAction } from '@/hooks/useAction';
import type { ServiceContext } from '@/services/serviceContext';

import { showActionToast } from './overlay/showActionToast';

interface UndoableDeleteOptions<DeletedRecord> {
  /** The record's name at the start of a sentence: "Entry". */
  noun: string;
  /** Deletes the record and returns it. */
  deleteRecord: (context: ServiceContext, id: string) => Promise<DeletedRecord>;
  restoreRecord: (context: ServiceContext, record: DeletedRecord) => Promise<void>;
  onDeleted?: () => void;
}

/** Returns the action that deletes a record by id and offers Undo in a toast. */
export function useUndoableDelete<DeletedRecord>({
  noun,
  deleteRecord,
  restoreRecord,
  onDeleted,
}: UndoableDeleteOptions<DeletedRecord>): Action<[id: string]> {
  const services = useServices();

  return useAction(`Couldn’t delete the ${noun.toLowerCase()}`, async (id: string) => {
    const record = await deleteRecord(services, id);
    onDeleted?.();
    offerUndo(noun, () => restoreRecord(services, record));
  });
}

function offerUndo(noun: string, restore: () => Promise<void>): void {
  showActionToast(`${noun} deleted`, 'Undo', () => {
    restore().catch((error: unknown) => {
      reportFailure(`Couldn’t restore the ${noun.toLowerCase()}`, error);
      // The toast holds the only copy of the record, so Undo is offered again.
      offerUndo(noun, restore);
    });
  });
}
