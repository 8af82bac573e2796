import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogContext, type DialogOptions, type ShowDialog } from '@/contexts/DialogContext';
import { useDoubleTapLock } from '@/hooks/useDoubleTapLock';

import { Dialog } from './Dialog';
import { WindowOverlay } from './WindowOverlay';

interface DialogRequest {
  id: number;
  options: DialogOptions<string>;
  resolveChoice: (choice: string | null) => void;
}

/** Receives the second tap of the double tap that closed a dialog. */
function SecondTapBlocker(): ReactNode {
  if (!useDoubleTapLock()) return null;
  return (
    <WindowOverlay isModal={false}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </WindowOverlay>
  );
}

/** Shows the requested dialogs one at a time, in the order of the requests. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [completedId, setCompletedId] = useState<number | null>(null);
  const lastIdRef = useRef(0);
  const [currentRequest] = requests;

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
    setCompletedId(request.id);
    request.resolveChoice(choice);
  }

  return (
    <DialogContext value={showDialog}>
      <View collapsable={false} aria-hidden={currentRequest !== undefined} style={styles.content}>
        {children}
      </View>
      {currentRequest && (
        <Dialog
          key={currentRequest.id}
          {...currentRequest.options}
          onChoose={(choice) => completeRequest(currentRequest, choice)}
        />
      )}
      {!currentRequest && completedId !== null && <SecondTapBlocker key={completedId} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
