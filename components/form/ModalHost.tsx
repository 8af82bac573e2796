import { useIsFocused, usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import type { FormHost } from '@/contexts/FormHostContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { ModalFrame } from './ModalFrame';

function useModalFormHost(): FormHost {
  const confirmDiscard = useDiscardConfirmation();
  const [isDirty, setIsDirty] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  // Going back while another modal is above this one would close that modal instead.
  const shouldClose = useIsFocused() && isClosing;

  async function cancelForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsClosing(true);
  }

  usePreventRemove(isDirty && !isClosing, cancelForm);
  // Navigating from an effect runs after the prevention has ended, and once for repeated calls.
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  return { kind: 'modal', closeForm: () => setIsClosing(true), cancelForm, setIsDirty };
}

/** Hosts the form of a route in `app/(modals)`. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  // The screen behind stays mounted, so its search field would keep the keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  return <ModalFrame formHost={useModalFormHost()}>{children}</ModalFrame>;
}
