import type { ReactNode } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { eraseAllData } from '@/services/eraseAllData';
import { dismissToasts, showToast } from '@/utils/feedback/toasts';

import { type Action, useAction } from './useAction';

interface EraseOptions {
  /** Shown in the dialog, below its message. */
  details?: ReactNode;
  onErased: () => void;
}

/** Returns the action that erases all data after a typed confirmation. */
export function useEraseAllData({ details, onErased }: EraseOptions): Action<[]> {
  const services = useServices();
  const showDialog = useDialog();

  return useAction('Couldn’t erase all data', async () => {
    const choice = await showDialog({
      title: 'Erase all data?',
      message:
        'Every project, time entry, transaction, release and setting is deleted from this device. Only a backup can bring them back.',
      details,
      confirmationText: 'erase',
      actions: [{ choice: 'erase', label: 'Erase everything', variant: 'destructive' }],
    });
    if (choice === null) return;
    // A pending Undo would write an erased record back.
    dismissToasts();
    await eraseAllData(services);
    onErased();
    showToast('All data erased');
  });
}
