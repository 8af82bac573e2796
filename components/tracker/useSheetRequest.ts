import { useRef, useState } from 'react';

import type { SheetRequest } from '@/contexts/TrackerSheetsContext';

/** Opens a sheet for `input`. Resolves when that sheet closes. */
export type ShowSheet<Input> = (input: Input) => Promise<void>;

/** Holds the state of a sheet that a flow opens and awaits, as it does a dialog. */
export function useSheetRequest<Input>(): [SheetRequest<Input> | null, ShowSheet<Input>] {
  const [request, setRequest] = useState<SheetRequest<Input> | null>(null);
  const lastRequestRef = useRef<SheetRequest<Input> | null>(null);

  const showSheet: ShowSheet<Input> = (input) =>
    new Promise((resolve) => {
      const id = (lastRequestRef.current?.id ?? 0) + 1;
      function close(): void {
        setRequest((current) => (current?.id === id ? { ...current, isOpen: false } : current));
        resolve();
      }
      lastRequestRef.current?.close();
      lastRequestRef.current = { id, input, isOpen: true, close };
      setRequest(lastRequestRef.current);
    });

  return [request, showSheet];
}
