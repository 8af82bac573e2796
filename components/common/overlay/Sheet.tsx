import { type ReactNode, useState } from 'react';

import { SheetModal, type SheetProps } from './SheetModal';

/**
 * A bottom sheet that fits its content and scrolls when that is taller than the window.
 *
 * Its children are mounted anew for each opening. They render in a portal below the app's root
 * providers, so they do not receive the contexts of the screen that opens the sheet.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const [presentation, setPresentation] = useState({ isOpen: false, isMounted: false, key: 0 });

  // Each opening mounts a new modal, because the library ignores present() during a dismissal.
  if (isOpen !== presentation.isOpen) {
    setPresentation(
      isOpen ? { isOpen, isMounted: true, key: presentation.key + 1 } : { ...presentation, isOpen },
    );
  }

  if (!presentation.isMounted) return null;
  return (
    <SheetModal
      key={presentation.key}
      {...props}
      onDismissed={() => {
        setPresentation((current) => ({ ...current, isMounted: false }));
        if (isOpen) props.onClose();
      }}
    />
  );
}
