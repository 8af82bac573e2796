import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogContext, type DialogOptions, type ShowDialog } from '@/contexts/DialogContext';
import { DOUBLE_TAP_LOCK_MS } from '@/hooks/useDoubleTapLock';

import { Dialog } from './Dialog';
import { WindowOverlay } from './WindowOverlay';

interface DialogRequest {
  id: number;
  options: DialogOptions<string>;
  resolveChoice: (choice: string | null) => void;
}

/** Shows the requested dialogs one at a time, in the order of the requests. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  // A closed dialog's overlay stays briefly, to receive the second tap of a double tap.
  const [closedId, setClosedId] = useState<number | null>(null);
  const lastIdRef = useRef(0);
  const [currentRequest] = requests;
  const overlayId = currentRequest?.id ?? closedId;

  useEffect(() => {
    if (closedId === null) return undefined;
    const timeoutId = setTimeout(() => setClosedId(null), DOUBLE_TAP_LOCK_MS);
    return () => clearTimeout(timeoutId);
  }, [closedId]);

  const showDialog: ShowDialog = (options) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      lastIdRef.current += 1;
      const request: DialogRequest = {
        id: lastIdRef.current,
        options,
        resolveChoice: (choice) =>
          resolve(options.actions.find((action) => action.choice === choice)?.choice ?? null),
      };
      setRequests((pending) => [...pending, request]);
    });

  function completeRequest(request: DialogRequest, choice: string | null): void {
    setRequests((pending) => pending.filter(({ id }) => id !== request.id));
    setClosedId(request.id);
    request.resolveChoice(choice);
  }

  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={currentRequest !== undefined} style={styles.content}>
        {children}
      </View>
      {overlayId !== null && (
        <WindowOverlay key={overlayId} isModal={currentRequest !== undefined}>
          {currentRequest ? (
            <Dialog
              {...currentRequest.options}
              onChoose={(choice) => completeRequest(currentRequest, choice)}
            />
          ) : (
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          )}
        </WindowOverlay>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
