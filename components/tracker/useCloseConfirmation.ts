import { useState } from 'react';

import type { SheetRequest } from '@/contexts/TrackerSheetsContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

interface CloseConfirmation {
  isOpen: boolean;
  cancelSheet: () => Promise<void>;
}

/** Returns the state of a sheet that asks before it closes while `isDirty` is true. */
export function useCloseConfirmation(
  request: SheetRequest<unknown>,
  isDirty: boolean,
): CloseConfirmation {
  const confirmDiscard = useDiscardConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);

  // A swipe has already dismissed the sheet by now, so "Keep editing" presents it again.
  async function cancelSheet(): Promise<void> {
    setIsConfirming(true);
    if (!isDirty || (await confirmDiscard())) request.close();
    else setIsConfirming(false);
  }

  return { isOpen: request.isOpen && !isConfirming, cancelSheet };
}
