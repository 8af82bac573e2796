import { useState } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

interface CloseConfirmation {
  isOpen: boolean;
  cancelSheet: () => Promise<void>;
}

/**
 * Returns the state of a sheet that asks before it closes while `isDirty` is true. The form's state
 * must be outside the sheet, whose children unmount while the dialog is open.
 */
export function useCloseConfirmation(
  sheet: { isOpen: boolean; close: () => void },
  isDirty: boolean,
): CloseConfirmation {
  const confirmDiscard = useDiscardConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);

  // A swipe has already dismissed the sheet by now, so "Keep editing" presents it again.
  async function cancelSheet(): Promise<void> {
    setIsConfirming(true);
    if (!isDirty || (await confirmDiscard())) sheet.close();
    setIsConfirming(false);
  }

  return { isOpen: sheet.isOpen && !isConfirming, cancelSheet };
}
