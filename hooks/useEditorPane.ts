import { useState } from 'react';

import type { FormHost } from '@/contexts/FormHostContext';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useLayoutSize } from './useLayout';

export interface EditorPane<Target> {
  /** What the pane edits, or null when it is closed. */
  target: Target | null;
  /** Opens the editor in the pane on a wide window, and as a modal otherwise. */
  openEditor: (target: Target) => void;
  formHost: FormHost;
}

/** Holds the state of a `SplitView`. Replacing or closing a changed form asks first. */
export function useEditorPane<Target>(openModal: (target: Target) => void): EditorPane<Target> {
  const isWide = useLayoutSize() === 'wide';
  const confirmDiscard = useDiscardConfirmation();
  const [target, setTarget] = useState<Target | null>(null);
  const [isDirty, setIsDirty] = useState(false);

  async function changeTarget(nextTarget: Target | null): Promise<void> {
    if (JSON.stringify(nextTarget) === JSON.stringify(target)) return;
    if (!isDirty || (await confirmDiscard())) setTarget(nextTarget);
  }

  return {
    target,
    openEditor: isWide ? changeTarget : openModal,
    formHost: {
      kind: 'pane',
      closeForm: () => setTarget(null),
      cancelForm: () => changeTarget(null),
      setIsDirty,
    },
  };
}
