import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogContext, type DialogOptions, type ShowDialog } from '@/contexts/DialogContext';

import { Dialog } from './Dialog';

interface DialogRequest {
  id: number;
  options: DialogOptions<string>;
  resolveChoice: (choice: string | null) => void;
}

/** Shows the requested dialogs one at a time, in the order of the requests. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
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
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
