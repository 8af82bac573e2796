import { useEffect } from 'react';

import { useFormHost } from '@/contexts/FormHostContext';

/** The app stays usable beside an editor pane, so its record can be deleted outside the form. */
export function useClosePaneOnDeletion(isRecordDeleted: boolean): void {
  const { kind, closeForm } = useFormHost();
  const shouldClose = kind === 'pane' && isRecordDeleted;

  useEffect(() => {
    if (shouldClose) closeForm();
  }, [shouldClose, closeForm]);
}
